import { collections } from './001/collections';
import { library } from './001/library';
import { playback } from './001/playback';
import { search } from './001/search';
import { settings } from './001/settings';
import { spotify } from './001/spotify';

/** Entry N takes a database from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  [settings, library, collections, playback, spotify, search].join('\n'),
];
