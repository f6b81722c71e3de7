import { PLAY_LENGTH } from './align';
import { phonesNamed } from './pronounce';

/** Phones that recognisers take for one another. */
const FAMILIES = [
  'IY Y EY',
  'IH AH EH AE UH',
  'AA AO AW OW UW',
  'AY OY',
  'ER R',
  'L W',
  'M N NG',
  'P B',
  'T D DH',
  'K G',
  'F V TH HH',
  'S Z',
  'SH ZH CH JH',
];
const FAMILY_OF: number[] = [];
FAMILIES.forEach((names, family) => phonesNamed(names).forEach((p) => (FAMILY_OF[p] = family)));

const SILENCE = FAMILIES.length;
const BASE = FAMILIES.length + 1;
const [PLAY_END = 0, BY_END = 0] = phonesNamed('EY AY');

/** A gram is three families in a row, and a zone: how far into the title, or in the artist. */
const ZONE_LENGTH = 3;
const ARTIST_ZONE = 7;
const ZONES = 8;
const zoneAt = (position: number) =>
  Math.min(Math.max(0, Math.floor(position / ZONE_LENGTH)), ARTIST_ZONE - 1);

export const isArtistGram = (gram: number) => gram % ZONES === ARTIST_ZONE;

function triplesOf(phones: readonly number[]): number[] {
  const families = phones.map((phone) => FAMILY_OF[phone] ?? SILENCE);
  return families
    .slice(1)
    .map(
      (middle, at) => ((families[at] ?? 0) * BASE + middle) * BASE + (families[at + 2] ?? SILENCE),
    );
}

export const titleGramsOf = (phones: readonly number[]) =>
  triplesOf([PLAY_END, ...phones]).map((triple, at) => triple * ZONES + zoneAt(at));

export const artistGramsOf = (phones: readonly number[]) =>
  triplesOf([BY_END, ...phones]).map((triple) => triple * ZONES + ARTIST_ZONE);

/** The grams that a name would have if these phones were "play", its title and maybe its artist. */
export function heardGramsOf(phones: readonly number[]): Set<number> {
  const grams = new Set<number>();
  triplesOf(phones).forEach((triple, at) => {
    const position = at - (PLAY_LENGTH - 1);
    const drift = 1.5 + position / 8;
    for (let zone = zoneAt(position - drift); zone <= zoneAt(position + drift); zone++) {
      grams.add(triple * ZONES + zone);
    }
    if (position > 2) grams.add(triple * ZONES + ARTIST_ZONE);
  });
  return grams;
}
