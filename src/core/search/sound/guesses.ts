import { TARGET_KINDS, type TargetKind } from '../names';
import { BY, extend, finish, PLAY_LENGTH, type Alignment } from './align';
import { isSpecialVersion, readingsOfArtist, readingsOfTitle } from './readings';
import type { Request } from './request';

export interface Named {
  title: string;
  artist: string;
  /** A song, unless this says otherwise. */
  kind?: TargetKind;
  favorite?: number;
  plays?: number;
}

const FORMS = ['usual', 'variant', 'part'] as const;

interface WayToSay {
  words: string[];
  form: (typeof FORMS)[number];
  /** The reading of the title that the words are, or are part of. */
  whole: string;
}

type Meaning<Item> = WayToSay & { item: Item };

/** Something that the listener may have said, and every name that it would mean. */
interface SharedGuess<Item> {
  /** Empty if no artist was said. */
  artist: string[];
  /** By transcript: the score for all of it, and for the best stretch up to the title's end. */
  scores: number[];
  titleScores: number[];
  meanings: Meaning<Item>[];
}

/** A guess, settled on the likeliest of the names that it would mean. */
export type Guess<Item> = SharedGuess<Item> & Meaning<Item>;

const sum = (scores: readonly number[]) => scores.reduce((total, score) => total + score, 0);

const isRunOf = (words: readonly string[], text: string) =>
  ` ${text} `.includes(` ${words.join(' ')} `);

/** The request's words, or those before a "by", if they are a run of the title's words. */
function partsHeard(title: string, { transcripts }: Request): string[][] {
  const words = transcripts.find(({ hasVerb }) => hasVerb)?.words ?? [];
  const ends = words.flatMap((word, at) => (word === 'by' && at > 0 ? at : []));
  return [words.length, ...ends]
    .map((end) => words.slice(0, end))
    .filter((part) => isRunOf(part, title));
}

function waysToSay(title: string, request: Request): WayToSay[] {
  const ways = readingsOfTitle(title).map((words, at): WayToSay => ({
    words,
    form: at === 0 ? 'usual' : 'variant',
    whole: words.join(' '),
  }));
  for (const { whole } of [...ways]) {
    for (const words of partsHeard(whole, request)) {
      const isNew = ways.every((way) => way.words.join() !== words.join());
      if (isNew) ways.push({ words, form: 'part', whole });
    }
  }
  return ways;
}

/** Among names that sound the same: a song, spelled as heard, a favorite, often played, plain. */
function likeliest<Item extends Named>(meanings: Meaning<Item>[], request: Request) {
  const heard = request.transcripts[0]?.words ?? [];
  const ranksOf = ({ item, form, words }: Meaning<Item>) => [
    FORMS.indexOf(form),
    TARGET_KINDS.indexOf(item.kind ?? 'track'),
    Number(!isRunOf(words, heard.join(' '))),
    -(item.favorite ?? 0),
    -(item.plays ?? 0),
    Number(isSpecialVersion(item.title)),
    // "Low Water" rather than "Low Water (Part 2)".
    readingsOfTitle(item.title).length,
  ];
  return meanings.reduce((best, meaning) => {
    const bestRanks = ranksOf(best);
    const lead = ranksOf(meaning).map((rank, at) => (bestRanks[at] ?? 0) - rank);
    return (lead.find(Boolean) ?? 0) > 0 ? meaning : best;
  });
}

/** Aligns each way to say each name with every transcript. Names that sound the same share a guess. */
export function guessesFor<Item extends Named>(request: Request, items: readonly Item[]) {
  const { transcripts, pronouncer } = request;
  const extendAll = (alignments: readonly Alignment[], said: number[]) =>
    transcripts.map(({ phones }, at) => extend(alignments[at] ?? [], said, phones));
  const finishAll = (alignments: readonly Alignment[]) =>
    transcripts.map(({ phones }, at) => finish(alignments[at] ?? [], phones));
  const afterVerb = transcripts.map((transcript) => transcript.afterVerb);
  const longest = Math.max(...transcripts.map(({ phones }) => phones.length));

  const afterTitles = new Map<string, Alignment[]>();
  const guesses = new Map<string, SharedGuess<Item>>();
  for (const item of items) {
    const artists = readingsOfArtist(item.artist);
    for (const meaning of waysToSay(item.title, request)) {
      const titlePhones = pronouncer.say(meaning.words);
      const titleKey = titlePhones.join();
      const afterTitle = afterTitles.get(titleKey) ?? extendAll(afterVerb, titlePhones);
      afterTitles.set(titleKey, afterTitle);

      let best = { key: titleKey, artist: [] as string[], scores: finishAll(afterTitle) };
      for (const artist of artists) {
        const phones = pronouncer.say(artist);
        if (longest <= PLAY_LENGTH + titlePhones.length + phones.length / 2) continue;
        const scores = finishAll(extendAll(afterTitle, [...BY, ...phones]));
        if (sum(scores) > sum(best.scores))
          best = { key: `${titleKey} ${phones.join()}`, artist, scores };
      }

      // Titles that merely share some words are different songs, and compete.
      const key = meaning.form === 'part' ? `${best.key} ${meaning.whole}` : best.key;
      const guess = guesses.get(key) ?? {
        artist: best.artist,
        scores: best.scores,
        titleScores: afterTitle.map((alignment) => Math.max(...alignment)),
        meanings: [],
      };
      guess.meanings.push({ item, ...meaning });
      guesses.set(key, guess);
    }
  }
  return [...guesses.values()].map((guess): Guess<Item> => ({
    ...guess,
    ...likeliest(guess.meanings, request),
  }));
}
