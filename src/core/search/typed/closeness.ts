import { isTypoOf } from './typos';
import { wordsOf } from './words';

export const CLOSENESS = { apart: 0, near: 1, exact: 2 };

/** A name is near when each of its words was typed in turn, if only in part or with a typo. */
export function closenessOf(text: string, name: string): number {
  const [typed, words] = [wordsOf(text), wordsOf(name)];
  if (words[0] === 'the' && typed[0] !== 'the') words.shift();
  if (typed.join('') === words.join('')) return CLOSENESS.exact;
  const fits = (part: string, word = '') => word.startsWith(part) || isTypoOf(part, word);
  const isNear = typed.length === words.length && typed.every((part, at) => fits(part, words[at]));
  return isNear ? CLOSENESS.near : CLOSENESS.apart;
}
