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
  /** Rows that come before the rest, in an order that no index holds. Only they are sorted. */
  first?: { where: string; orderBy: string };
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

/** The rows that come first, and the rest. */
function split(query: ListQuery): [ListQuery] | [ListQuery, ListQuery] {
  const { table, where, params, orderBy, first } = query;
  if (!first) return [query];
  return [
    { table, params, where: `${where} AND ${first.where}`, orderBy: first.orderBy },
    { table, params, where: `${where} AND NOT ${first.where}`, orderBy },
  ];
}

async function countRows(db: Reader, query: ListQuery): Promise<number> {
  return (await readSectionSizes(db, query)).reduce((sum, { size }) => sum + size, 0);
}

export function sqlList<Row, Item>(
  db: Reader,
  query: ListQuery,
  columns: string,
  toItem: (row: Row) => Item,
): PagedList<Item> {
  async function readRows(part: ListQuery, offset: number, limit: number) {
    const { table, orderBy } = part;
    const { where, params, skip } = await seek(db, part, offset);
    // The inner query skips rows in the index alone; only the page's own rows are read whole.
    return db.all<Row>(
      `SELECT ${columns} FROM ${table} WHERE id IN (
         SELECT id FROM ${table} WHERE ${where} ORDER BY ${orderBy} LIMIT ? OFFSET ?
       ) ORDER BY ${orderBy}`,
      [...params, limit, skip],
    );
  }

  return {
    count: () => countRows(db, query),
    sections: async () => (query.sortKey ? readSections(db, query) : []),
    async page(offset, limit) {
      const [first, rest] = split(query);
      const rows = await readRows(first, offset, limit);
      if (rest && rows.length < limit) {
        const past = rows.length > 0 ? 0 : offset - (await countRows(db, first));
        rows.push(...(await readRows(rest, past, limit - rows.length)));
      }
      return rows.map(toItem);
    },
  };
}

/** As JSON, which crosses from SQLite many times faster than a row for each id. */
export async function listIds(db: Reader, query: ListQuery): Promise<number[]> {
  const parts = split(query).map(async ({ table, where, orderBy, params }): Promise<number[]> => {
    const row = await db.first<{ ids: string }>(
      `SELECT json_group_array(id) AS ids
       FROM (SELECT id FROM ${table} WHERE ${where} ORDER BY ${orderBy})`,
      params,
    );
    return JSON.parse(row?.ids ?? '[]');
  });
  return (await Promise.all(parts)).flat();
}
