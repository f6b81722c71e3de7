import { StoredIndex } from '../../src/core/search/index/storedIndex';
import { candidatesFor, type Candidate } from '../../src/core/search/sound/candidates';
import { evidenceFor } from '../../src/core/search/sound/evidence';
import { guessesFor, type Guess } from '../../src/core/search/sound/guesses';
import { Pronouncer } from '../../src/core/search/sound/pronounce';
import { leadArtistOf, readingsOfTitle } from '../../src/core/search/sound/readings';
import { readRequest } from '../../src/core/search/sound/request';
import { readingCountOf } from '../../src/core/search/sound/shortlist';
import { openCatalogue, type CatalogueSong } from '../node/catalogue';
import { nodeClock } from '../node/nodeClock';
import type { Pair } from './pairs';

export type Asking = Omit<Pair, 'song'> & { song: CatalogueSong; number: number };

/** A request as the network sees it. No right guess means that nothing should play. */
export interface Example {
  /** Examples made from one pair stay together when the data is split. */
  pair: number;
  kind: string;
  weight: number;
  hasVerb: boolean;
  librarySize: number;
  evidence: number[][];
  isRight: boolean[];
}

interface Variation {
  kind: string;
  weight: number;
  heard: string[];
  isMeant: (candidate: Candidate) => boolean;
  /** The weight of the same request in a library that lacks what it asks for. */
  absentWeight?: number;
}

const pronouncer = new Pronouncer();
/** Titles that sound the same cannot be told apart, and count as one. */
const titleKeys = (title: string) =>
  readingsOfTitle(title).map((words) => pronouncer.say(words).join());
const artistKey = (artist: string) => leadArtistOf(artist).join('').replace(/^the/, '');

/** The request as it was heard, and in turn the other things that listeners and recognisers do. */
function variationsOf({ said, heard, song, number: turn }: Asking): Variation[] {
  const artist = artistKey(song.artist ?? '');
  const namesArtist = said.includes(' by ') && !/ by /i.test(song.title);
  const isMeant = (name: Candidate) =>
    name.kind === 'track' &&
    titleKeys(name.title).includes(titleKeys(song.title)[0] ?? '') &&
    (!namesArtist || artistKey(name.artist) === artist);
  const asHeard = { kind: 'heard', weight: 1, absentWeight: 0.3, heard, isMeant };

  const words = said.split(' ').slice(1);
  const size = 1 + ((turn >> 2) % Math.max(1, words.length - 1));
  const part = (turn % 3 ? words.slice(0, size) : words.slice(-size)).join(' ');
  const artistsHeard = heard.flatMap((text) => text.split(' by ').slice(1, 2));
  const isArtist = (name: Candidate) => name.kind === 'artist' && artistKey(name.title) === artist;
  const others: (Variation | false)[] = [
    { ...asHeard, kind: 'clean', heard: [said] },
    {
      ...asHeard,
      kind: 'fewer',
      weight: 0.5,
      absentWeight: 0.15,
      heard: heard.slice(0, turn % 3 ? 1 : 3),
    },
    namesArtist
      ? artistsHeard.length > 2 && {
          kind: 'artist',
          weight: 0.7,
          heard: artistsHeard.slice(0, turn % 3 ? 5 : 1).map((name) => `play ${name}`),
          isMeant: isArtist,
        }
      : words.length > 1 &&
        part.length > 4 && { kind: 'part', weight: 0.5, heard: [`play ${part}`], isMeant },
    !namesArtist && { kind: 'no verb', weight: 1, heard: [words.join(' ')], isMeant: () => false },
  ];
  const other = others[turn % others.length];
  return other ? [asHeard, other] : [asHeard];
}

/** Words that are exactly another name do ask for that, whatever the pair was made from. */
function asksForAnother({ kind, isMeant }: Variation, said: string, guesses: Guess<Candidate>[]) {
  const isSaid = ({ words }: Guess<Candidate>) => `play ${words.join(' ')}` === said;
  const others = guesses.filter((guess) => !isMeant(guess.item) && isSaid(guess));
  if (kind === 'part') return others.some(({ form }) => form !== 'part');
  return kind !== 'no verb' && others.length > 0 && !guesses.some(({ item }) => isMeant(item));
}

/** Runs the app's own matcher on a library of `songs`, up to the point where it weighs evidence. */
export async function examplesIn(
  songs: readonly CatalogueSong[],
  askings: readonly Asking[],
): Promise<Example[]> {
  const { db } = await openCatalogue(songs);
  const segments = await new StoredIndex(db, nodeClock).segments();
  const librarySize = readingCountOf(segments);
  const present = new Set(songs);
  const examples: Example[] = [];
  for (const asking of askings) {
    const isAbsent = !present.has(asking.song);
    for (const variation of variationsOf(asking)) {
      const { kind, heard, isMeant } = variation;
      const weight = isAbsent ? variation.absentWeight : variation.weight;
      if (!weight) continue;
      const phrases = heard.flatMap((text) => /^play (.+)/.exec(text)?.[1] ?? []);
      const request = readRequest(
        phrases,
        heard.filter((text) => !text.startsWith('play ')),
      );
      const guesses = guessesFor(request, await candidatesFor(db, segments, request));
      const isRight = guesses.map(({ item }) => isMeant(item));
      const said = kind === 'part' ? heard.join() : asking.said;
      if (asksForAnother(variation, said, guesses) || (isAbsent && isRight.includes(true)))
        continue;
      examples.push({
        pair: asking.number,
        kind: isAbsent ? `${kind}, absent` : kind,
        weight,
        hasVerb: phrases.length > 0,
        librarySize,
        evidence: evidenceFor(guesses, request, librarySize),
        isRight,
      });
    }
  }
  await db.close();
  return examples;
}
