import spellingTrees from './fitted/spellingTrees.json';

/** The sounds of English, in ARPAbet. Everywhere else a phone is its index here. */
export const PHONES = `AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K
  L M N NG OW OY P R S SH T TH UH UW V W Y Z ZH`.split(/\s+/);

export const phonesNamed = (names: string) => names.split(' ').map((name) => PHONES.indexOf(name));

/** Which neighbours of a letter a tree may ask about. */
const OFFSETS = [-4, -3, -2, -1, 1, 2, 3, 4, 5];
const FIRST_PHONE_CODE = 'A'.charCodeAt(0);
/** Without a vowel a word is spelled out, unless it is long and has an l, m, n or r to lean on. */
const INITIALS = /^([b-df-hj-np-tv-xz]{2,3}|[b-df-hjkpqstv-xz]{4,})$/;

type Tree = { phones: number[] } | { offset: number; letters: string; yes: Tree; no: Tree };

/** Reads the notation that tools/fit-voice/fitSpelling.py writes. */
function parseTree(text: string): Tree {
  let at = 0;
  function next(): Tree {
    const offset = OFFSETS[text.charCodeAt(at) - '0'.charCodeAt(0)];
    if (offset === undefined) {
      const phones: number[] = [];
      while (text[at++] !== '.') phones.push(text.charCodeAt(at - 1) - FIRST_PHONE_CODE);
      return { phones };
    }
    const letter = text.charAt(at + 1);
    at += 2;
    return { offset, letters: letter === '*' ? 'aeiouy' : letter, yes: next(), no: next() };
  }
  return next();
}

const treeTexts: Record<string, string> = spellingTrees;
const trees: Record<string, Tree> = {};

/** Other scripts get arbitrary phones: a name matches itself, and less so with each other letter. */
function phonesOfForeign(letter: string): number[] {
  const code = letter.codePointAt(0) ?? 0;
  const digits = code < 0x2e80 ? [code, code * 7 + 3] : [code, code / 39, code / 39 ** 2];
  return digits.map((digit) => Math.floor(digit) % PHONES.length);
}

function pronounceWord(word: string): number[] {
  if (INITIALS.test(word)) return [...word].flatMap(pronounceWord);
  return [...word].flatMap((letter, at) => {
    const text = treeTexts[letter];
    if (!text) return phonesOfForeign(letter);
    let node = (trees[letter] ??= parseTree(text));
    while ('offset' in node) {
      node = node.letters.includes(word[at + node.offset] ?? ' ') ? node.yes : node.no;
    }
    return node.phones;
  });
}

/** Turns words into phones. It remembers them, so keep one no longer than its request or build. */
export class Pronouncer {
  private readonly known = new Map<string, number[]>();

  /** Word breaks are not heard, and neither is the second "d" of "bad day". */
  say(words: readonly string[]): number[] {
    const phones: number[] = [];
    let last = -1;
    for (const word of words) {
      let sounds = this.known.get(word);
      if (!sounds) this.known.set(word, (sounds = pronounceWord(word)));
      for (const phone of sounds) if (phone !== last) phones.push((last = phone));
    }
    return phones;
  }
}
