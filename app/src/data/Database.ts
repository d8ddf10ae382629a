import type { Sql, SqlConnection, SqlRow, SqlValue } from '../device/sql';
import { SerialQueue } from './SerialQueue';

/** A database or an open transaction. */
export interface SqlExecutor {
  /** Runs one statement. `Row` is the caller's description of the selected columns. */
  execute<Row = SqlRow>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** Ends work that was still in progress when its account signed out. */
export class DatabaseClosedError extends Error {}

/** Serializes all access to one connection, so no statement joins another caller's transaction. */
export class Database implements SqlExecutor {
  private readonly queue = new SerialQueue();
  private isClosed = false;

  private constructor(private readonly connection: SqlConnection) {}

  static async open(sql: Sql, fileName: string): Promise<Database> {
    const database = new Database(await sql.openDatabase(fileName));
    await database.execute('PRAGMA busy_timeout = 5000');
    await database.execute('PRAGMA journal_mode = WAL');
    // FULL keeps a committed write through a flat battery.
    await database.execute('PRAGMA synchronous = FULL');
    await database.execute('PRAGMA foreign_keys = ON');
    // Up to 32 MiB. With the default 2 MiB, a large sync or import keeps rereading its indexes.
    await database.execute('PRAGMA cache_size = -32768');
    return database;
  }

  execute<Row = SqlRow>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.queue.enqueue(() => this.directExecutor.execute<Row>(sql, params));
  }

  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use the executor
   * that it is given: awaiting this database inside it deadlocks.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(async () => {
      await this.directExecutor.execute('BEGIN IMMEDIATE');
      try {
        const result = await work(this.directExecutor);
        await this.directExecutor.execute('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
        await this.directExecutor.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Later calls reject, such as one made when a reply arrives after sign-out. */
  close(): Promise<void> {
    return this.queue.enqueue(() => {
      this.isClosed = true;
      return this.connection.close();
    });
  }

  private readonly directExecutor: SqlExecutor = {
    execute: <Row>(sql: string, params: SqlValue[] = []) =>
      this.isClosed
        ? Promise.reject(new DatabaseClosedError('The database is closed.'))
        : (this.connection.execute(sql, params) as Promise<Row[]>),
  };
}
