import type { Database } from '../db/database';
import type { PlaybackContext } from '../playback/context';
import type { SortOrder } from '../settings';
import {
  ALBUM_COLUMNS,
  albumsQuery,
  ARTIST_COLUMNS,
  artistsQuery,
  FOLDER_COLUMNS,
  FOLDERS_QUERY,
  GENRE_COLUMNS,
  toFolder,
  type Album,
  type Artist,
  type Folder,
  type FolderRow,
  type Genre,
} from './groups';
import type { Lyrics } from './lyrics';
import type { MusicSource } from './musicSource';
import { listIds, sqlList, type ListQuery, type PagedList } from './pagedList';
import { folderOf } from './paths';
import { readLyrics } from './readLyrics';
import { NO_LOUDNESS } from './song';
import { setExcluded } from './store/folders';
import { IN_JSON } from './store/jsonRows';
import type { Loudness, Track, TrackId } from './track';
import { trackList, tracksOfContext } from './trackLists';
import { toTrack, TRACK_COLUMNS, type TrackRow } from './trackRows';

type Collection = Pick<PlaybackContext, 'type' | 'refId'>;

/** The player and the tags always differ a little, which is not worth a write. */
const DURATION_TOLERANCE_MS = 2000;

const onlyPlayable = (query: ListQuery) => ({ ...query, where: `${query.where} AND t.playable` });

/** Reads the library. Missing and excluded songs are in none of its answers. */
export class Library {
  private readonly db: Database;
  private readonly source?: MusicSource;

  /** Without a source there are no files to read lyrics from. */
  constructor(deps: { db: Database; source?: MusicSource }) {
    this.db = deps.db;
    this.source = deps.source;
  }

  async track(id: TrackId): Promise<Track | null> {
    return (await this.tracks([id])).get(id) ?? null;
  }

  async tracks(ids: readonly TrackId[]): Promise<Map<TrackId, Track>> {
    const rows = await this.db.all<TrackRow>(
      `SELECT ${TRACK_COLUMNS} FROM tracks t WHERE t.id ${IN_JSON} AND t.visible`,
      [JSON.stringify(ids)],
    );
    return new Map(rows.map((row) => [row.id, toTrack(row)]));
  }

  async hasSongs(): Promise<boolean> {
    return (await this.songs().count()) > 0;
  }

  songs(sort?: SortOrder): PagedList<Track> {
    return this.tracksOf({ type: 'songs', refId: null }, sort);
  }

  albums(sort: SortOrder = 'title'): PagedList<Album> {
    return sqlList(this.db, albumsQuery(sort), ALBUM_COLUMNS, (album: Album) => album);
  }

  artists(sort: SortOrder = 'title'): PagedList<Artist> {
    return sqlList(this.db, artistsQuery(sort), ARTIST_COLUMNS, (artist: Artist) => artist);
  }

  folders(): PagedList<Folder> {
    return sqlList(this.db, FOLDERS_QUERY, FOLDER_COLUMNS, toFolder);
  }

  album(id: number): Promise<Album | null> {
    return this.listedRow('albums', ALBUM_COLUMNS, id);
  }

  artist(id: number): Promise<Artist | null> {
    return this.listedRow('artists', ARTIST_COLUMNS, id);
  }

  genre(id: number): Promise<Genre | null> {
    return this.listedRow('genres', GENRE_COLUMNS, id);
  }

  async folder(id: number): Promise<Folder | null> {
    const row = await this.listedRow<FolderRow>('folders', FOLDER_COLUMNS, id);
    return row && toFolder(row);
  }

  /** Their own albums, then those that they appear on. */
  albumsOf(artistId: number): Promise<Album[]> {
    return this.db.all(
      `SELECT ${ALBUM_COLUMNS} FROM albums WHERE id IN (
         SELECT album_id FROM track_artists link JOIN tracks t ON t.id = track_id
         WHERE link.artist_id = ?1 AND t.visible
       ) ORDER BY artist_id != ?1, sort_key, id`,
      [artistId],
    );
  }

  genres(): Promise<Genre[]> {
    return this.db.all(
      `SELECT ${GENRE_COLUMNS} FROM genres WHERE track_count > 0 ORDER BY sort_key`,
    );
  }

  genresOf(albumId: number): Promise<Genre[]> {
    return this.db.all(
      `SELECT ${GENRE_COLUMNS} FROM genres WHERE id IN (
         SELECT genre_id FROM track_genres JOIN tracks t ON t.id = track_id
         WHERE t.album_id = ? AND t.visible
       ) ORDER BY sort_key`,
      [albumId],
    );
  }

