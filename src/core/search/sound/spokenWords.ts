import { fold, foldLetters } from '../fold';
import { sayNumbers } from './numbers';

const PLAIN_WORDS = /^[a-z' ]*$/;

/** Symbols that stand for a word or a letter, as in "Me & You", "P!nk" and "Ke$ha". */
const SYMBOLS: [RegExp, string][] = [
  [/[`‘’ʼ]/g, "'"],
  [/\$(\d[\d,]*)/g, '$1 dollars'],
  [/#(?=\d)|\bno\. ?(?=\d)/g, ' number '],
  [/(\d):00\b/g, "$1 o'clock"],
  [/[&+]/g, ' and '],
  [/%/g, ' percent '],
  [/@/g, ' at '],
  [/\$/g, 's'],
  [/([a-z])!(?=[a-z])/g, '$1i'],
  [/([a-z])\*+/g, '$1u'],
];

/** Short forms, in tags and in transcripts, that are not said as they are spelled. */
const SHORT_FORMS = new Map(
  Object.entries({
    mr: 'mister',
    mrs: 'misses',
    ms: 'miss',
    dr: 'doctor',
    st: 'saint',
    jr: 'junior',
    sr: 'senior',
    pt: 'part',
    vol: 'volume',
    vs: 'versus',
    ft: 'featuring',
    feat: 'featuring',
    ii: 'two',
    iii: 'three',
    iv: 'four',
    u: 'you',
    ur: 'your',
    xmas: 'christmas',
  }),
);

/** The words that one would say for a tag or a transcript. Apostrophes stay: "we'll" is not "well". */
export function spokenWordsOf(text: string): string[] {
  let said = foldLetters(text);
  if (!PLAIN_WORDS.test(said)) {
    for (const [symbol, word] of SYMBOLS) said = said.replace(symbol, word);
    said = sayNumbers(said);
  }
  const words = said.match(/[a-z]+(?:'[a-z]+)*|(?:(?![a-z])[\p{L}\p{N}\p{M}])+/gu);
  return (words ?? fold(text).match(/\S+/g) ?? []).map((word) => SHORT_FORMS.get(word) ?? word);
}
