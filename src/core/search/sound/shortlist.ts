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

/** What each phone of a name must earn in shared grams, so that long names gain nothing by chance. */
const TITLE_PHONE_COST = 11;
const ARTIST_PHONE_COST = 8;
/** The share of a gram's weight that depends on how many alternatives have it. */
const AGREEMENT_SHARE = 0.4;

/** Short requests are the hard ones and the cheap ones to align, so they get more readings. */
const readingsToAlign = (phoneCount: number) =>
  Math.round(Math.min(400, Math.max(24, 80_000 / phoneCount ** 2)));

/** A name that scores this far below another has no chance. */
export const CLEAR_LEAD = 14 * SCORE_UNIT;
const MOST_SCORES = 16;
const MOST_NAMES = 48;
/** The best by grams stay whatever their score, since they may fit a later alternative. */
const KEPT_BY_GRAMS = 3;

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
    const agreement = 1 - AGREEMENT_SHARE + (AGREEMENT_SHARE * count) / transcripts.length;
    return { gram, weight: Math.round(SCORE_UNIT * agreement * Math.log(total / holders)) };
  });
}

function readingsSharingGrams(
  segments: readonly Segment[],
  transcripts: readonly Transcript[],
  limit: number,
): Reading[] {
  const weights = weighGrams(segments, transcripts);
  const best = new TopScores<Reading>(limit);
  for (const segment of segments) {
    const titleLengths = segment.readings.get(READING.titleLength);
    const artistLengths = segment.readings.get(READING.artistLength);
    // Without a JIT each array read counts, so the artist's share rides in a total's upper half.
    const totals = new Int32Array(titleLengths.length);
    for (const { gram, weight } of weights) {
      const gain = isArtistGram(gram) ? weight + (weight << 16) : weight;
      const holders = segment.grams.get(gram);
      for (let at = holders.length - 1; at >= 0; at--) {
        const n = holders[at] ?? 0;
        totals[n] = (totals[n] ?? 0) + gain;
      }
    }
    let floor = Math.max(best.floor, 0);
    for (let n = 0, count = totals.length; n < count; n++) {
      const total = totals[n] ?? 0;
      if ((total & 0xffff) <= floor) continue;
      const inArtist = total >> 16;
      const artistCost = ARTIST_PHONE_COST * (artistLengths[n] ?? 0);
      const cost =
        TITLE_PHONE_COST * (titleLengths[n] ?? 0) + (inArtist < artistCost ? inArtist : artistCost);
      const score = (total & 0xffff) - cost;
      if (score <= best.floor) continue;
      best.add(score, { segment, n });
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
  const scored = readingsSharingGrams(segments, transcripts, readingsToAlign(first.phones.length))
    .map((reading, rank) => ({ ...reading, rank, score: quickScore(reading, first) }))
    .sort((a, b) => b.score - a.score);
  // Counted by score, so that the recordings of one title take one place.
  const scores = [...new Set(scored.map(({ score }) => score))];
  const floor = Math.max(scores[MOST_SCORES - 1] ?? -Infinity, (scores[0] ?? 0) - CLEAR_LEAD);
  return scored
    .filter(({ score, rank }) => score >= floor || rank < KEPT_BY_GRAMS)
    .slice(0, MOST_NAMES)
    .map(({ segment, n }) => ({
      kind: segment.kind,
      id: segment.firstId + (segment.readings.get(READING.slot)[n] ?? 0),
    }));
}
