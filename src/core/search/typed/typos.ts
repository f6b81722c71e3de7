const SHORTEST_WORD = 3;
/** Shorter beginnings, once a letter may differ, fit almost any word. */
const SHORTEST_BEGINNING = 5;
const KEY_COUNT = 4096;

/**
 * Hashes of a word's first four letters with each left out in turn. Two words that are one typo
 * apart share at least one of them.
 */
export function typoKeysOf(word: string): number[] {
  if (word.length < SHORTEST_WORD) return [];
  const [a = 0, b = 0, c = 0, d] = [...word.slice(0, 4)].map((letter) => letter.charCodeAt(0));
  const hash = (x: number, y: number, z: number) => (x * 961 + y * 31 + z) % KEY_COUNT;
  if (d === undefined) return [hash(a, b, c), hash(0, a, b), hash(0, a, c), hash(0, b, c)];
  return [hash(a, b, c), hash(a, b, d), hash(a, c, d), hash(b, c, d)];
}

/** Whether `typed` is `word`, or its beginning, with one letter wrong, swapped, added or missing. */
export function isTypoOf(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restFits = (inTyped: number, inWord: number) =>
    word.startsWith(typed.slice(inTyped), inWord) &&
    (typed.length >= SHORTEST_BEGINNING || typed.length - inTyped === word.length - inWord);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    restFits(at + 1, at + 1) ||
    restFits(at + 1, at) ||
    restFits(at, at + 1) ||
    (isSwap && restFits(at + 2, at + 2))
  );
}
