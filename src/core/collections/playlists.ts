import type { Transaction } from '../db/database';
import { sqlList, type PagedList } from '../library/pagedList';
import { sortKey } from '../library/sortKey';
import type { Track, TrackId } from '../library/track';
import { TRACK_COLUMNS, toTrack, type TrackRow } from '../library/trackRows';
import type { CollectionDeps } from './deps';
import { acceptName, freeName, nameKey } from './playlistName';
import {
  appendEntries,
  insertPlaylist,
  requirePlaylist,
  requireRoom,
  shiftEntries,
  type PlaylistRow,
} from './playlistRows';

export interface Playlist {
  id: number;
  name: string;
  /** Without the songs that are missing or excluded. */
  trackCount: number;
  /** With them. */
  entryCount: number;
  /** That of its first song with a cover. */
  artwork: string | null;
  updatedAt: number;
}

export interface PlaylistEntry {
  /** Its own, because a playlist may repeat a track. */
  entryId: number;
  track: Track;
}

interface StoredEntry {
  trackId: TrackId;
  position: number;
  title: string;
}

const shownEntriesOf = (playlistId: string) =>
  `playlist_entries e CROSS JOIN tracks t ON t.id = e.track_id
   WHERE e.playlist_id = ${playlistId} AND t.visible`;

const ALPHABETICAL = {
  table: 'playlists p',
  where: 'true',
  orderBy: 'sort_key, id',
  sortKey: 'sort_key',
};

const COLUMNS = `id, name, updated_at AS updatedAt,
    (SELECT count(*) FROM ${shownEntriesOf('p.id')}) AS trackCount,
    (SELECT count(*) FROM playlist_entries WHERE playlist_id = p.id) AS entryCount,
    (SELECT t.artwork FROM ${shownEntriesOf('p.id')} AND t.artwork IS NOT NULL
     ORDER BY e.position LIMIT 1) AS artwork`;

const findEntry = (tx: Transaction, id: number, entryId: number) =>
  tx.first<StoredEntry>(
    `SELECT e.track_id AS trackId, e.position, t.title
     FROM playlist_entries e JOIN tracks t ON t.id = e.track_id
     WHERE e.playlist_id = ? AND e.id = ?`,
    [id, entryId],
  );

export class Playlists {
  constructor(private readonly deps: CollectionDeps) {}

  /** In alphabetical order. */
  all(): Promise<Playlist[]> {
    return this.deps.db.all<Playlist>(`SELECT ${COLUMNS} FROM playlists p ORDER BY sort_key, id`);
  }

  list(): PagedList<Playlist> {
    return sqlList(this.deps.db, ALPHABETICAL, COLUMNS, (playlist: Playlist) => playlist);
  }

  get(id: number): Promise<Playlist | null> {
    return this.deps.db.first<Playlist>(`SELECT ${COLUMNS} FROM playlists p WHERE id = ?`, [id]);
  }

  async entries(id: number): Promise<PlaylistEntry[]> {
    const rows = await this.deps.db.all<TrackRow & { entryId: number }>(
      `SELECT e.id AS entryId, ${TRACK_COLUMNS} FROM ${shownEntriesOf('?')} ORDER BY e.position`,
      [id],
    );
    return rows.map(({ entryId, ...row }) => ({ entryId, track: toTrack(row) }));
  }

  /** In the order of `entries`. */
  async trackIds(id: number): Promise<TrackId[]> {
    const row = await this.deps.db.first<{ ids: string }>(
      `SELECT json_group_array(t.id ORDER BY e.position) AS ids FROM ${shownEntriesOf('?')}`,
      [id],
    );
    return JSON.parse(row?.ids ?? '[]');
  }

  /** Rejects with a `PlaylistNameError` that says what is wrong with the name. */
  async create(
    text: string,
    trackIds: readonly TrackId[] = [],
  ): Promise<{ id: number; name: string }> {
    const { db, clock, notices } = this.deps;
    const created = await db.write(['playlists'], async (tx) => {
      const name = await acceptName(tx, text);
      const id = await insertPlaylist(tx, { name, createdAt: clock.now(), updatedAt: clock.now() });
      await appendEntries(tx, id, trackIds);
      return { id, name };
    });
    const count = trackIds.length;
    if (count > 0) notices.post({ kind: 'addedToPlaylist', playlist: created.name, count });
    return created;
  }

