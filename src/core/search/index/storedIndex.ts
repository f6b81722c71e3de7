import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { NAMES, TARGET_KINDS, type Name } from '../names';
import { runPaced } from './pacer';
import { buildSegment, openSegment, type Segment, type SegmentPlace } from './segment';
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

type StoredPlace = SegmentPlace & { id: number };
type StoredColumns = Record<`vocabulary${number}`, string | null> &
  Record<`lists${number}`, Uint8Array | null>;

const isStored = (place: SegmentPlace & { id: number | null }): place is StoredPlace =>
  place.id !== null;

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
    const places = await this.db.all<SegmentPlace & { id: number | null }>(PLACES);
    await this.load(places.filter(isStored).filter(({ id }) => !this.opened.has(id)));
    const current = new Map<number, Segment>();
    for (const place of places) {
      const segment = this.opened.get(place.id ?? NaN);
      if (segment && isStored(place)) current.set(place.id, segment);
      else current.set(...(await this.build(place)));
    }
    this.opened = current;
    return [...current.values()];
  }

  /**
   * All in one row. In the browser a blob is a view of SQLite's memory, which the next row
   * overwrites and every answer copies whole (expo-sqlite, web/worker.ts, getColumnValue).
   */
  private async load(places: readonly StoredPlace[]): Promise<void> {
    if (places.length === 0) return;
    const columns = places.flatMap((_, at) =>
      ['vocabulary', 'lists'].map(
        (name) => `(SELECT ${name} FROM search_segments WHERE id = ?${at + 1}) AS ${name}${at}`,
      ),
    );
    const row = await this.db.first<StoredColumns>(
      `SELECT ${columns.join(', ')}`,
      places.map(({ id }) => id),
    );
    places.forEach((place, at) => {
      const [vocabulary, lists] = [row?.[`vocabulary${at}`], row?.[`lists${at}`]];
      if (lists)
        this.opened.set(place.id, openSegment(place, { vocabulary: vocabulary ?? '', lists }));
    });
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
