import type { Database, Transaction } from '../../db/database';
import type { ListedFile } from '../musicSource';
import type { Problem } from '../problems';
import type { SongIdentity } from '../relink';
import { albumGroupsOf, regroupAlbums } from '../store/albums';
import { IN_JSON, insertRows } from '../store/jsonRows';
import type { TrackId } from '../track';
import type { Reading } from './songReader';

const ROWS_PER_READ = 2000;

export interface KnownSong {
  id: TrackId;
  path: string;
  uri: string;
  stamp: string | null;
  present: boolean;
  /** The scan under way has met its file. */
  listed: boolean;
}

export interface StoredProblem {
  path: string;
  stamp: string | null;
  reason: NonNullable<Reading['problem']>;
}

export type StoredIdentity = SongIdentity & { id: TrackId };

/** Every local song, missing ones included, oldest first. */
export async function readKnownSongs(db: Database, take: (part: KnownSong[]) => Promise<void>) {
  for (let lastId = 0; ;) {
    const part = await db.first<{ rows: string }>(
      `SELECT json_group_array(json_array(id, coalesce(path, ''), uri, stamp, present)) AS rows
       FROM (SELECT * FROM tracks WHERE id > ? AND source = 'local' ORDER BY id LIMIT ?)`,
      [lastId, ROWS_PER_READ],
    );
    const rows: [TrackId, string, string, string | null, number][] = JSON.parse(part?.rows ?? '[]');
    // By index, because taking an array apart runs its iterator, which is slow without a JIT.
    await take(
      rows.map((row) => ({
        id: row[0],
        path: row[1],
        uri: row[2],
        stamp: row[3],
        present: row[4] === 1,
        listed: false,
      })),
    );
    if (rows.length < ROWS_PER_READ) return;
    lastId = rows.at(-1)?.[0] ?? lastId;
  }
}

export function readIdentities(db: Database, ids: TrackId[]): Promise<StoredIdentity[]> {
  return db.all(
    `SELECT id, path, size, title, artist, album, duration_ms AS durationMs
     FROM tracks WHERE id ${IN_JSON}`,
    [JSON.stringify(ids)],
  );
}

export function readStoredProblems(db: Database): Promise<StoredProblem[]> {
  return db.all('SELECT path, stamp, reason FROM file_problems');
}

/** What the listener is shown. A short file is no fault of anything. */
export function readProblems(db: Database): Promise<Problem[]> {
  return db.all("SELECT path, reason FROM file_problems WHERE reason != 'tooShort' ORDER BY path");
}

export async function replaceProblems(tx: Transaction, paths: string[], problems: StoredProblem[]) {
  await tx.run(`DELETE FROM file_problems WHERE path ${IN_JSON}`, [JSON.stringify(paths)]);
  const rows = problems.map(({ path, stamp, reason }) => ({ path, stamp, reason }));
  await insertRows(tx, 'file_problems', rows);
}

/** For files that are back unchanged, or that the system now knows by another uri. */
export async function markPresent(tx: Transaction, songs: { id: TrackId; file: ListedFile }[]) {
  await tx.run(
    `UPDATE tracks SET present = 1, uri = value ->> 1,
       visible = NOT (SELECT excluded FROM folders WHERE folders.id = folder_id)
     FROM json_each(?) WHERE tracks.id = value ->> 0`,
    [JSON.stringify(songs.map(({ id, file }) => [id, file.uri]))],
  );
  const ids = songs.map(({ id }) => id);
  await regroupAlbums(tx, await albumGroupsOf(tx, ids));
}

/** Returns how many of them the listener could see. */
export async function markMissing(tx: Transaction, ids: TrackId[]): Promise<number> {
  const hide = (condition: string) =>
    tx.run(`UPDATE tracks SET present = 0, visible = 0 WHERE id ${IN_JSON} AND ${condition}`, [
      JSON.stringify(ids),
    ]);
  const { changes } = await hide('visible');
  await hide('present');
  await regroupAlbums(tx, await albumGroupsOf(tx, ids));
  return changes;
}
