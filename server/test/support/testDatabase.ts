import { randomBytes } from 'node:crypto';
import {
  executeStatement,
  getLocalDatabaseUrl,
  provisionDatabase,
  replaceDatabaseName,
} from '../../src/database/provision';

/** A unique database address on the server of DATABASE_URL, or on the local server. */
export function reserveTestDatabase() {
  const serverUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('postgres');
  const name = `fishing_chart_test_${randomBytes(8).toString('hex')}`;
  const maintenanceUrl = replaceDatabaseName(serverUrl, 'postgres');
  return {
    url: replaceDatabaseName(serverUrl, name),
    createEmpty: () => executeStatement(maintenanceUrl, `CREATE DATABASE ${name}`),
    drop: () => executeStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Creates and migrates a database. The caller must `drop` it. */
export async function createTestDatabase() {
  const database = reserveTestDatabase();
  await provisionDatabase(database.url);
  return database;
}
