// expo-sqlite's async API over node:sqlite. Paths in comments are inside that package.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import type * as Expo from 'expo-sqlite';
import { Platform } from 'react-native';
import { onQuit, onReset } from '../support/phone';

/** ios/SQLiteModule.swift:28, and defaultDatabaseDirectory in android/…/SQLiteModule.kt. */
export const defaultDatabaseDirectory =
  Platform.OS === 'ios'
    ? '/var/mobile/Containers/Data/Application/APP/Documents/SQLite'
    : '/data/user/0/app/files/SQLite';

type Statement = Pick<Expo.SQLiteStatement, 'finalizeAsync'> & {
  executeAsync(
    params: SQLInputValue[],
  ): Promise<
    Pick<Expo.SQLiteExecuteAsyncResult<unknown>, 'changes' | 'lastInsertRowId' | 'getAllAsync'>
  >;
};
type Connection = Pick<Expo.SQLiteDatabase, 'execAsync' | 'closeAsync'> & {
  prepareAsync(source: string): Promise<Statement>;
};

let disk: string | null = null;
const connections = new Set<DatabaseSync>();

/** What a test can see of the phone's storage, and do to it. */
export const sqliteModel = {
  /** The phone's paths of the databases opened so far. */
  opened: [] as string[],

  /** Where a path on the phone really is. */
  realPath(phonePath: string): string {
    disk ??= fs.mkdtempSync(path.join(os.tmpdir(), 'sqlite-model-'));
    return path.join(disk, phonePath);
  },

  /** While full, no open database can grow. */
  setDiskFull(full: boolean) {
    for (const sqlite of connections) sqlite.exec(`PRAGMA max_page_count = ${full ? 1 : 2 ** 30}`);
  },
};

// What was committed stays; an open transaction is lost.
onQuit(() => {
  for (const sqlite of connections) sqlite.close();
  connections.clear();
});

onReset(() => {
  if (disk) fs.rmSync(disk, { recursive: true });
  disk = null;
  sqliteModel.opened = [];
});

/** Native errors carry only text (ios/SQLiteResult.swift:7). */
function native<Result>(call: () => Result): Result {
  try {
    return call();
  } catch (error) {
    const { errcode = 1, message } = error as { errcode?: number; message: string };
    throw new Error(`Error code ${errcode}: ${message}`, { cause: error });
  }
}

function prepare(sqlite: DatabaseSync, source: string): Statement {
  const statement = native(() => sqlite.prepare(source));
  let failure: unknown;
  return {
    async executeAsync(params) {
      try {
        const rows = native(() => statement.all(...params)).map((row) => ({ ...row }));
        const counts = sqlite.prepare('SELECT changes() AS n, last_insert_rowid() AS id').get();
        return {
          changes: Number(counts?.n),
          lastInsertRowId: Number(counts?.id),
          getAllAsync: async () => rows,
        };
      } catch (error) {
        failure = error;
        throw error;
      }
    },
    // Finalising reports the statement's failure again (ios/NativeStatement.swift:133-138).
    async finalizeAsync() {
      if (failure) throw failure;
    },
  };
}

/** The folder is created when missing (ios/SQLiteModule.swift:189, SQLiteModule.kt:189). */
export async function openDatabaseAsync(
  ...[name, , directory = defaultDatabaseDirectory]: Parameters<typeof Expo.openDatabaseAsync>
): Promise<Connection> {
  sqliteModel.opened.push(`${directory}/${name}`);
  fs.mkdirSync(sqliteModel.realPath(directory), { recursive: true });
  const sqlite = new DatabaseSync(sqliteModel.realPath(`${directory}/${name}`));
  connections.add(sqlite);
  return {
    prepareAsync: async (source) => prepare(sqlite, source),
    execAsync: async (script) => native(() => sqlite.exec(script)),
    async closeAsync() {
      if (connections.delete(sqlite)) sqlite.close();
    },
  };
}