  rename(id: number, text: string): Promise<void> {
    return this.edit(id, async (tx) => {
      const name = await acceptName(tx, text, id);
      const sql = 'UPDATE playlists SET name = ?, name_key = ?, sort_key = ? WHERE id = ?';
      await tx.run(sql, [name, nameKey(name), sortKey(name), id]);
    });
  }

  async delete(id: number): Promise<void> {
    const { db, notices } = this.deps;
    const { playlist, entries } = await db.write(['playlists'], async (tx) => {
      const playlist = await requirePlaylist(tx, id);
      const stored = await tx.first<{ entries: string }>(
        `SELECT json_group_array(json_array(id, track_id, position)) AS entries
         FROM playlist_entries WHERE playlist_id = ?`,
        [id],
      );
      await tx.run('DELETE FROM playlists WHERE id = ?', [id]);
      return { playlist, entries: stored?.entries ?? '[]' };
    });

    notices.post({ kind: 'playlistDeleted', playlist: playlist.name }, () =>
      db.write(['playlists'], async (tx) => {
        await insertPlaylist(tx, { ...playlist, name: await freeName(tx, playlist.name) });
        await tx.run(
          `INSERT INTO playlist_entries (playlist_id, id, track_id, position)
           SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
          [id, entries],
        );
      }),
    );
  }

  async add(id: number, trackIds: readonly TrackId[]): Promise<void> {
    if (trackIds.length === 0) return;
    const { name, added } = await this.edit(id, async (tx, { name }) => ({
      name,
      added: await appendEntries(tx, id, trackIds),
    }));

    this.deps.notices.post(
      { kind: 'addedToPlaylist', playlist: name, count: trackIds.length },
      () =>
        this.edit(id, async (tx) => {
          await tx.run('DELETE FROM playlist_entries WHERE id BETWEEN ? AND ?', added);
        }),
    );
  }

  /** `toIndex` counts the entries that are shown. Hidden ones keep their order among the rest. */
  move(id: number, entryId: number, toIndex: number): Promise<void> {
    return this.edit(id, async (tx) => {
      const entry = await findEntry(tx, id, entryId);
      const target = await tx.first<{ position: number }>(
        `SELECT max(position) AS position
         FROM (SELECT e.position FROM ${shownEntriesOf('?')} ORDER BY e.position LIMIT ?)`,
        [id, Math.max(toIndex, 0) + 1],
      );
      if (!entry || target?.position == null) return;

      const between =
        target.position < entry.position
          ? ({ from: target.position, to: entry.position - 1, by: 1 } as const)
          : ({ from: entry.position + 1, to: target.position, by: -1 } as const);
      await shiftEntries(tx, id, between);
      const sql = 'UPDATE playlist_entries SET position = ? WHERE id = ?';
      await tx.run(sql, [target.position, entryId]);
    });
  }

  async remove(id: number, entryId: number): Promise<void> {
    const entry = await this.edit(id, async (tx) => {
      const found = await findEntry(tx, id, entryId);
      if (found) await tx.run('DELETE FROM playlist_entries WHERE id = ?', [entryId]);
      return found;
    });
    if (!entry) return;

    this.deps.notices.post({ kind: 'removedFromPlaylist', title: entry.title }, () =>
      this.edit(id, async (tx) => {
        await requireRoom(tx, id, 1);
        await shiftEntries(tx, id, { from: entry.position, by: 1 });
        await tx.run(
          'INSERT INTO playlist_entries (id, playlist_id, track_id, position) VALUES (?, ?, ?, ?)',
          [entryId, id, entry.trackId, entry.position],
        );
      }),
    );
  }

  private edit<Result>(
    id: number,
    change: (tx: Transaction, playlist: PlaylistRow) => Promise<Result>,
  ): Promise<Result> {
    const { db, clock } = this.deps;
    return db.write(['playlists'], async (tx) => {
      const playlist = await requirePlaylist(tx, id);
      await tx.run('UPDATE playlists SET updated_at = ? WHERE id = ?', [clock.now(), id]);
      return change(tx, playlist);
    });
  }
}
