import type { Segment } from '../index/segment';
import type { TargetKind } from '../names';
import { TopScores } from '../topScores';
import { BY, extend, finish, PLAY_LENGTH, SCORE_UNIT } from './align';
import { heardGramsOf, isArtistGram } from './grams';
import type { Request, Transcript } from './request';
import { READING } from './soundIndex';

interface Reading {
  segment: Segment;
  n: number;
}

export const T = {
  phoneCost: 11,
  artistCost: 8,
  budget: 4500,
  least: 60,
  most: 400,
  margin: 14,
  keep: 16,
  share: 0.4,
  top: 3,
};

const MOST_NAMES = 48;

export const readingCountOf = (segments: readonly Segment[]) =>
  segments.reduce((count, { readings }) => count + readings.sizeOf(READING.slot), 0);

/** Rare grams weigh most, as do those on which the alternatives agree. */
function weighGrams(segments: readonly Segment[], transcripts: readonly Transcript[]) {
  const votes = new Map<number, number>();
  for (const { phones } of transcripts) {
    for (const gram of heardGramsOf(phones)) votes.set(gram, (votes.get(gram) ?? 0) + 1);
  }
  // As if a thousand other names were there, so that a small library has rare grams too.
  const total = readingCountOf(segments) + 1000;
  return [...votes].map(([gram, count]) => {
    const holders = segments.reduce((sum, { grams }) => sum + grams.sizeOf(gram), 3);
    const agreement = 1 - T.share + (T.share * count) / transcripts.length;
    return { gram, weight: Math.round(SCORE_UNIT * agreement * Math.log(total / holders)) };
  });
}

export function readingsSharingGrams(
  segments: readonly Segment[],
  transcripts: readonly Transcript[],
  limit: number,
): Reading[] {
  const weights = weighGrams(segments, transcripts);
  const best = new TopScores<Reading>(limit);
  const { phoneCost, artistCost } = T;
  for (const segment of segments) {
    const titleLengths = segment.readings.get(READING.titleLength);
    const artistLengths = segment.readings.get(READING.artistLength);
    const inTitle = new Int32Array(titleLengths.length);
    const inArtist = new Int32Array(titleLengths.length);
    for (const { gram, weight } of weights) {
      const sums = isArtistGram(gram) ? inArtist : inTitle;
      const holders = segment.grams.get(gram);
      for (let at = holders.length - 1; at >= 0; at--) {
        const n = holders[at] ?? 0;
        sums[n] = (sums[n] ?? 0) + weight;
      }
    }
    let floor = Math.max(best.floor, 0);
    for (let n = 0, count = inTitle.length; n < count; n++) {
      const title = inTitle[n] ?? 0;
      const artist = inArtist[n] ?? 0;
      if (title + artist <= floor) continue;
      const forArtist = Math.max(0, artist - artistCost * (artistLengths[n] ?? 0));
      best.add(title - phoneCost * (titleLengths[n] ?? 0) + forArtist, { segment, n });
      floor = Math.max(best.floor, 0);
    }
  }
  return best.bestFirst().map(({ item }) => item);
}

/** The best of the title alone, with its first artist, and with the whole credit. */
function quickScore({ segment, n }: Reading, { phones, afterVerb }: Transcript): number {
  let alignment = afterVerb;
  let unexplained = phones.length - PLAY_LENGTH;
  let best = -Infinity;
  for (let part = 0; part < 3; part++) {
    const said = segment.sounds.get(3 * n + part);
    if (part > 0 && (said.length === 0 || unexplained <= said.length / 2)) break;
    alignment = extend(part === 1 ? extend(alignment, BY, phones) : alignment, said, phones);
    best = Math.max(best, finish(alignment, phones));
    unexplained -= said.length;
  }
  return best;
}

/** The few names that sound most like the request: first by shared grams, then by alignment. */
export function shortlist(
  segments: readonly Segment[],
  { transcripts }: Request,
): { kind: TargetKind; id: number }[] {
  const [first] = transcripts;
  if (!first) return [];
  // Short requests are the hard ones, and the cheap ones to align.
  const limit = Math.round(Math.min(T.most, Math.max(T.least, T.budget / first.phones.length)));
  const scored = readingsSharingGrams(segments, transcripts, limit)
    .map((reading, rank) => ({ ...reading, rank, score: quickScore(reading, first) }))
    .sort((a, b) => b.score - a.score);
  // Counted by score, so that the recordings of one title take one place.
  const scores = [...new Set(scored.map(({ score }) => score))];
  const floor = Math.max(scores[T.keep - 1] ?? -Infinity, (scores[0] ?? 0) - T.margin * SCORE_UNIT);
  return scored
    .filter(({ score, rank }) => score >= floor || rank < T.top)
    .slice(0, MOST_NAMES)
    .map(({ segment, n }) => ({
      kind: segment.kind,
      id: segment.firstId + (segment.readings.get(READING.slot)[n] ?? 0),
    }));
}
