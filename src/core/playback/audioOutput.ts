import type { Subscribe } from '../emitter';
import type { Track } from '../library/track';

export interface OutputItem {
  /** The queue entry's own id: a track can be queued twice. */
  entryId: number;
  track: Track;
}

export interface OutputStart {
  positionMs: number;
  play: boolean;
  /** The listener picked this very item; the queue did not just move on to it. */
  chosen?: boolean;
}

export interface OutputFailure {
  /** `track`: only this one failed. `output`: every track of this output would fail the same way. */
  scope: 'track' | 'output';
  cause: 'missing' | 'unsupported' | 'unreadable' | 'denied' | 'offline' | 'refused';
  /** The output has told the listener itself, so the player only skips. */
  explained?: boolean;
}

export type OutputEvent =
  /** About once a second while sounding, and after a seek. */
  | { type: 'progressed'; entryId: number; positionMs: number; durationMs: number | null }
  /**
   * Sound began or stopped, whoever caused it: us, the lock screen, a call, unplugging.
   * Each `load` starts from silence, so it reports `true` anew even if the last item was sounding.
   */
  | { type: 'playingChanged'; playing: boolean }
  /** The output went on by itself to an item given as upcoming. */
  | { type: 'advanced'; entryId: number }
  /** The item finished and the output had nothing to go on to. */
  | { type: 'ended'; entryId: number }
  /** Next or previous was pressed outside the app. */
  | { type: 'skipRequested'; direction: 'next' | 'previous' }
  /** Play was pressed outside the app while this output was standing by. */
  | { type: 'toggleRequested' }
  | { type: 'failed'; entryId: number; failure: OutputFailure }
  /** The listener took over elsewhere. The item must be loaded again before it can play. */
  | { type: 'released' };

/** Where sound comes from. The queue drives local files and Spotify through this alone. */
export interface AudioOutput {
  /** Replaces what is loaded. Failures arrive as events; a later call overtakes an earlier one. */
  load(item: OutputItem, start: OutputStart): Promise<void>;
  /** For an output that outlives the app. After true, `load` follows the track as it plays. */
  isSounding?(track: Track): Promise<boolean>;
  /** What follows the loaded item, for an output that can go on without a gap. */
  setUpcoming?(items: readonly OutputItem[]): void;
  play(): Promise<void>;
  pause(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  /** Unloads. Resolves once silent, so that two outputs never sound at once. */
  stop(): Promise<void>;
  /** Another output plays `track`: show it on the lock screen and pass the buttons on. */
  standBy?(track: Track): void;
  /** From 0 to 1. An output without it is paused instead of ducked. */
  setGain?(gain: number): void;
  setSpeed?(speed: number): void;
  subscribe: Subscribe<OutputEvent>;
}
