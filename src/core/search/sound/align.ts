import { PHONES } from './pronounce';
import soundScores from './fitted/soundScores.json';

/**
 * What is said is a run of symbols: phones, and after them these. "Play" and "by" have symbols of
 * their own because they are misheard in their own ways, as are the silences at either end.
 */
const extra = (...offsets: number[]) => offsets.map((offset) => PHONES.length + offset);
export const PLAY = extra(0, 1, 2, 3);
/** How many phones "play" has when it is heard rightly. */
export const PLAY_LENGTH = 3;
export const BY = extra(4, 5);
export const END = extra(6);
export const SYMBOL_COUNT = PHONES.length + 7;

/** Log-likelihood ratios against unrelated speech, in tenths. Whole numbers are quickest unJITted. */
export interface SoundScores {
  /** By symbol and phone: the symbol is heard as that phone. */
  heardAs: number[];
  /** By symbol and phone: that phone is heard in addition, after the symbol. */
  added: number[];
  /** By symbol: it is not heard at all. */
  lost: number[];
}

export const SCORE_UNIT = 10;
const IMPOSSIBLE = -1e6;

/** Entry n is the best score for hearing the symbols so far as the first n heard phones. */
export type Alignment = number[];

export const startAlignment = (heard: readonly number[]): Alignment => [
  0,
  ...heard.map(() => IMPOSSIBLE),
];

/** An edit distance in which likely mishearings cost little and rare sounds count for more. */
export function extend(
  alignment: Alignment,
  said: ArrayLike<number>,
  heard: readonly number[],
  { heardAs, added, lost }: SoundScores = soundScores,
): Alignment {
  const row = alignment.slice();
  const heardCount = heard.length;
  for (let at = 0; at < said.length; at++) {
    const symbol = said[at] ?? 0;
    const base = symbol * PHONES.length;
    const loss = lost[symbol] ?? 0;
    let diagonal = row[0] ?? 0;
    let best = (row[0] = diagonal + loss);
    for (let n = 0; n < heardCount;) {
      const pair = base + (heard[n++] ?? 0);
      const above = row[n] ?? 0;
      diagonal += heardAs[pair] ?? 0;
      best += added[pair] ?? 0;
      if (diagonal > best) best = diagonal;
      if (above + loss > best) best = above + loss;
      row[n] = best;
      diagonal = above;
    }
  }
  return row;
}

/** The score for the whole of what was heard, if nothing more was said. */
export const finish = (alignment: Alignment, heard: readonly number[]) =>
  extend(alignment, END, heard)[heard.length] ?? IMPOSSIBLE;

/** The score that these phones get when they are heard perfectly. */
export const perfectScore = (phones: readonly number[]) =>
  phones.reduce((sum, phone) => sum + (soundScores.heardAs[phone * (PHONES.length + 1)] ?? 0), 0);
