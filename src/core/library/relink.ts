import { fold } from '../search/fold';
import { fallbackTitle, UNKNOWN_ARTIST } from './song';

/** What is known about a song apart from its id. */
export interface SongIdentity {
  path: string | null;
  size: number | null;
  title: string;
  artist: string;
  album: string | null;
  durationMs: number | null;
}

/** Work that can be paused at each step. */
export type Steps<Result> = Generator<void, Result>;

/** Encoders and the player disagree about a song's length by less than this. */
const SAME_LENGTH_MS = 2000;

interface Clues<Song> extends SongIdentity {
  song: Song;
  path: string;
  /** Title, artist and album, folded. */
  tags: string;
  untagged: boolean;
}

interface Rule {
  /** Only songs with equal keys are compared. Null leaves the song out of this rule. */
  key(song: Clues<unknown>): string | null;
  fits?(a: SongIdentity, b: SongIdentity): boolean;
}

const sameLength = (a: SongIdentity, b: SongIdentity) =>
  a.durationMs === null ||
  b.durationMs === null ||
  Math.abs(a.durationMs - b.durationMs) <= SAME_LENGTH_MS;

/** False when another song has taken over the path: neither its title nor its length is the same. */
const isSameSongAtPath = (a: SongIdentity, b: SongIdentity) =>
  sameLength(a, b) || fold(a.title) === fold(b.title);

const pathEnd = (path: string, names: number) => path.split('/').slice(-names).join('/');

const keyOf = (...parts: (string | number | null)[]) =>
  parts.includes(null) ? null : parts.join('\n');

const sharesATag = (a: SongIdentity, b: SongIdentity) =>
  a.artist === b.artist ||
  (a.album !== null && a.album === b.album) ||
  [a.artist, b.artist].includes(UNKNOWN_ARTIST);

/** From the strongest evidence to the weakest. */
const RULES: Rule[] = [
  { key: (song) => keyOf(song.path || null, song.tags) },
  // Moved or renamed. Copies of one song are told apart by what is left of their paths.
  ...[3, 2, 1].map((names) => ({
    key: (song: Clues<unknown>) => keyOf(song.tags, song.size, pathEnd(song.path, names)),
  })),
  { key: (song) => keyOf(song.tags, song.size) },
  // Retagged in place.
  { key: (song) => song.path || null, fits: isSameSongAtPath },
  // Converted, or given a cover or lyrics.
  { key: (song) => song.tags, fits: sameLength },
  // Renamed, with only its name for a title.
  { key: (song) => (song.untagged ? keyOf(song.size, song.durationMs) : null) },
  // Moved and retagged at once.
  { key: (song) => keyOf(fold(song.title), song.durationMs), fits: sharesATag },
  { key: (song) => keyOf(pathEnd(song.path, 1) || null, song.durationMs), fits: sharesATag },
];

/** Among more songs than this with one key, none stands out, and comparing them all is slow. */
const MAX_RIVALS = 50;

function cluesOf<Song extends SongIdentity>(song: Song): Clues<Song> {
  const { size, title, artist, album, durationMs } = song;
  const path = song.path ?? '';
  const tags = [title, artist, album ?? ''].map(fold).join('\n');
  const untagged = artist === UNKNOWN_ARTIST && title === fallbackTitle(path);
  return { song, path, size, title, artist, album, durationMs, tags, untagged };
}

function* byKey<Song>(songs: Set<Clues<Song>>, rule: Rule): Steps<Map<string, Clues<Song>[]>> {
  const groups = new Map<string, Clues<Song>[]>();
  for (const song of songs) {
    yield;
    const key = rule.key(song);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(song);
    else groups.set(key, [song]);
  }
  return groups;
}

function* cluesOfAll<Song extends SongIdentity>(songs: readonly Song[]): Steps<Set<Clues<Song>>> {
  const clues = new Set<Clues<Song>>();
  for (const song of songs) yield void clues.add(cluesOf(song));
  return clues;
}

/** `relink` for a whole library, which would hold the main thread too long in one piece. */
export function* relinkInSteps<Wanted extends SongIdentity, Candidate extends SongIdentity>(
  wanted: readonly Wanted[],
  candidates: readonly Candidate[],
): Steps<Map<Wanted, Candidate>> {
  const pairs = new Map<Wanted, Candidate>();
  if (wanted.length === 0 || candidates.length === 0) return pairs;
  const unpaired = yield* cluesOfAll(wanted);
  const unclaimed = yield* cluesOfAll(candidates);
  for (const rule of RULES) {
    const { fits = () => true } = rule;
    const offers = yield* byKey(unclaimed, rule);
    for (const [key, seekers] of yield* byKey(unpaired, rule)) {
      yield;
      const offered = offers.get(key) ?? [];
      if (Math.max(seekers.length, offered.length) > MAX_RIVALS) continue;
      for (const seeker of seekers) {
        const [match, rival] = offered.filter((candidate) => fits(seeker, candidate));
        if (!match || rival || seekers.some((other) => other !== seeker && fits(other, match))) {
          continue;
        }
        pairs.set(seeker.song, match.song);
        unpaired.delete(seeker);
        unclaimed.delete(match);
      }
    }
  }
  return pairs;
}

/**
 * Pairs each wanted song with the candidate that is the same song, though it may have been moved,
 * renamed or retagged. Where two are equally good, on either side, it pairs none of them.
 */
export function relink<Wanted extends SongIdentity, Candidate extends SongIdentity>(
  wanted: readonly Wanted[],
  candidates: readonly Candidate[],
): Map<Wanted, Candidate> {
  const steps = relinkInSteps(wanted, candidates);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** No rule pairs two songs that share none of these. */
export const traitsOf = (song: SongIdentity) =>
  [song.path, fold(song.title), song.size, song.durationMs].filter((trait) => trait !== null);
