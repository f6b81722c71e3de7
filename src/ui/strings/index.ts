import * as browse from './browse';
import * as collections from './collections';
import { common } from './common';
import * as handsFree from './handsFree';
import * as library from './library';
import * as playback from './playback';
import * as player from './player';
import * as setup from './setup';
import * as spotify from './spotify';
import * as voice from './voice';

/** Every word that the listener reads or hears. */
export const strings = {
  common,
  ...browse,
  ...collections,
  ...handsFree,
  ...library,
  ...playback,
  ...player,
  ...setup,
  ...spotify,
  ...voice,
};
