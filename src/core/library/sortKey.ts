import { fold } from '../search/fold';

const NUMBER = /0*(\d+)/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** The first syllable of each row of the kana table, and the smallest code point in that row. */
const KANA_ROWS = [
  ['わ', 'ゎ'],
  ['ら', 'ら'],
  ['や', 'ゃ'],
  ['ま', 'ま'],
  ['は', 'は'],
  ['な', 'な'],
  ['た', 'た'],
  ['さ', 'さ'],
  ['か', 'か'],
  ['あ', 'ぁ'],
] as const;
const HANGUL_INITIALS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ';
const FIRST_HANGUL_SYLLABLE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;

/** The quick scroller's label. Scripts with thousands of characters get few labels, or one. */
function sectionOf(folded: string): string {
  const [first = ''] = folded;
  if (first >= 'a' && first <= 'z') return first.toUpperCase();
  if (!/\p{L}/u.test(first)) return '#';
  if (first >= 'ぁ' && first <= 'ゖ')
    return KANA_ROWS.find(([, from]) => first >= from)?.[0] ?? '#';
  if (first >= '가' && first <= '힣') {
    const syllable = first.charCodeAt(0) - FIRST_HANGUL_SYLLABLE;
    return HANGUL_INITIALS.charAt(Math.floor(syllable / SYLLABLES_PER_INITIAL));
  }
  if (first >= '\u3400') return '漢';
  const [capital = first] = first.toUpperCase();
  return capital;
}

/**
 * Compared byte by byte, these keys ignore case, accents and punctuation, and put 2 before 10.
 * The first character is the name's section.
 */
export function sortKey(name: string): string {
  const folded = fold(name).replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
  );
  const lengthFirst = (_: string, digits: string) => `${digits.length}`.padStart(2, '0') + digits;
  return sectionOf(folded) + folded.replace(NUMBER, lengthFirst);
}
