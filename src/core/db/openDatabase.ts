import { Database, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';
import { StorageError } from './storageProblem';

// The browser's build has no WAL and keeps its rollback journal. Neither it nor Android has a
// folder for temporary files. A change that is shown as done must outlast a flat battery.
// The cache, in KB, holds the tracks of a 50,000-song library.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = ON`;

/** Brings the schema up to date. A file that is damaged or too new is closed untouched. */
export async function openDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const db = new Database(connection);
  try {
    const stored = await db.first<{ user_version: number }>('PRAGMA user_version');
    const version = stored?.user_version ?? 0;
    if (version > migrations.length) throw new StorageError('newer');
    await connection.exec(CONNECTION_SETTINGS);
    for (const [index, script] of migrations.entries()) {
      if (index < version) continue;
      await db.write([], (tx) => tx.exec(`${script}; PRAGMA user_version = ${index + 1}`));
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
