import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from './database';
import { migrateDatabase } from './migrate';

/** The default socket directories of Linux packages and of builds from source (macOS). */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNDEFINED_DATABASE = '3D000';

/** The address of `databaseName` as `psql` would resolve it: PG* variables, then the socket. */
export function getLocalDatabaseUrl(databaseName: string, environment = process.env): string {
  const port = environment.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(join(directory, `.s.PGSQL.${port}`)),
  );
  const parameters = new URLSearchParams({
    host: environment.PGHOST ?? socketDirectory ?? 'localhost',
    port,
    user: environment.PGUSER ?? userInfo().username,
  });
  return `postgresql:///${databaseName}?${parameters.toString()}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE)) throw error;
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

/** Creates the database if it is missing and migrates it. An error's message is one line. */
export async function provisionDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}). Start it and run ` +
        '`sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL, such as ' +
        'postgresql://user:password@localhost:5432/fishing_chart',
      { cause: error },
    );
  }
  const database = openDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
  } finally {
    await database.destroy();
  }
}
