import { sql } from 'kysely';
import type { Database } from '../database/database';

/** False for a database that has been restored from a dump since `acceptInstance` last ran. */
export async function isInstanceAccepted(database: Database): Promise<boolean> {
  const query = sql`SELECT FROM database_instance JOIN accepted_instance USING (id)`;
  return (await query.execute(database)).rows.length > 0;
}

export async function acceptInstance(database: Database): Promise<void> {
  await sql`UPDATE accepted_instance SET id = (SELECT id FROM database_instance)`.execute(database);
}
