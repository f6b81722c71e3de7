import type { Track } from '../library/track';
import type { Undo } from '../notices';
import type { Target } from '../search/match';
import type { SpotifyProblem } from '../spotify/problem';
import type { Command, ListName, PlayManner } from './command';
import type { SpeechProblem } from './ports';

export type VoiceProblem =
  | SpeechProblem
  | 'notUnderstood'
  | 'nothingPlaying'
  | 'nothingToPlay'
  /** The current song has no album or artist among the device's music. */
  | 'notInLibrary'
  | 'nothingToUndo'
  | 'noNextSong'
  /** The listener has switched voice off for Spotify. */
  | 'spotifyIsOff'
  | 'speedIsFixed'
  | 'unexpected';

export type Control = Exclude<Command, { intent: 'play' }>;

/** What came of a command. Core gives the facts; the interface words them. */
export type Reply =
  | { kind: 'done'; command: Control }
  | ({ kind: 'playing'; what: Target | ListName } & PlayManner)
  | { kind: 'nowPlaying'; track: Track }
  | { kind: 'volume'; percent: number }
  | { kind: 'unsure'; options: Target[]; manner: PlayManner }
  | { kind: 'noMatch'; name: string; spotify?: SpotifyProblem }
  | { kind: 'failed'; problem: VoiceProblem };

export interface Outcome {
  reply: Reply;
  undo?: Undo;
}

export const failed = (problem: VoiceProblem): Outcome => ({ reply: { kind: 'failed', problem } });

export const isFailure = ({ kind }: Reply) => kind === 'failed' || kind === 'noMatch';
