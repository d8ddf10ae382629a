import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './testServer';

export const PASSWORD = 'correct password';

let phoneCount = 0;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createPhone() {
  return `+6421${1_000_000 + phoneCount++}`;
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export async function signUp(server: TestServer, email = createEmail(), password = PASSWORD) {
  await server.sendRequest('POST', '/auth/signup-code', { body: { email } });
  const body = {
    email,
    password,
    displayName: 'Test User',
    code: server.inbox.findCode(email),
    hasAcceptedTerms: true,
  };
  return (await server.sendRequest('POST', '/auth/signup', { body })).body;
}

/** The names of the tables in which some row contains `text`. */
export async function findTablesContaining({ context: { database } }: TestServer, text: string) {
  const tableNames: string[] = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(name)} AS stored_row WHERE strpos(stored_row::text, ${text}) > 0
    `.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
