import type { Reader, SqlValue, Transaction } from '../../db/database';

type Row = Record<string, Exclude<SqlValue, Uint8Array> | boolean>;

/**
 * Inserts rows as one JSON parameter, which is ten times faster in the browser than a statement
 * for each. Every row has the same keys in the same order: the column names.
 */
export async function insertRows(
  tx: Transaction,
  table: string,
  rows: readonly Row[],
  onConflict = 'DO NOTHING',
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first);
  await tx.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM jsonb_each(?)
     WHERE true ON CONFLICT ${onConflict}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

/** SQL for "is one of these values", with the values bound as one JSON array. */
export const IN_JSON = 'IN (SELECT value FROM json_each(?))';

/** Looks rows up by a unique column. The function it returns throws for a value without a row. */
export async function idsBy(db: Reader, table: string, column: string, values: Iterable<string>) {
  const wanted = [...values];
  const rows = await db.all<{ position: number; id: number }>(
    `SELECT wanted.key AS position, ${table}.id FROM json_each(?) wanted
     JOIN ${table} ON ${table}.${column} = wanted.value`,
    [JSON.stringify(wanted)],
  );
  const ids = new Map(rows.map(({ position, id }) => [wanted[position], id]));
  return (value: string): number => {
    const id = ids.get(value);
    if (id === undefined) throw new Error(`No row in ${table} has the ${column} ${value}.`);
    return id;
  };
}
