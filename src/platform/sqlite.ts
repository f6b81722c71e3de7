import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../core/db/database';
import { toConnection } from './sqliteConnection';

const FILE_NAME = 'music.db';

// The default on iOS is inside Documents, which the Files app shows. Android's is private already.
const directory = () =>
  String(defaultDatabaseDirectory).replace(
    /Documents\/SQLite$/,
    'Library/Application Support/SQLite',
  );

export async function openSqlite(): Promise<SqlConnection> {
  return toConnection(await openDatabaseAsync(FILE_NAME, {}, directory()));
}

/** Renames the whole folder, so that the file and its journal stay together. */
export async function setSqliteAside(): Promise<void> {
  new Directory(`file://${encodeURI(directory())}`).rename(`SQLite-damaged-${Date.now()}`);
}
