import type { Segment } from '../index/segment';
import type { TargetKind } from '../names';
import { TopScores } from '../topScores';
import { findWords } from './wordIndex';
import { joinedWordsOf, symbolsOf, wordsOf } from './words';

export type Limits = Partial<Record<TargetKind, number>>;

/** The ways to read typed text as words. Symbols count only when there is nothing else. */
function readingsOfTyped(text: string): string[][] {
  if (!/[\p{L}\p{N}]/u.test(text)) return [symbolsOf(text)];
  const words = wordsOf(text);
  const joined = joinedWordsOf(text).filter((word) => /[\p{L}\p{N}]/u.test(word));
  return joined.length < words.length ? [words, joined] : [words];
}

/** For each kind with a limit, the ids of the names that have every word of `text`, best first. */
export function findIds(
  segments: readonly Segment[],
  text: string,
  { limits, typos }: { limits: Limits; typos: boolean },
): Map<TargetKind, number[]> {
  const best = new Map<TargetKind, TopScores<number>>();
  for (const reading of readingsOfTyped(text)) {
    // Long words are rare, so they rule most names out early.
    const words = [...new Set(reading)].sort((a, b) => b.length - a.length);
    for (const segment of segments) {
      const limit = limits[segment.kind];
      if (!limit) continue;
      const top = best.get(segment.kind) ?? new TopScores<number>(limit);
      best.set(segment.kind, top);
      findWords(segment, { words, typos }, top);
    }
  }
  const found = new Map<TargetKind, number[]>();
  for (const [kind, top] of best) {
    const ids = new Set(top.bestFirst().map(({ item }) => item));
    if (ids.size > 0) found.set(kind, [...ids]);
  }
  return found;
}
