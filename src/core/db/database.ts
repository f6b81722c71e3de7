import { Emitter } from '../emitter';
import { StorageError, storageProblemOf } from './storageProblem';

export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite file. The browser's build has neither FTS5 nor WAL. */
export interface SqlConnection {
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  run(sql: string, params: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

/** What a write changed, so that whatever shows it can read again. */
export type Topic = 'library' | 'favorites' | 'playlists' | 'history';

export interface Reader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

export class Transaction implements Reader {
  constructor(private readonly connection: SqlConnection) {}

  all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.connection.all<Row>(sql, params);
  }

  async first<Row>(sql: string, params: SqlValue[] = []): Promise<Row | null> {
    return (await this.all<Row>(sql, params))[0] ?? null;
  }

  run(sql: string, params: SqlValue[] = []): ReturnType<SqlConnection['run']> {
    return this.connection.run(sql, params);
  }

  exec(script: string): Promise<void> {
    return this.connection.exec(script);
  }
}

/**
 * Reads and writes take turns on the one connection: transactions cannot overlap in the browser,
 * and a read must never show a change that may still be rolled back.
 */
export class Database implements Reader {
  private readonly statements: Transaction;
  private readonly changes = new Emitter<readonly Topic[]>();
  private readonly damage = new Emitter<unknown>();
  private damageFound = false;
  private lastTurn: Promise<unknown> = Promise.resolve();

  /** Fires once a write is stored. */
  readonly onChange = this.changes.subscribe;
  /** Fires once, with the file closed. Launch reads too little of it to find all damage. */
  readonly onDamage = this.damage.subscribe;

  constructor(private readonly connection: SqlConnection) {
    this.statements = new Transaction(connection);
  }

  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.inTurn(() => this.statements.all<Row>(sql, params));
  }

  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null> {
    return this.inTurn(() => this.statements.first<Row>(sql, params));
  }

  /** All or nothing. Inside `work` use only `tx`: the database itself would wait for its turn. */
  async write<Result>(
    topics: readonly Topic[],
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.inTurn(async () => {
      await this.connection.exec('BEGIN');
      try {
        const outcome = await work(this.statements);
        await this.connection.exec('COMMIT');
        return outcome;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and refuses to do so again.
        await this.connection.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (topics.length > 0) this.changes.emit(topics);
    return result;
  }

  async close(): Promise<void> {
    if (!this.damageFound) await this.inTurn(() => this.connection.close());
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(() => {
      if (this.damageFound) throw new StorageError('damaged');
      return task();
    });
    this.lastTurn = turn.catch((error: unknown) => this.stopIfDamaged(error));
    return turn;
  }

  /** Writing on to a damaged file could destroy what can still be rescued from it. */
  private async stopIfDamaged(error: unknown): Promise<void> {
    if (this.damageFound || storageProblemOf(error) !== 'damaged') return;
    this.damageFound = true;
    await this.connection.close().catch(() => undefined);
    this.damage.emit(error);
  }
}
