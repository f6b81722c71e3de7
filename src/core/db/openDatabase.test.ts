import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openNodeSqlite } from '../../../tools/node/nodeSqlite';
import { openDatabase } from './openDatabase';

const FIRST = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')";
const SECOND = "ALTER TABLE notes ADD mood DEFAULT 'calm'";

let file: string;
const open = (...migrations: string[]) => openDatabase(openNodeSqlite(file), migrations);

beforeEach(() => (file = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'open-')), 'music.db')));
afterEach(() => fs.rmSync(path.dirname(file), { recursive: true }));

test('a migration that fails halfway leaves the old version whole, and can be tried again', async () => {
  await (await open(FIRST)).close();
  await expect(open(FIRST, `DELETE FROM notes; ${SECOND}; NONSENSE`)).rejects.toThrow('syntax');

  const db = await open(FIRST, SECOND);
  expect(await db.all('SELECT * FROM notes')).toEqual([{ text: 'kept', mood: 'calm' }]);
  await db.close();
});

test('a database from a newer version is refused and not changed by one byte', async () => {
  await (await open(FIRST, SECOND)).close();
  const before = fs.readFileSync(file);

  await expect(open(FIRST)).rejects.toMatchObject({ problem: 'newer' });
  expect(fs.readFileSync(file).equals(before)).toBe(true);
});
