import { spokenWordsOf } from './spokenWords';

const BRACKETS = /[([][^)\]]*[)\]]?/g;
const DASH_SUFFIX = /\s[-–—]\s.*/;
const GUESTS = /\s\(?(?:feat\b|featuring\b|ft\b).*/i;
/** Notes on the recording, which nobody says. */
const UNSAID = /[([](?:feat|ft|with|from)\b[^)\]]*[)\]]?|(?:[([]|\s-\s)[^([]*remaster.*/gi;
const CREDIT_BREAK = /\s*[,;/(]\s*|\s(?:featuring|feat\.?|ft\.?|with|and|vs\.?|[&+x])\s/gi;
const INNER_PUNCTUATION = /(\w)[./-](?=\w)/g;

const MOST_READINGS = 6;
const MOST_WORDS = 24;

function distinctReadings(texts: readonly string[]): string[][] {
  const readings = new Map<string, string[]>();
  for (const text of new Set(texts)) {
    const words = spokenWordsOf(text).slice(0, MOST_WORDS);
    if (words.length > 0) readings.set(words.join(' '), words);
  }
  return [...readings.values()].slice(0, MOST_READINGS);
}

export const bareTitleOf = (title: string) =>
  title.replace(BRACKETS, ' ').replace(DASH_SUFFIX, '').replace(GUESTS, '');

/**
 * The ways to say a title, the usual one first: without its brackets and suffix, with them, each
 * half of a double title, and dotted letters as one word.
 */
export function readingsOfTitle(title: string): string[][] {
  const bare = bareTitleOf(title);
  const full = title.replace(UNSAID, ' ').replace(GUESTS, '');
  const halves = bare.split('/').filter((half) => half.trim().length > 3);
  const readings = distinctReadings([bare, full, ...halves, bare.replace(/(\w)\.(?=\w)/g, '$1')]);
  return readings.length > 0 ? readings : distinctReadings([title]);
}

/** The ways to say who a song is by: the first name, the credit up to each later one, or a guest. */
export function readingsOfArtist(credit: string): string[][] {
  const beginnings = [...credit.matchAll(CREDIT_BREAK)].map(({ index }) => credit.slice(0, index));
  const [lead = '', ...others] = credit.split(CREDIT_BREAK);
  const joined = credit.replace(GUESTS, '').replace(INNER_PUNCTUATION, '$1');
  return distinctReadings([lead, joined, ...beginnings, credit, ...others]);
}

/** What follows the first name, short of the guests: "and the Pips". */
export const restOfArtistOf = (credit: string) =>
  spokenWordsOf(credit.replace(GUESTS, '')).slice(leadArtistOf(credit).length, MOST_WORDS);

export const leadArtistOf = (credit: string) =>
  spokenWordsOf(credit.split(CREDIT_BREAK, 1).join('')).slice(0, MOST_WORDS);

/** Whether the title says that this is a live, remixed or otherwise special recording. */
export const isSpecialVersion = (title: string) =>
  /(?:[([]|\s[-–—]\s).*\b(?:live|\w*mix|demo|acoustic|instrumental|karaoke|reprise)\b/i.test(title);
