import type { TrackId } from '../../library/track';
import { fold } from '../../search/fold';
import type { KnownSong } from '../knownSongs';
import { PathIndex } from './pathIndex';
import type { M3uEntry } from './readM3u';

type LocalSong = KnownSong & { path: string };

export interface SkippedLine {
  line: number;
  location: string;
  reason: 'notFound' | 'ambiguous';
}

const SAME_LENGTH_MS = 3000;
/** Every album has one, so such a name alone does not say which song is meant. */
const NUMBERED_NAME = /[/\\](audio)?\s*(track|piste|pista|titel|faixa)?[\d\s._-]*\.\w+$/i;
/** More namesakes than this are not told apart one by one. */
const MAX_NAMESAKES = 500;

/** A percent sign may begin an escape or be part of the name, so both readings are tried. */
function readingsOf(location: string): string[] {
  if (!location.includes('%')) return [location];
  const unescaped = location.replace(/(%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
  return /^file:/i.test(location) ? [unescaped, location] : [location, unescaped];
}

function lengthDiffers(song: KnownSong, { durationMs }: M3uEntry): boolean {
  if (durationMs === null || song.durationMs === null) return false;
  return Math.abs(song.durationMs - durationMs) > SAME_LENGTH_MS;
}

function titleAgrees(song: KnownSong, { title }: M3uEntry): boolean {
  return title !== null && ` ${fold(title)}`.endsWith(` ${fold(song.title)}`);
}

function narrow<Song>(songs: Song[], preferred: (song: Song) => boolean): Song[] {
  if (songs.length < 2) return songs;
  const fewer = songs.filter(preferred);
  return fewer.length > 0 ? fewer : songs;
}

function candidatesFor(entry: M3uEntry, index: PathIndex<LocalSong>): KnownSong[] {
  const { reading, items, inOtherFolder } = readingsOf(entry.location)
    .map((path) => ({ reading: path, ...index.find(path) }))
    .reduce((best, other) => (other.depth > best.depth ? other : best));
  if (items.length > MAX_NAMESAKES) return items;

  const isDoubtful = (song: LocalSong) =>
    lengthDiffers(song, entry) || (NUMBERED_NAME.test(reading) && !titleAgrees(song, entry));
  const preferences: ((song: LocalSong) => boolean)[] = [
    (song) => song.present === 1,
    (song) => reading.replaceAll('\\', '/').endsWith(song.path),
    (song) => titleAgrees(song, entry),
    (song) => !lengthDiffers(song, entry),
  ];
  return preferences.reduce(narrow, inOtherFolder ? items.filter((s) => !isDoubtful(s)) : items);
}

/** Where several songs fit a line equally well, none is taken. */
export function matchEntries(entries: readonly M3uEntry[], songs: readonly KnownSong[]) {
  const index = new PathIndex(songs.filter((song): song is LocalSong => song.path !== null));
  const streams = new Map(
    songs.filter(({ path }) => path === null).map((song) => [song.uri, song]),
  );

  const trackIds: TrackId[] = [];
  const skipped: SkippedLine[] = [];
  for (const entry of entries) {
    const stream = streams.get(entry.location);
    const [song, rival] = stream ? [stream] : candidatesFor(entry, index);
    if (song && !rival) trackIds.push(song.id);
    else {
      const { line, location } = entry;
      skipped.push({ line, location, reason: song ? 'ambiguous' : 'notFound' });
    }
  }
  return { trackIds, skipped };
}
