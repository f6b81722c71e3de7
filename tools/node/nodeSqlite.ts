import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection, SqlValue } from '../../src/core/db/database';

export function openNodeSqlite(file = ':memory:'): SqlConnection {
  const sqlite = new DatabaseSync(file);
  return {
    all: async <Row>(sql: string, params: SqlValue[]) =>
      sqlite
        .prepare(sql)
        .all(...params)
        // Node's rows have no prototype; the other adapters give plain objects.
        .map((row) => ({ ...row }) as Row),
    run: async (sql, params) => {
      const { changes, lastInsertRowid } = sqlite.prepare(sql).run(...params);
      return { changes: Number(changes), lastInsertRowId: Number(lastInsertRowid) };
    },
    exec: async (script) => sqlite.exec(script),
    close: async () => sqlite.close(),
  };
}
