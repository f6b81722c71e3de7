import type { Reader, SqlValue } from '../db/database';
import type { PlaybackContext } from '../playback/context';
import type { SortOrder } from '../settings';
import { sqlList, type ListQuery, type PagedList } from './pagedList';
import type { Track } from './track';
import { toTrack, TRACK_COLUMNS } from './trackRows';

type Order = Pick<ListQuery, 'orderBy' | 'sortKey' | 'first'>;

const ORDERS: Record<SortOrder, Order> = {
  title: { orderBy: 't.sort_key, t.id', sortKey: 't.sort_key' },
  artist: { orderBy: 't.artist_sort_key, t.sort_key, t.id', sortKey: 't.artist_sort_key' },
  year: { orderBy: 't.year DESC, t.sort_key, t.id' },
  added: { orderBy: 't.added_at DESC, t.id' },
  plays: {
    first: {
      where: 't.id IN (SELECT track_id FROM play_counts)',
      orderBy: '(SELECT plays FROM play_counts WHERE track_id = t.id) DESC, t.sort_key, t.id',
    },
    orderBy: 't.sort_key, t.id',
  },
};

const ON_ALBUM = 'coalesce(t.disc_number, 1), t.track_number NULLS LAST, t.file_sort_key, t.id';

const COLLECTIONS: Partial<Record<PlaybackContext['type'], Order & { where: string }>> = {
  album: { where: 't.album_id = ?', orderBy: ON_ALBUM },
  artist: {
    where: 't.id IN (SELECT track_id FROM track_artists WHERE artist_id = ?)',
    orderBy: `(SELECT sort_key FROM albums WHERE id = t.album_id) NULLS LAST, t.album_id,
      iif(t.album_id IS NULL, t.sort_key, ''), ${ON_ALBUM}`,
  },
  folder: { where: 't.folder_id = ?', orderBy: 't.file_sort_key, t.id' },
  genre: {
    where: 't.id IN (SELECT track_id FROM track_genres WHERE genre_id = ?)',
    ...ORDERS.title,
  },
};

/** Visible tracks of either source that meet a condition over `tracks t`. */
export function tracksWhere(where: string, params: SqlValue[], sort: SortOrder): ListQuery {
  return { table: 'tracks t', where: `t.visible AND ${where}`, params, ...ORDERS[sort] };
}

/** Without `sort` a collection has its own order: an album's is by disc, then track. */
export function tracksOfContext(
  { type, refId }: Pick<PlaybackContext, 'type' | 'refId'>,
  sort?: SortOrder,
): ListQuery {
  if (type === 'songs') {
    const totals = sort === 'artist' ? 'songsByArtist' : 'songs';
    return { ...tracksWhere("t.source = 'local'", [], sort ?? 'title'), totals };
  }
  const collection = COLLECTIONS[type];
  if (!collection) throw new Error(`The library has no list of the type ${type}.`);
  const query = tracksWhere(collection.where, [refId], sort ?? 'title');
  return sort ? query : { ...query, orderBy: collection.orderBy, sortKey: collection.sortKey };
}

export function trackList(db: Reader, query: ListQuery): PagedList<Track> {
  return sqlList(db, query, TRACK_COLUMNS, toTrack);
}
