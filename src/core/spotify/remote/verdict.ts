import type { Track } from '../../library/track';
import type { PlayerState } from '../api/webApi';

/** How far Spotify's position and our own clock may differ and still mean the same moment. */
export const SLACK_MS = 2000;

export type Started = PlayerState & { item: NonNullable<PlayerState['item']> };

/** Spotify may play the same recording under another uri. */
export function isPlaying(state: PlayerState | null, track: Track): state is Started {
  if (!state?.playing || !state.item) return false;
  const { uri, title, durationMs } = state.item;
  const isRelinked =
    title === track.title && Math.abs(durationMs - (track.durationMs ?? 0)) <= SLACK_MS;
  return uri === track.uri || isRelinked;
}

/** Whether `state` shows the start that was asked for `elapsedMs` ago, and not what came before. */
export function showsStart(
  state: PlayerState | null,
  asked: { track: Track; positionMs: number },
  elapsedMs: number,
): state is Started {
  if (!isPlaying(state, asked.track)) return false;
  const playedMs = state.positionMs - asked.positionMs;
  return playedMs >= -SLACK_MS && playedMs <= elapsedMs + SLACK_MS;
}

export type Verdict = 'playing' | 'paused' | 'finished' | 'takenOver';

/**
 * Spotify reports no ending. It stops at 0 or at the end, sticks at the end, starts over, plays
 * something else, or shows nothing. Only our own clock tells those from the listener's doing.
 */
export function judge(
  state: PlayerState | null,
  expected: { uri: string; durationMs: number; positionMs: number },
): Verdict {
  const endsAt = expected.durationMs - SLACK_MS;
  const isDue = expected.positionMs >= endsAt;
  if (state?.item?.uri !== expected.uri) return isDue ? 'finished' : 'takenOver';

  const isAtStart = state.positionMs <= SLACK_MS;
  if (state.playing) {
    const isOverdue = expected.positionMs >= expected.durationMs;
    return isOverdue && (state.positionMs >= endsAt || isAtStart) ? 'finished' : 'playing';
  }
  if (isDue && (state.positionMs >= endsAt || isAtStart)) return 'finished';
  return state.positionMs === 0 ? 'takenOver' : 'paused';
}
