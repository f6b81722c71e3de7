import type { Transaction } from '../../db/database';
import { relink, type SongIdentity } from '../../library/relink';
import { insertRows } from '../../library/store/jsonRows';
import type { TrackId } from '../../library/track';
import { storeStreamingTrack } from '../../spotify/streamingTracks';
import { knownSongs, type KnownSong } from '../knownSongs';
import type { BackupSong, LocalBackupSong } from './backupFile';

export interface PlacedSong {
  id: TrackId;
  /** False while its file is not on this device. */
  found: boolean;
}

const exactKey = ({ path, size, title, artist, album }: SongIdentity) =>
  `${path}\0${size}\0${title}\0${artist}\0${album}`;

/** Songs that are described exactly come first, which makes a second restore find the same rows. */
function matchKnown(wanted: Map<string, LocalBackupSong>, known: KnownSong[]) {
  const matches = new Map<string, KnownSong>();
  const others: KnownSong[] = [];
  for (const song of known) {
    const key = exactKey(song);
    if (!wanted.has(key)) others.push(song);
    else if (!matches.get(key)?.present) matches.set(key, song);
  }
  for (const present of [1, 0]) {
    const seekers = [...wanted].flatMap(([key, song]) => (matches.has(key) ? [] : song));
    const candidates = others.filter((song) => song.present === present);
    for (const [song, match] of relink(seekers, candidates)) matches.set(exactKey(song), match);
  }
  return matches;
}

/** Hidden rows, like those of missing songs: a later scan gives each its file. */
async function reserveRows(tx: Transaction, songs: LocalBackupSong[], now: number) {
  const last = await tx.first<{ id: number }>('SELECT coalesce(max(id), 0) AS id FROM tracks');
  const reserved = songs.map((song, index) => ({ ...song, id: (last?.id ?? 0) + 1 + index }));
  await insertRows(
    tx,
    'tracks',
    reserved.map(({ durationMs, ...song }) => ({
      ...song,
      duration_ms: durationMs,
      uri: '',
      visible: false,
      added_at: now,
    })),
  );
  return reserved;
}

/** Gives every song of a backup a track on this device, in the same order. */
export async function placeSongs(
  tx: Transaction,
  songs: readonly BackupSong[],
  now: number,
): Promise<PlacedSong[]> {
  const known = await knownSongs(tx);
  const keyOf = (song: BackupSong) => (song.source === 'local' ? exactKey(song) : song.uri);
  const local = songs.filter((song) => song.source === 'local');
  const wanted = new Map(local.map((song) => [exactKey(song), song]));

  const placed = new Map<string, PlacedSong>();
  const files = known.filter(({ path }) => path !== null);
  for (const [key, { id, present }] of matchKnown(wanted, files)) {
    placed.set(key, { id, found: present === 1 });
  }
  const absent = [...wanted].flatMap(([key, song]) => (placed.has(key) ? [] : song));
  for (const song of await reserveRows(tx, absent, now)) {
    placed.set(exactKey(song), { id: song.id, found: false });
  }

  for (const { path, uri, id } of known) if (path === null) placed.set(uri, { id, found: true });
  for (const song of songs) {
    if (song.source === 'local' || placed.has(song.uri)) continue;
    placed.set(song.uri, { id: (await storeStreamingTrack(tx, song, now)).id, found: true });
  }
  return songs.flatMap((song) => placed.get(keyOf(song)) ?? []);
}
