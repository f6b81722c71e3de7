import type { Track } from '../library/track';
import type { TargetKind } from './names';

export type { TargetKind };

export type Target =
  | { kind: 'track'; track: Track }
  | { kind: Exclude<TargetKind, 'track'>; id: number; name: string };

export type Match =
  | {
      verdict: 'sure';
      target: Target;
      /** The chance that it is what was asked for. */
      confidence: number;
      /** The best transcript is its whole name, word for word. */
      exact: boolean;
    }
  | { verdict: 'unsure'; options: Target[] }
  | { verdict: 'none' };

export interface MatchOptions {
  only?: readonly TargetKind[];
  /** Whole transcripts that hold no command, in which "play" may have been misheard. */
  garbled?: readonly string[];
}
