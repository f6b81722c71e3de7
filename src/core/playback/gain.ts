import type { Loudness } from '../library/track';

const DUCKED_GAIN = 0.2;

export interface GainInputs {
  /** Null when even loudness is off. */
  loudness: Loudness | null;
  /** An album is playing in order, so its quiet songs should stay quiet. */
  byAlbum: boolean;
  ducked: boolean;
  muted: boolean;
  /** From 1, untouched, to 0, faded out. */
  fade: number;
  /** The listener's own level, where there is no system volume to set. */
  volume: number;
}

/** The one place where even loudness, ducking and fades meet. From 0 to 1. */
export function outputGain(inputs: GainInputs): number {
  const { loudness, byAlbum, ducked, muted, fade, volume } = inputs;
  if (muted) return 0;
  const level = (loudness ? levelling(loudness, byAlbum) : 1) * (ducked ? DUCKED_GAIN : 1) * volume;
  // Squared, a steady fade sounds steady.
  return level * fade ** 2;
}

function levelling(loudness: Loudness, byAlbum: boolean): number {
  const { trackGainDb, trackPeak, albumGainDb, albumPeak } = loudness;
  const useAlbum = albumGainDb !== null && (byAlbum || trackGainDb === null);
  const gainDb = (useAlbum ? albumGainDb : trackGainDb) ?? 0;
  const peak = (useAlbum ? (albumPeak ?? trackPeak) : trackPeak) ?? 1;
  // A decoded peak can pass full scale. The outputs cannot amplify, so a boost stops at 1.
  return Math.min(10 ** (gainDb / 20), 1 / Math.max(peak, 1));
}
