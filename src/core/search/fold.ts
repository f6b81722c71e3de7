const NOT_ASCII = /[^ -~]/;

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other marks spell words. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe00-\ufe0f]/g;
const APOSTROPHES = /['`´‘’ʼ]/g;

/** Letters that Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Lower case without accents. Punctuation stays. */
export function foldLetters(text: string): string {
  // On Android `normalize` calls into Java, and most names do not need it.
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(/´/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/**
 * Words in lower case, without accents or punctuation, one space apart: "Don't Stop (Café Mix)"
 * becomes "dont stop cafe mix". A name made only of symbols, such as "!!!", keeps them.
 */
export function fold(text: string): string {
  const letters = foldLetters(text);
  const separators = NOT_ASCII.test(letters) ? /[^\p{L}\p{N}\p{M}]+/gu : /[^a-z0-9]+/g;
  const words = letters.replace(APOSTROPHES, '').replace(separators, ' ').trim();
  return words || letters.replace(/\s+/g, ' ').trim();
}
