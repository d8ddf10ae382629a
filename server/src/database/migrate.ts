import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Database } from './database';

const SOURCE_DIRECTORY = join(import.meta.dirname, '..');

/** Reads every module's `migrations/NNN_name.sql`. They run in order of file name. */
async function getMigrations(): Promise<Record<string, Migration>> {
  const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const migrations: Record<string, Migration> = {};
  for (const path of paths.filter((path) => path.endsWith('.sql'))) {
    const statements = await readFile(join(SOURCE_DIRECTORY, path), 'utf8');
    migrations[basename(path, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Safe to call from several processes at once: Kysely holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
