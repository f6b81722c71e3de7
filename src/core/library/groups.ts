import type { SortOrder } from '../settings';
import type { ListQuery } from './pagedList';

export interface Album {
  id: number;
  title: string;
  artist: string;
  artistId: number;
  year: number | null;
  artwork: string | null;
  trackCount: number;
}

export interface Artist {
  id: number;
  name: string;
  artwork: string | null;
  /** Their own albums, without those that they only appear on. */
  albumCount: number;
  trackCount: number;
}

export interface Genre {
  id: number;
  name: string;
  trackCount: number;
}

export interface Folder {
  id: number;
  path: string;
  name: string;
  trackCount: number;
  excluded: boolean;
}

export const ALBUM_COLUMNS =
  'id, title, artist, artist_id AS artistId, year, artwork, track_count AS trackCount';

export const ARTIST_COLUMNS = `id, name, artwork, track_count AS trackCount,
  (SELECT count(*) FROM albums WHERE artist_id = artists.id AND track_count > 0) AS albumCount`;

export const GENRE_COLUMNS = 'id, name, track_count AS trackCount';

export const FOLDER_COLUMNS = 'id, path, name, track_count AS trackCount, excluded';

export type FolderRow = Omit<Folder, 'excluded'> & { excluded: number };

export const toFolder = (row: FolderRow): Folder => ({ ...row, excluded: row.excluded === 1 });

const BY_NAME = { orderBy: 'sort_key, id', sortKey: 'sort_key' };
const NEWEST_FIRST = { orderBy: 'id DESC' };

const listed = (table: string) => ({ table, where: 'track_count > 0', totals: table });

const mostPlayed = (playsOfRow: string) => ({
  orderBy: `(SELECT sum(play_counts.plays) FROM play_counts ${playsOfRow}) DESC, sort_key, id`,
});

export function albumsQuery(sort: SortOrder): ListQuery {
  const orders = {
    title: BY_NAME,
    artist: {
      orderBy: 'artist_sort_key, sort_key, id',
      sortKey: 'artist_sort_key',
      totals: 'albumsByArtist',
    },
    year: { orderBy: 'year DESC, sort_key, id' },
    added: NEWEST_FIRST,
    plays: mostPlayed('JOIN tracks t ON t.id = track_id WHERE t.album_id = albums.id'),
  };
  return { ...listed('albums'), ...orders[sort] };
}

/** An artist has no year, so that order is alphabetical too. */
export function artistsQuery(sort: SortOrder): ListQuery {
  const orders = {
    title: BY_NAME,
    artist: BY_NAME,
    year: BY_NAME,
    added: NEWEST_FIRST,
    plays: mostPlayed('JOIN track_artists USING (track_id) WHERE artist_id = artists.id'),
  };
  return { ...listed('artists'), ...orders[sort] };
}

export const FOLDERS_QUERY: ListQuery = { ...listed('folders'), ...BY_NAME };