  tracksOf(collection: Collection, sort?: SortOrder): PagedList<Track> {
    return trackList(this.db, tracksOfContext(collection, sort));
  }

  trackIdsOf(
    collection: Collection,
    sort?: SortOrder,
    { playableOnly = false } = {},
  ): Promise<TrackId[]> {
    const query = tracksOfContext(collection, sort);
    return listIds(this.db, playableOnly ? onlyPlayable(query) : query);
  }

  /** A playable song, found without reading the whole of Songs. */
  async randomTrackId(collection: Collection): Promise<TrackId | null> {
    const pick = (count: number) => Math.floor(Math.random() * count);
    const list = this.tracksOf(collection);
    const [track] = await list.page(pick(await list.count()), 1);
    if (track?.playable) return track.id;
    const ids = await this.trackIdsOf(collection, undefined, { playableOnly: true });
    return ids[pick(ids.length)] ?? null;
  }

  /** The playable songs after this one on its album, then the rest of the album and the artist. */
  async relatedTo(id: TrackId): Promise<TrackId[]> {
    const track = await this.track(id);
    if (!track) return [];
    const idsOf = (type: Collection['type'], refId: number | null) =>
      this.trackIdsOf({ type, refId }, undefined, { playableOnly: true });
    const album = await idsOf('album', track.albumId);
    const artist = await idsOf('artist', track.artistId);
    const related = new Set([...album.slice(album.indexOf(id) + 1), ...album, ...artist]);
    related.delete(id);
    return [...related];
  }

  async loudnessOf(id: TrackId): Promise<Loudness> {
    const loudness = await this.db.first<Loudness>(
      `SELECT track_gain_db AS trackGainDb, track_peak AS trackPeak,
         album_gain_db AS albumGainDb, album_peak AS albumPeak
       FROM tracks WHERE id = ?`,
      [id],
    );
    return loudness ?? NO_LOUDNESS;
  }

  async lyricsOf(id: TrackId): Promise<Lyrics | null> {
    const track = await this.track(id);
    return track && this.source ? readLyrics(this.source, track) : null;
  }

  /** Tags can be wrong about a song's length, or silent on it. The player is right. */
  async correctDuration(id: TrackId, durationMs: number): Promise<void> {
    const track = await this.track(id);
    if (!track || !Number.isFinite(durationMs) || durationMs <= 0) return;
    if (Math.abs((track.durationMs ?? -Infinity) - durationMs) <= DURATION_TOLERANCE_MS) return;
    await this.db.write(['library'], (tx) =>
      tx.run('UPDATE tracks SET duration_ms = ? WHERE id = ?', [Math.round(durationMs), id]),
    );
  }

  /** By path: the folders that are excluded, hold songs, or have such folders inside. */
  async allFolders(): Promise<Folder[]> {
    const rows = await this.db.all<FolderRow>(
      `SELECT ${FOLDER_COLUMNS} FROM folders f WHERE excluded OR track_count > 0 OR EXISTS (
         SELECT 1 FROM folders WHERE path > f.path || '/' AND path < f.path || '0' AND track_count > 0
       ) ORDER BY replace(path, '/', char(1)) COLLATE NOCASE`,
    );
    // Folders such as /storage only lead to the music, and say nothing about it.
    const lastPath = rows.at(-1)?.path ?? '';
    const leadsToAll = (row: FolderRow) =>
      !row.excluded &&
      row.trackCount === 0 &&
      row.path.startsWith('/') &&
      lastPath.startsWith(`${row.path}/`);
    return rows.slice(rows.findIndex((row) => !leadsToAll(row))).map(toFolder);
  }

  /** Without those that are excluded only as part of another. */
  async excludedFolderCount(): Promise<number> {
    const rows = await this.db.all<{ path: string }>('SELECT path FROM folders WHERE excluded');
    const paths = new Set(rows.map(({ path }) => path));
    return rows.filter(({ path }) => !path.includes('/') || !paths.has(folderOf(path))).length;
  }

  /** Covers its subfolders too. Files in an excluded folder are not read, so rescan on including. */
  setFolderExcluded(id: number, excluded: boolean): Promise<void> {
    return this.db.write(['library'], async (tx) => {
      const folder = await tx.first<{ path: string }>('SELECT path FROM folders WHERE id = ?', [
        id,
      ]);
      if (folder) await setExcluded(tx, folder.path, excluded);
    });
  }

  private listedRow<Row>(table: string, columns: string, id: number): Promise<Row | null> {
    return this.db.first(`SELECT ${columns} FROM ${table} WHERE id = ? AND track_count > 0`, [id]);
  }
}
