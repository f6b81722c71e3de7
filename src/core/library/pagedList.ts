import type { Reader, SqlValue } from '../db/database';

/** Where the rows under one label of the quick scroller begin. */
export interface Section {
  label: string;
  index: number;
}

export interface PagedList<Item> {
  count(): Promise<number>;
  page(offset: number, limit: number): Promise<Item[]>;
  /** Empty when the list is not alphabetical. */
  sections(): Promise<Section[]>;
}

/** The rows of one table, in one order. */
export interface ListQuery {
  /** With its alias, as in `tracks t`. */
  table: string;
  where: string;
  params?: SqlValue[];
  orderBy: string;
  /** The sort key that `orderBy` starts with, when the list is alphabetical. */
  sortKey?: string;
  /** The name in `list_sections` of the totals kept for these rows. */
  totals?: string;
}

interface SectionSize {
  label: string;
  size: number;
}

function readSectionSizes(db: Reader, query: ListQuery): Promise<SectionSize[]> {
  if (query.totals) {
    return db.all(
      'SELECT label, size FROM list_sections WHERE list = ? AND size > 0 ORDER BY label',
      [query.totals],
    );
  }
  return db.all(
    `SELECT substr(${query.sortKey ?? "''"}, 1, 1) AS label, count(*) AS size
     FROM ${query.table} WHERE ${query.where} GROUP BY label ORDER BY label`,
    query.params,
  );
}

/** Narrows the query to start at the section that holds `offset`, so a deep page skips few rows. */
async function seek(db: Reader, query: ListQuery, offset: number) {
  const { where, params = [], sortKey, totals } = query;
  const sections = offset > 0 && sortKey && totals ? await readSections(db, query) : [];
  const section = sections.findLast(({ index }) => index <= offset);
  if (!section) return { where, params, skip: offset };
  return {
    where: `${where} AND ${sortKey} >= ?`,
    params: [...params, section.label],
    skip: offset - section.index,
  };
}

async function readSections(db: Reader, query: ListQuery): Promise<Section[]> {
  let end = 0;
  return (await readSectionSizes(db, query)).map(({ label, size }) => {
    end += size;
    return { label, index: end - size };
  });
}

export function sqlList<Row, Item>(
  db: Reader,
  query: ListQuery,
  columns: string,
  toItem: (row: Row) => Item,
): PagedList<Item> {
  const { table, orderBy } = query;
  return {
    count: async () => (await readSectionSizes(db, query)).reduce((sum, { size }) => sum + size, 0),
    sections: async () => (query.sortKey ? readSections(db, query) : []),
    async page(offset, limit) {
      const { where, params, skip } = await seek(db, query, offset);
      // The inner query skips rows in the index alone; only the page's own rows are read whole.
      const rows = await db.all<Row>(
        `SELECT ${columns} FROM ${table} WHERE id IN (
           SELECT id FROM ${table} WHERE ${where} ORDER BY ${orderBy} LIMIT ? OFFSET ?
         ) ORDER BY ${orderBy}`,
        [...params, limit, skip],
      );
      return rows.map(toItem);
    },
  };
}

/** As one JSON value, which crosses from SQLite many times faster than a row for each id. */
export async function listIds(db: Reader, query: ListQuery): Promise<number[]> {
  const row = await db.first<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT id FROM ${query.table} WHERE ${query.where} ORDER BY ${query.orderBy}
     )`,
    query.params,
  );
  return JSON.parse(row?.ids ?? '[]');
}
