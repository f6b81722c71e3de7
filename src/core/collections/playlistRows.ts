// The writes that editing, importing and restoring share.
import type { Reader, Transaction } from '../db/database';
import { sortKey } from '../library/sortKey';
import type { TrackId } from '../library/track';
import { LIMITS } from './limits';
import { nameKey } from './playlistName';
import { Refusal } from './refusal';

export interface PlaylistRow {
  id: number;
  name: string;
  createdAt: number;
  updatedAt: number;
}

export const PLAYLIST_COLUMNS = 'id, name, created_at AS createdAt, updated_at AS updatedAt';

export async function requirePlaylist(reader: Reader, id: number): Promise<PlaylistRow> {
  const sql = `SELECT ${PLAYLIST_COLUMNS} FROM playlists WHERE id = ?`;
  const playlist = await reader.first<PlaylistRow>(sql, [id]);
  if (!playlist) throw new Refusal({ cause: 'playlistGone' });
  return playlist;
}

export async function playlistIdNamed(reader: Reader, name: string): Promise<number | null> {
  const sql = 'SELECT id FROM playlists WHERE name_key = ?';
  return (await reader.first<{ id: number }>(sql, [nameKey(name)]))?.id ?? null;
}

export async function insertPlaylist(
  tx: Transaction,
  { id, name, createdAt, updatedAt }: Omit<PlaylistRow, 'id'> & { id?: number },
): Promise<number> {
  const { lastInsertRowId } = await tx.run(
    `INSERT INTO playlists (id, name, name_key, sort_key, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id ?? null, name, nameKey(name), sortKey(name), createdAt, updatedAt],
  );
  return lastInsertRowId;
}

/** Every entry in order, those of hidden songs included. */
export async function storedTrackIds(reader: Reader, playlistId: number): Promise<TrackId[]> {
  const row = await reader.first<{ ids: string }>(
    `SELECT json_group_array(track_id ORDER BY position) AS ids
     FROM playlist_entries WHERE playlist_id = ?`,
    [playlistId],
  );
  return JSON.parse(row?.ids ?? '[]');
}

export async function requireRoom(reader: Reader, playlistId: number, more: number) {
  const sql = 'SELECT count(*) AS entries FROM playlist_entries WHERE playlist_id = ?';
  const row = await reader.first<{ entries: number }>(sql, [playlistId]);
  if ((row?.entries ?? 0) + more > LIMITS.playlistEntries) {
    throw new Refusal({ cause: 'playlistFull' });
  }
}

/** Returns the ids of the first and the last new entry; the others lie between them. */
export async function appendEntries(
  tx: Transaction,
  playlistId: number,
  trackIds: readonly TrackId[],
): Promise<[first: number, last: number]> {
  await requireRoom(tx, playlistId, trackIds.length);
  const { changes, lastInsertRowId } = await tx.run(
    `INSERT INTO playlist_entries (playlist_id, track_id, position)
     SELECT ?1, value, key + (
       SELECT coalesce(max(position) + 1, 0) FROM playlist_entries WHERE playlist_id = ?1
     ) FROM json_each(?2)`,
    [playlistId, JSON.stringify(trackIds)],
  );
  return [lastInsertRowId - changes + 1, lastInsertRowId];
}

export async function shiftEntries(
  tx: Transaction,
  playlistId: number,
  { from, to = Number.MAX_SAFE_INTEGER, by }: { from: number; to?: number; by: 1 | -1 },
) {
  await tx.run(
    `UPDATE playlist_entries SET position = position + ?
     WHERE playlist_id = ? AND position BETWEEN ? AND ?`,
    [by, playlistId, from, to],
  );
}
