import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { NAMES, TARGET_KINDS, type Name } from '../names';
import { runPaced } from './pacer';
import {
  buildSegment,
  openSegment,
  type Segment,
  type SegmentPlace,
  type StoredSegment,
} from './segment';
import { SEGMENT_SIZE } from './slots';

/** Every segment that should exist, with the id of its stored copy if there is one. */
const PLACES = `
  WITH RECURSIVE places (kind, number) AS (
    ${TARGET_KINDS.map((kind) => `SELECT '${kind}', max(id) / ${SEGMENT_SIZE} FROM ${kind}s`).join(' UNION ALL ')}
    UNION ALL SELECT kind, number - 1 FROM places WHERE number > 0
  )
  SELECT p.kind, p.number, s.id FROM places p
  LEFT JOIN search_segments s ON s.kind = p.kind AND s.number = p.number AND s.lists IS NOT NULL
  WHERE p.number IS NOT NULL ORDER BY p.number`;

/** Rows cross from the database in one task, so their number bounds its length. */
const ROWS_PER_READ = 1024;

/**
 * The segments in memory, kept in step with their stored copies. The schema's triggers drop a
 * stored segment when one of its names changes, so no crash can leave a stale one behind.
 */
export class StoredIndex {
  private opened = new Map<number, Segment>();
  private latest: Promise<Segment[]> = Promise.resolve([]);
  private isStale = true;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    db.onChange((topics) => {
      this.isStale ||= topics.includes('library') || topics.includes('playlists');
    });
  }

  /** Covers every change stored before the call. Without one it does not touch the database. */
  segments(): Promise<Segment[]> {
    if (this.isStale) {
      this.isStale = false;
      const update = () => this.update();
      this.latest = this.latest.then(update, update);
      this.latest.catch(() => (this.isStale = true));
    }
    return this.latest;
  }

  private async update(): Promise<Segment[]> {
    const current = new Map<number, Segment>();
    for (const place of await this.db.all<SegmentPlace & { id: number | null }>(PLACES)) {
      const stored =
        place.id !== null && (this.opened.get(place.id) ?? (await this.load(place.id)));
      if (place.id !== null && stored) current.set(place.id, stored);
      else current.set(...(await this.build(place)));
    }
    this.opened = current;
    return [...current.values()];
  }

  private async load(id: number): Promise<Segment | null> {
    const row = await this.db.first<SegmentPlace & StoredSegment>(
      'SELECT kind, number, vocabulary, lists FROM search_segments WHERE id = ?',
      [id],
    );
    return row && openSegment(row, row);
  }

  private async build(place: SegmentPlace): Promise<[id: number, Segment]> {
    // An edit during the build drops this empty row, and the outdated result then goes unstored.
    const { lastInsertRowId: id } = await this.db.write([], (tx) =>
      tx.run('REPLACE INTO search_segments (kind, number) VALUES (?, ?)', [
        place.kind,
        place.number,
      ]),
    );
    const built = await runPaced(this.clock, buildSegment(await this.namesIn(place)));
    await this.db.write([], (tx) =>
      tx.run('UPDATE search_segments SET vocabulary = ?, lists = ? WHERE id = ?', [
        built.vocabulary,
        built.lists,
        id,
      ]),
    );
    return [id, openSegment(place, built)];
  }

  private async namesIn({ kind, number }: SegmentPlace): Promise<Name[]> {
    const names: Name[] = [];
    for (let slot = 0; slot < SEGMENT_SIZE; slot += ROWS_PER_READ) {
      const from = number * SEGMENT_SIZE + slot;
      const sql = `${NAMES[kind]} AND id >= ? AND id < ? ORDER BY id`;
      names.push(...(await this.db.all<Name>(sql, [from, from + ROWS_PER_READ])));
    }
    return names;
  }
}
