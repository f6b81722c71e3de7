import { listIds, type PagedList } from '../library/pagedList';
import type { Track, TrackId } from '../library/track';
import { trackList, tracksWhere } from '../library/trackLists';
import type { SortOrder } from '../settings';
import type { CollectionDeps } from './deps';

const favoritesIn = (sort: SortOrder) =>
  tracksWhere('t.id IN (SELECT track_id FROM favorites)', [], sort);

export class Favorites {
  constructor(private readonly deps: CollectionDeps) {}

  async has(trackId: TrackId): Promise<boolean> {
    const sql = 'SELECT 1 FROM favorites WHERE track_id = ?';
    return (await this.deps.db.first(sql, [trackId])) !== null;
  }

  set(trackId: TrackId, on: boolean): Promise<void> {
    return on ? this.add(trackId, this.deps.clock.now()) : this.remove(trackId);
  }

  list(sort: SortOrder = 'title'): PagedList<Track> {
    return trackList(this.deps.db, favoritesIn(sort));
  }

  trackIds(sort: SortOrder = 'title'): Promise<TrackId[]> {
    return listIds(this.deps.db, favoritesIn(sort));
  }

  private async add(trackId: TrackId, createdAt: number): Promise<void> {
    await this.deps.db.write(['favorites'], (tx) =>
      tx.run('INSERT OR IGNORE INTO favorites VALUES (?, ?)', [trackId, createdAt]),
    );
  }

  private async remove(trackId: TrackId): Promise<void> {
    const removed = await this.deps.db.write(['favorites'], (tx) =>
      tx.first<{ createdAt: number; title: string }>(
        `DELETE FROM favorites WHERE track_id = ?1
         RETURNING created_at AS createdAt, (SELECT title FROM tracks WHERE id = ?1) AS title`,
        [trackId],
      ),
    );
    if (!removed) return;
    this.deps.notices.post({ kind: 'removedFromFavorites', title: removed.title }, () =>
      this.add(trackId, removed.createdAt),
    );
  }
}
