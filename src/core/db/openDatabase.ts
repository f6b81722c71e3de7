import { Database, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const db = new Database(connection);
  const stored = await db.first<{ user_version: number }>('PRAGMA user_version');
  await connection.exec('PRAGMA foreign_keys = ON');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < (stored?.user_version ?? 0)) continue;
    await db.write([], (tx) => tx.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
  return db;
}
