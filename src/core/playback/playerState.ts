import type { Track } from '../library/track';
import type { PlaybackContext } from './context';
import type { RepeatMode } from './queue';

/** `loading` means that sound was asked for and has not begun. */
export type PlayerStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';

export interface PlayerState {
  status: PlayerStatus;
  track: Track | null;
  context: PlaybackContext | null;
  shuffle: boolean;
  repeat: RepeatMode;
}

export interface Progress {
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
}

export const IDLE: PlayerState = {
  status: 'idle',
  track: null,
  context: null,
  shuffle: false,
  repeat: 'off',
};
