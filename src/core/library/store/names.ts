import type { Transaction } from '../../db/database';
import { fold } from '../../search/fold';
import { sortKey } from '../sortKey';
import { idsBy, insertRows } from './jsonRows';

/** Gives each name a row, shared by all its spellings, and returns the way to its id. */
export async function storeNames(tx: Transaction, table: 'artists' | 'genres', names: string[]) {
  const keys = new Map([...new Set(names)].map((name) => [name, fold(name)]));
  const firstSpellings = new Map([...keys].reverse().map(([name, key]) => [key, name]));
  await insertRows(
    tx,
    table,
    [...firstSpellings].reverse().map(([key, name]) => ({ key, name, sort_key: sortKey(name) })),
    // A lone song that is retagged corrects the spelling; one among others does not overrule them.
    '(key) DO UPDATE SET name = excluded.name WHERE track_count = 0',
  );
  const idOfKey = await idsBy(tx, table, 'key', keys.values());
  return (name: string) => idOfKey(keys.get(name) ?? name);
}
