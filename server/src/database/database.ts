import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../accounts/tables';

/** Every module sees the account tables, and adds its own with `$extendTables<OwnTables>()`. */
export type Database = Kysely<AccountTables>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that went away without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event would end the process. pg already rejects the queries of a
  // dropped connection and replaces it on demand, so the events need no further handling.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
