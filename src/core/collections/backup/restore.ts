import type { Database, Transaction } from '../../db/database';
import { setExcluded } from '../../library/store/folders';
import { insertRows } from '../../library/store/jsonRows';
import type { TrackId } from '../../library/track';
import { fold } from '../../search/fold';
import { readChangedSettings, writeSettings } from '../../settings';
import { trimHistory } from '../history';
import { LIMITS } from '../limits';
import { appendEntries, insertPlaylist, playlistIdNamed, storedTrackIds } from '../playlistRows';
import type { BackupFile } from './backupFile';
import { placeSongs } from './placeSongs';

/** What a restore added. */
export interface RestoreSummary {
  playlists: number;
  entries: number;
  favorites: number;
  /** Songs of playlists and favorites that stay hidden until a scan finds their files. */
  songsNotFound: number;
}

type TrackIdOf = (song: number) => TrackId;

/** What `wanted` has more often than `present`, so that a repeated song is neither lost nor doubled. */
function surplus(wanted: TrackId[], present: TrackId[]): TrackId[] {
  const spare = new Map<TrackId, number>();
  for (const id of present) spare.set(id, (spare.get(id) ?? 0) + 1);
  return wanted.filter((id) => {
    const copies = spare.get(id) ?? 0;
    spare.set(id, copies - 1);
    return copies <= 0;
  });
}

async function mergePlaylists(tx: Transaction, backup: BackupFile, trackIdOf: TrackIdOf) {
  const added = { playlists: 0, entries: 0 };
  for (const { songs, ...playlist } of backup.playlists) {
    const existingId = await playlistIdNamed(tx, playlist.name);
    const id = existingId ?? (await insertPlaylist(tx, playlist));
    const lacking = surplus(songs.map(trackIdOf), await storedTrackIds(tx, id));
    await appendEntries(tx, id, lacking);
    if (existingId === null) added.playlists++;
    added.entries += lacking.length;
  }
  return added;
}

async function mergeFavorites(tx: Transaction, { favorites }: BackupFile, trackIdOf: TrackIdOf) {
  const { changes } = await tx.run(
    'INSERT OR IGNORE INTO favorites SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(favorites.map(({ song, createdAt }) => [trackIdOf(song), createdAt]))],
  );
  return changes;
}

/** Ids differ between devices, so the collection is found again through the song or by name. */
async function collectionIdOf(
  tx: Transaction,
  { contextType, contextLabel }: BackupFile['history'][number],
  trackId: TrackId,
): Promise<number | null> {
  const lookUp = async (sql: string, value: string | number) =>
    (await tx.first<{ id: number | null }>(sql, [value]))?.id ?? null;
  switch (contextType) {
    case 'playlist':
      return playlistIdNamed(tx, contextLabel);
    case 'album':
    case 'folder':
      return lookUp(`SELECT ${contextType}_id AS id FROM tracks WHERE id = ?`, trackId);
    case 'artist':
    case 'genre':
      return lookUp(`SELECT id FROM ${contextType}s WHERE key = ?`, fold(contextLabel));
    default:
      return null;
  }
}

async function mergeHistory(tx: Transaction, backup: BackupFile, trackIdOf: TrackIdOf) {
  const newest = [...backup.history].sort((a, b) => b.playedAt - a.playedAt);
  const rows = [];
  for (const entry of newest.slice(0, LIMITS.historyKept)) {
    rows.push({
      track_id: trackIdOf(entry.song),
      context_type: entry.contextType,
      context_ref: await collectionIdOf(tx, entry, trackIdOf(entry.song)),
      context_label: entry.contextLabel,
      position_ms: entry.positionMs,
      played_at: entry.playedAt,
    });
  }
  const columns = ['context_type', 'context_ref', 'context_label', 'position_ms', 'played_at'];
  const replaced = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  await insertRows(
    tx,
    'history',
    rows,
    `DO UPDATE SET ${replaced} WHERE excluded.played_at > played_at`,
  );
  await trimHistory(tx);

  // Adding the counts up would double them at a second restore.
  await insertRows(
    tx,
    'play_counts',
    backup.playCounts.map(({ song, plays }) => ({ track_id: trackIdOf(song), plays })),
    'DO UPDATE SET plays = max(plays, excluded.plays)',
  );
}

async function mergeSettings(tx: Transaction, { settings, excludedFolders }: BackupFile) {
  const here = await readChangedSettings(tx);
  const { sortOrders } = settings;
  await writeSettings(tx, {
    ...settings,
    ...(sortOrders && { sortOrders: { ...here.sortOrders, ...sortOrders } }),
  });
  for (const path of excludedFolders) {
    const excluded = await tx.first('SELECT 1 FROM folders WHERE path = ? AND excluded', [path]);
    if (!excluded) await setExcluded(tx, path, true);
  }
}

/** Merges a backup with what is there, in one transaction. Doing it again changes nothing. */
export function restoreBackup(db: Database, backup: BackupFile, now: number) {
  return db.write(
    ['library', 'playlists', 'favorites', 'history'],
    async (tx): Promise<RestoreSummary> => {
      const placed = await placeSongs(tx, backup.songs, now);
      const trackIdOf: TrackIdOf = (song) => {
        const id = placed[song]?.id;
        if (id === undefined) throw new Error(`The backup has no song ${song}.`);
        return id;
      };
      const added = await mergePlaylists(tx, backup, trackIdOf);
      const favorites = await mergeFavorites(tx, backup, trackIdOf);
      await mergeHistory(tx, backup, trackIdOf);
      await mergeSettings(tx, backup);

      const chosen = new Set([
        ...backup.playlists.flatMap(({ songs }) => songs),
        ...backup.favorites.map(({ song }) => song),
      ]);
      const songsNotFound = [...chosen].filter((song) => !placed[song]?.found).length;
      return { ...added, favorites, songsNotFound };
    },
  );
}
