import { PackedLists } from '../index/packedLists';
import { SEGMENT_SIZE, slotOf } from '../index/slots';
import type { Name } from '../names';
import type { TopScores } from '../topScores';
import { isTypoOf, typoKeysOf } from './typos';
import { searchableWordsOf, wordsOf } from './words';

export interface WordIndex {
  /** Sorted, so the words with one beginning stand together. */
  vocabulary: string[];
  /** For each word, where it is used: a slot times four, plus a field. */
  uses: PackedLists;
  /** For each typo key, the words that have it. */
  nearWords: PackedLists;
  /** One list: the number of words in each slot's title. */
  titleSizes: PackedLists;
}

const FIELD = { titleStart: 0, title: 1, artist: 2, album: 3 };

/** Points by field, for each way in which a typed word can fit. */
const POINTS = {
  whole: [42, 40, 34, 26],
  beginning: [30, 26, 22, 16],
  typo: [14, 12, 10, 6],
};
const WHOLE_TITLE_POINTS = 30;
const MOST_WORDS = 2 ** 16;

export function* buildWordIndex(names: readonly Name[]): Generator<void, WordIndex> {
  const usesByWord = new Map<string, number[]>();
  const titleSizes: number[] = [];
  const addUse = (word: string, use: number) => {
    const uses = usesByWord.get(word);
    if (uses) uses.push(use);
    else if (usesByWord.size < MOST_WORDS) usesByWord.set(word, [use]);
  };
  for (const { id, title, artist, album } of names) {
    const use = 4 * slotOf(id);
    searchableWordsOf(title).forEach((word, at) =>
      addUse(word, use + (at === 0 ? FIELD.titleStart : FIELD.title)),
    );
    for (const word of searchableWordsOf(artist)) addUse(word, use + FIELD.artist);
    for (const word of searchableWordsOf(album)) addUse(word, use + FIELD.album);
    titleSizes[slotOf(id)] = wordsOf(title).length;
    yield;
  }
  const vocabulary = [...usesByWord.keys()].sort();
  const nearWords: number[][] = [];
  for (const [n, word] of vocabulary.entries()) {
    for (const key of typoKeysOf(word)) (nearWords[key] ??= []).push(n);
    yield;
  }
  return {
    vocabulary,
    uses: PackedLists.of(vocabulary.map((word) => usesByWord.get(word))),
    nearWords: PackedLists.of(nearWords),
    titleSizes: PackedLists.of([titleSizes]),
  };
}

function firstNotBelow(sorted: readonly string[], word: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? '') < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface Fit {
  uses: Uint16Array;
  points: number[];
}

function fitsOf({ vocabulary, uses, nearWords }: WordIndex, typed: string, typos: boolean): Fit[] {
  const first = firstNotBelow(vocabulary, typed);
  const longer = vocabulary[first] === typed ? first + 1 : first;
  const end = firstNotBelow(vocabulary, `${typed}\uffff`);
  const fits: Fit[] = [];
  if (longer > first) fits.push({ uses: uses.get(first), points: POINTS.whole });
  if (end > longer) fits.push({ uses: uses.get(longer, end), points: POINTS.beginning });
  if (!typos) return fits;
  for (const n of new Set(typoKeysOf(typed).flatMap((key) => [...nearWords.get(key)]))) {
    if (isTypoOf(typed, vocabulary[n] ?? '')) fits.push({ uses: uses.get(n), points: POINTS.typo });
  }
  return fits;
}

// By slot. Searches are synchronous, so they can share these.
const wordsFound = new Uint16Array(SEGMENT_SIZE);
const wordsInTitle = new Uint16Array(SEGMENT_SIZE);
const earlierPoints = new Uint16Array(SEGMENT_SIZE);
const lastPoints = new Uint8Array(SEGMENT_SIZE);

/** Scores the next typed word for the slots that had all earlier ones. Returns those that have it. */
function narrow(fits: readonly Fit[], earlierWords: number): number[] {
  const slots: number[] = [];
  for (const { uses, points } of fits) {
    for (let at = 0, count = uses.length; at < count; at++) {
      const use = uses[at] ?? 0;
      const slot = use >> 2;
      const found = wordsFound[slot] ?? 0;
      if (found < earlierWords) continue;
      if (found === earlierWords) {
        slots.push(slot);
        wordsFound[slot] = found + 1;
        earlierPoints[slot] = found && (earlierPoints[slot] ?? 0) + (lastPoints[slot] ?? 0);
        wordsInTitle[slot] =
          (found && (wordsInTitle[slot] ?? 0)) + ((use & 3) < FIELD.artist ? 1 : 0);
        lastPoints[slot] = points[use & 3] ?? 0;
      } else {
        lastPoints[slot] = Math.max(lastPoints[slot] ?? 0, points[use & 3] ?? 0);
      }
    }
  }
  return slots;
}

/** Adds to `best` the ids of the names that have all the typed words, in any order and field. */
export function findWords(
  index: WordIndex & { firstId: number },
  { words, typos }: { words: readonly string[]; typos: boolean },
  best: TopScores<number>,
): void {
  let slots: number[] = [];
  wordsFound.fill(0);
  for (const [earlierWords, word] of words.entries()) {
    slots = narrow(fitsOf(index, word, typos), earlierWords);
    if (slots.length === 0) return;
  }
  const titleSizes = index.titleSizes.get(0);
  for (const slot of slots) {
    const untyped = (titleSizes[slot] ?? 0) - (wordsInTitle[slot] ?? 0);
    const points = (earlierPoints[slot] ?? 0) + (lastPoints[slot] ?? 0);
    const score = untyped > 0 ? points - untyped : points + WHOLE_TITLE_POINTS;
    if (score > best.floor) best.add(score, index.firstId + slot);
  }
}
