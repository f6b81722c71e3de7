import type { Transaction } from '../../db/database';
import { fallbackTitle, type Song } from '../song';
import { folderOf } from '../paths';
import { remembering } from '../remembering';
import { sortKey } from '../sortKey';
import type { TrackId } from '../track';
import { albumGroupOf } from './albumOwners';
import { albumGroupsOf, regroupAlbums } from './albums';
import { folderIds, storeFolders } from './folders';
import { IN_JSON, insertRows } from './jsonRows';
import { storeNames } from './names';

/** With the id of the row that it takes over, when the library already knows it. */
export type SongToStore = Song & { id?: TrackId };

/** Stores songs with their artists, albums, genres and folders. Returns their ids, in order. */
export async function storeSongs(
  tx: Transaction,
  newSongs: readonly SongToStore[],
  now: number,
): Promise<TrackId[]> {
  if (newSongs.length === 0) return [];
  const last = await tx.first<{ id: number }>('SELECT coalesce(max(id), 0) AS id FROM tracks');
  let lastId = last?.id ?? 0;
  const songs = newSongs.map((song) => ({ ...song, id: song.id ?? ++lastId }));
  const formerGroups = await unlink(
    tx,
    newSongs.flatMap(({ id }) => id ?? []),
  );

  const folders = new Set(songs.map(({ path }) => folderOf(path)));
  const excluded = await storeFolders(tx, folders);
  const folderId = await folderIds(tx, folders);
  const artistId = await storeNames(
    tx,
    'artists',
    songs.flatMap(({ artists }) => artists),
  );
  const genreId = await storeNames(
    tx,
    'genres',
    songs.flatMap(({ genres }) => genres),
  );

  const artistSortKey = remembering(sortKey);
  const rows = songs.map((song) => ({
    id: song.id,
    added_at: now,
    source: 'local',
    present: true,
    visible: !excluded.has(folderOf(song.path)),
    folder_id: folderId(folderOf(song.path)),
    artist_id: artistId(song.artists[0] ?? song.artist),
    artist_sort_key: artistSortKey(song.artist),
    ...columnsOf(song),
  }));
  const replaced = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id' && column !== 'added_at')
    .map((column) => `${column} = excluded.${column}`);
  await insertRows(tx, 'tracks', rows, `(id) DO UPDATE SET ${replaced.join(', ')}`);
  await insertRows(
    tx,
    'track_artists',
    songs.flatMap(({ id, artists }) =>
      artists.map((name) => ({ artist_id: artistId(name), track_id: id, performs: true })),
    ),
  );
  await insertRows(
    tx,
    'track_genres',
    songs.flatMap(({ id, genres }) =>
      genres.map((name) => ({ genre_id: genreId(name), track_id: id })),
    ),
  );
  await regroupAlbums(
    tx,
    new Set([...formerGroups, ...rows.flatMap((row) => row.album_group ?? [])]),
  );

  const ids = songs.map(({ id }) => id);
  await lendCoversToArtists(tx, ids);
  return ids;
}

function columnsOf(song: Song) {
  return {
    uri: song.uri,
    path: song.path,
    size: song.size,
    stamp: song.stamp,
    title: song.title,
    artist: song.artist,
    album: song.album,
    album_artist: song.albumArtist,
    album_group: song.album === null ? null : albumGroupOf(song.album, song.path),
    genre: song.genres.join(', ') || null,
    year: song.year,
    disc_number: song.discNumber,
    track_number: song.trackNumber,
    duration_ms: song.durationMs,
    artwork: song.artwork,
    playable: song.playable,
    sort_key: sortKey(song.title),
    file_sort_key: sortKey(fallbackTitle(song.path)),
    track_gain_db: song.loudness.trackGainDb,
    track_peak: song.loudness.trackPeak,
    album_gain_db: song.loudness.albumGainDb,
    album_peak: song.loudness.albumPeak,
  };
}

/** Takes rows that are about to be rewritten out of their groups. Returns their album groups. */
async function unlink(tx: Transaction, ids: TrackId[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const params = [JSON.stringify(ids)];
  await tx.run(`DELETE FROM track_artists WHERE track_id ${IN_JSON}`, params);
  await tx.run(`DELETE FROM track_genres WHERE track_id ${IN_JSON}`, params);
  await tx.run(`UPDATE tracks SET album_id = NULL WHERE id ${IN_JSON}`, params);
  return albumGroupsOf(tx, ids);
}

/** An artist without an album of their own shows the cover of a song. */
function lendCoversToArtists(tx: Transaction, ids: TrackId[]) {
  return tx.run(
    `UPDATE artists SET artwork = t.artwork FROM tracks t JOIN track_artists link ON track_id = t.id
     WHERE t.id ${IN_JSON} AND t.artwork IS NOT NULL
       AND artists.id = link.artist_id AND artists.artwork IS NULL`,
    [JSON.stringify(ids)],
  );
}
