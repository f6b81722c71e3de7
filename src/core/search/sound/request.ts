import { extend, PLAY, startAlignment, type Alignment } from './align';
import { Pronouncer } from './pronounce';
import { spokenWordsOf } from './spokenWords';

/** One of the recogniser's alternatives, from "play" onwards. */
export interface Transcript {
  /** The words of the name, or all of them if the verb was misheard. */
  words: string[];
  hasVerb: boolean;
  phones: number[];
  /** "Play" aligned with the phones, which every name continues from. */
  afterVerb: Alignment;
}

export interface Request {
  transcripts: Transcript[];
  /** What followed "play" in the best alternative that has it, as it was written. */
  phrase: string | null;
  pronouncer: Pronouncer;
}

const MOST_TRANSCRIPTS = 5;
const MOST_WORDS = 40;
const MOST_PHONES = 160;

/** `phrases` followed a clear "play". `garbled` are whole transcripts in which it may be misheard. */
export function readRequest(phrases: readonly string[], garbled: readonly string[] = []): Request {
  const pronouncer = new Pronouncer();
  const transcripts = [...phrases, ...garbled].slice(0, MOST_TRANSCRIPTS).flatMap((text, at) => {
    const words = spokenWordsOf(text).slice(0, MOST_WORDS);
    if (words.length === 0) return [];
    const hasVerb = at < phrases.length;
    const phones = pronouncer.say(hasVerb ? ['play', ...words] : words).slice(0, MOST_PHONES);
    return { words, hasVerb, phones, afterVerb: extend(startAlignment(phones), PLAY, phones) };
  });
  return { transcripts, phrase: phrases[0] ?? null, pronouncer };
}
