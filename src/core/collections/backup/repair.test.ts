import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openNodeSqlite } from '../../../../tools/node/nodeSqlite';
import { storageProblemOf } from '../../db/storageProblem';
import { openTestDatabase } from '../../testing/testDatabase';
import { FROM_SONGS, openCollections } from '../testing/collections';
import { repairDatabase } from './repair';

const PAGE_BYTES = 4096;
let file: string;

beforeEach(() => (file = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'repair-')), 'music.db')));
afterEach(() => fs.rmSync(path.dirname(file), { recursive: true }));

/** Saves a playlist, a favorite and a play, then overwrites the first page of one table. */
async function saveAndDamage(table: string) {
  const { db, ids, ...app } = await openCollections(['A', 'B'], await openTestDatabase(file));
  await app.playlists.create('Run', ids);
  await app.favorites.set(ids[0]!, true);
  await app.history.record({ id: ids[0]! }, FROM_SONGS, 0);
  const sql = 'SELECT rootpage FROM sqlite_schema WHERE name = ?';
  const page = (await db.first<{ rootpage: number }>(sql, [table]))?.rootpage ?? 1;
  await db.close();
  const bytes = fs.readFileSync(file).fill(0xab, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);
  fs.writeFileSync(file, bytes);
  return bytes;
}

const repair = () =>
  repairDatabase(
    {
      open: async () => openNodeSqlite(file),
      setAside: async () => fs.renameSync(file, `${file}.kept`),
    },
    0,
  );

test('damage that shows only in use stops all writing, and repair rescues the rest', async () => {
  const damaged = await saveAndDamage('history');
  const app = await openCollections([], await openTestDatabase(file));
  const told = jest.fn();
  app.db.onDamage(told);

  expect(storageProblemOf(await app.history.recent().catch((error) => error))).toBe('damaged');
  await expect(app.playlists.create('Later')).rejects.toMatchObject({ problem: 'damaged' });
  expect(told).toHaveBeenCalledTimes(1);

  expect(await repair()).toEqual({ playlists: 1, entries: 2, favorites: 1, songsNotFound: 2 });
  expect(fs.readFileSync(`${file}.kept`).equals(damaged)).toBe(true);
});

test('a file that is no database is kept as it is, before and after repair', async () => {
  const damaged = await saveAndDamage('sqlite_schema');
  expect(storageProblemOf(await openTestDatabase(file).catch((error) => error))).toBe('damaged');
  expect(fs.readFileSync(file).equals(damaged)).toBe(true);

  expect(await repair()).toMatchObject({ playlists: 0 });
  expect(fs.readFileSync(`${file}.kept`).equals(damaged)).toBe(true);
  await (await openTestDatabase(file)).close();
});
