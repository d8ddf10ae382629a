import { sql } from 'kysely';
import { openDatabase } from '../../src/database/database';

/** The columns, constraints, indexes, views, functions and triggers of a database, sorted. */
export async function listSchemaDefinitions(databaseUrl: string) {
  const database = openDatabase(databaseUrl);
  const { rows } = await sql<{ definition: string }>`
    SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default)
      AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid)
      FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT definition FROM pg_views WHERE schemaname = 'public'
    UNION SELECT pg_get_functiondef(oid) FROM pg_proc WHERE pronamespace = 'public'::regnamespace
    UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    ORDER BY 1
  `
    .execute(database)
    .finally(() => database.destroy());
  return rows.map(({ definition }) => definition);
}
