import { fold, foldLetters } from '../fold';

const PLAIN_WORDS = /^[a-z0-9 ']*$/i;
const SYMBOLS = /[^\p{L}\p{N}\p{M}\s]/gu;
/** Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean, which run words together. */
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af]/;
const LONGEST_UNSPACED_WORD = 60;

export const wordsOf = (text: string) => fold(text).split(' ').filter(Boolean);

/** With the punctuation inside a word closed up: "AC/DC" is "acdc". */
export const joinedWordsOf = (text: string) =>
  text.split(/\s+/).flatMap((word) => wordsOf(word).join('') || []);

export const symbolsOf = (text: string): string[] => foldLetters(text).match(SYMBOLS) ?? [];

/** Everything that may be typed to find this text, starting with its first word. */
export function searchableWordsOf(text: string): string[] {
  const words = wordsOf(text);
  if (PLAIN_WORDS.test(text)) return words;
  const endings = words
    .filter((word) => UNSPACED_SCRIPT.test(word))
    .map((word) => [...word].slice(0, LONGEST_UNSPACED_WORD))
    .flatMap((letters) => letters.map((_, at) => letters.slice(at).join('')));
  const and = /[&+]/.test(text) ? ['and'] : [];
  return [...new Set([...words, ...joinedWordsOf(text), ...endings, ...and, ...symbolsOf(text)])];
}
