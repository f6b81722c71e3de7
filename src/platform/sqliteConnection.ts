import type { SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../core/db/database';

export function toConnection(sqlite: SQLiteDatabase): SqlConnection {
  // In the browser, runAsync and getAllAsync replace every failure, a full disk included, with
  // "Error finalizing statement" (expo-sqlite, web/worker.ts, finalize). This keeps the cause.
  async function execute<Row, Result>(
    sql: string,
    params: SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const statement = await sqlite.prepareAsync(sql);
    let outcome: Result;
    try {
      outcome = await read(await statement.executeAsync<Row>(params));
    } catch (error) {
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await statement.finalizeAsync();
    return outcome;
  }

  return {
    all: <Row>(sql: string, params: SqlValue[]) =>
      execute<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
    run: (sql, params) =>
      execute(sql, params, ({ changes, lastInsertRowId }) => ({ changes, lastInsertRowId })),
    exec: (script) => sqlite.execAsync(script),
    close: () => sqlite.closeAsync(),
  };
}
