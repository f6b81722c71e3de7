import { PackedLists } from '../index/packedLists';
import { slotOf } from '../index/slots';
import type { Name } from '../names';
import { artistGramsOf, titleGramsOf } from './grams';
import { Pronouncer } from './pronounce';
import { leadArtistOf, readingsOfTitle, restOfArtistOf } from './readings';

/** Each way to say a playable name's title is one numbered reading. */
export interface SoundIndex {
  /** Three lists, by reading: its slot, and how many phones its title and its artist have. */
  readings: PackedLists;
  /** Three lists of phones for each reading: the title, the first artist, the rest of the credit. */
  sounds: PackedLists;
  /** For each gram, the readings that have it. */
  grams: PackedLists;
}

export const READING = { slot: 0, titleLength: 1, artistLength: 2 };

const MOST_PHONES = 120;

export function* buildSoundIndex(names: readonly Name[]): Generator<void, SoundIndex> {
  const pronouncer = new Pronouncer();
  const say = (words: string[]) => pronouncer.say(words).slice(0, MOST_PHONES);
  const slots: number[] = [];
  const titleLengths: number[] = [];
  const artistLengths: number[] = [];
  const sounds: number[][] = [];
  const grams: number[][] = [];
  for (const name of names.filter(({ playable }) => playable)) {
    const artist = say(leadArtistOf(name.artist));
    const restOfArtist = say(restOfArtistOf(name.artist));
    for (const title of readingsOfTitle(name.title).map(say)) {
      for (const gram of new Set([...titleGramsOf(title), ...artistGramsOf(artist)])) {
        (grams[gram] ??= []).push(slots.length);
      }
      slots.push(slotOf(name.id));
      titleLengths.push(title.length);
      artistLengths.push(artist.length);
      sounds.push(title, artist, restOfArtist);
    }
    yield;
  }
  const packedSounds = PackedLists.of(sounds);
  yield;
  return {
    readings: PackedLists.of([slots, titleLengths, artistLengths]),
    sounds: packedSounds,
    grams: PackedLists.of(grams),
  };
}
