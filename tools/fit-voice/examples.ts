import { StoredIndex } from '../../src/core/search/index/storedIndex';
import { candidatesFor, type Candidate } from '../../src/core/search/sound/candidates';
import { evidenceFor } from '../../src/core/search/sound/evidence';
import { guessesFor } from '../../src/core/search/sound/guesses';
import { Pronouncer } from '../../src/core/search/sound/pronounce';
import { leadArtistOf, readingsOfTitle } from '../../src/core/search/sound/readings';
import { readRequest } from '../../src/core/search/sound/request';
import { readingCountOf } from '../../src/core/search/sound/shortlist';
import { openCatalogue, type CatalogueSong } from '../node/catalogue';
import { nodeClock } from '../node/nodeClock';
import type { Pair } from './pairs';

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
function variationsOf({ said, heard }: Pair, song: CatalogueSong, turn: number): Variation[] {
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

/** Runs the app's own matcher on a library of `songs`, up to the point where it weighs evidence. */
export async function examplesIn(
  songs: readonly CatalogueSong[],
  pairs: readonly (Pair & { number: number })[],
): Promise<Example[]> {
  const { db } = await openCatalogue(songs);
  const segments = await new StoredIndex(db, nodeClock).segments();
  const librarySize = readingCountOf(segments);
  const songById = new Map(songs.map((song) => [song.id, song]));
  const examples: Example[] = [];
  for (const pair of pairs) {
    const song = songById.get(pair.song);
    for (const variation of song ? variationsOf(pair, song, pair.number) : []) {
      const { heard, isMeant, absentWeight } = variation;
      const phrases = heard.flatMap((text) => /^play (.+)/.exec(text)?.[1] ?? []);
      const request = readRequest(
        phrases,
        heard.filter((text) => !text.startsWith('play ')),
      );
      const candidates = await candidatesFor(db, segments, request);
      const add = (kind: string, weight: number, names: Candidate[]) => {
        const guesses = guessesFor(request, names);
        const isRight = guesses.map(({ item }) => isMeant(item));
        // Words that are exactly something else, or part of it, do ask for that.
        const asksForOther =
          !isRight.includes(true) || kind === 'part'
            ? guesses.some(
                (guess, at) =>
                  !isRight[at] &&
                  `play ${guess.words.join(' ')}` === (kind === 'part' ? heard[0] : pair.said) &&
                  (kind !== 'part' || guess.form !== 'part'),
              )
            : false;
        if (asksForOther && kind !== 'no verb' && kind !== 'artist') return;
        const evidence = evidenceFor(guesses, request, librarySize);
        const hasVerb = phrases.length > 0;
        examples.push({ pair: pair.number, kind, weight, hasVerb, librarySize, evidence, isRight });
      };
      add(variation.kind, variation.weight, candidates);
      if (absentWeight)
        add(
          `${variation.kind}, absent`,
          absentWeight,
          candidates.filter((name) => !isMeant(name)),
        );
    }
  }
  await db.close();
  return examples;
}
