import type { Reader } from '../../db/database';
import { IN_JSON } from '../../library/store/jsonRows';
import { folderOf } from '../../library/paths';
import type { Track, TrackId } from '../../library/track';
import { readChangedSettings } from '../../settings';
import { NEWEST_FIRST } from '../history';
import { PLAYLIST_COLUMNS, storedTrackIds, type PlaylistRow } from '../playlistRows';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  portableSettings,
  type BackupFile,
  type BackupSong,
} from './backupFile';

type SongRow = Track & { size: number | null };

function toBackupSong({ path, size, uri, artwork, link, ...row }: SongRow): BackupSong {
  const { title, artist, album, durationMs } = row;
  const tags = { title, artist, album, durationMs: durationMs && Math.round(durationMs) };
  return path === null
    ? { source: 'stream', uri, artwork, link, ...tags }
    : { source: 'local', path, size, ...tags };
}

async function readSongs(reader: Reader, ids: TrackId[], songsPerRead: number) {
  const rows: SongRow[] = [];
  for (let start = 0; start < ids.length; start += songsPerRead) {
    const part = await reader.all<SongRow>(
      `SELECT id, uri, path, size, title, artist, album, duration_ms AS durationMs, artwork, link
       FROM tracks WHERE id ${IN_JSON} AND (source = 'local' OR visible)`,
      [JSON.stringify(ids.slice(start, start + songsPerRead))],
    );
    rows.push(...part);
  }
  return rows;
}

async function readPlaylists(reader: Reader) {
  const playlists: BackupFile['playlists'] = [];
  const rows = await reader.all<PlaylistRow>(`SELECT ${PLAYLIST_COLUMNS} FROM playlists`);
  for (const { id, ...playlist } of rows) {
    playlists.push({ ...playlist, songs: await storedTrackIds(reader, id) });
  }
  return playlists;
}

/** Without the folders that are excluded only because they lie inside another. */
async function readExcludedFolders(reader: Reader): Promise<string[]> {
  const rows = await reader.all<{ path: string }>('SELECT path FROM folders WHERE excluded');
  const paths = new Set(rows.map(({ path }) => path));
  return [...paths].filter((path) => folderOf(path) === '' || !paths.has(folderOf(path)));
}

/** Everything the listener has made, with each song described so that another device can find it. */
export async function collectBackup(
  reader: Reader,
  now: number,
  songsPerRead = 2000,
): Promise<BackupFile> {
  // Until they are renumbered below, these refer to songs by track id.
  const playlists = await readPlaylists(reader);
  const favorites = await reader.all<BackupFile['favorites'][number]>(
    'SELECT track_id AS song, created_at AS createdAt FROM favorites',
  );
  const history = await reader.all<BackupFile['history'][number]>(
    `SELECT track_id AS song, played_at AS playedAt, position_ms AS positionMs,
       context_type AS contextType, coalesce(p.name, context_label) AS contextLabel
     FROM history LEFT JOIN playlists p ON context_type = 'playlist' AND p.id = context_ref
     ORDER BY ${NEWEST_FIRST}`,
  );
  const playCounts = await reader.all<BackupFile['playCounts'][number]>(
    'SELECT track_id AS song, plays FROM play_counts',
  );

  const ids = new Set([
    ...playlists.flatMap(({ songs }) => songs),
    ...[...favorites, ...history, ...playCounts].map(({ song }) => song),
  ]);
  const songs = await readSongs(reader, [...ids], songsPerRead);
  const indexOf = new Map(songs.map(({ id }, index) => [id, index]));
  const renumber = <Item extends { song: number }>(items: Item[]) =>
    items.flatMap((item) => {
      const song = indexOf.get(item.song);
      return song === undefined ? [] : { ...item, song };
    });

  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    settings: portableSettings.parse(await readChangedSettings(reader)),
    excludedFolders: await readExcludedFolders(reader),
    playlists: playlists.map((playlist) => ({
      ...playlist,
      songs: playlist.songs.flatMap((id) => indexOf.get(id) ?? []),
    })),
    favorites: renumber(favorites),
    history: renumber(history),
    playCounts: renumber(playCounts),
    songs: songs.map(toBackupSong),
  };
}
