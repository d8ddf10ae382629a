import type { Database } from './Database';

/** The statements that take a schema from one version to the next. */
export type Migration = readonly string[];

/**
 * Brings one feature's tables up to date in a single transaction. `migrations[n]` upgrades
 * version n to n + 1, so the list is append-only.
 */
export function applyMigrations(
  database: Database,
  schemaName: string,
  migrations: readonly Migration[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'CREATE TABLE IF NOT EXISTS schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL)',
    );
    const [row] = await transaction.execute<{ version: number }>(
      'SELECT version FROM schema_versions WHERE name = ?',
      [schemaName],
    );
    const storedVersion = row?.version ?? 0;
    if (storedVersion === migrations.length) return;
    if (storedVersion > migrations.length) {
      throw new Error(
        `Schema ${schemaName} is version ${storedVersion}; this build supports up to ${migrations.length}.`,
      );
    }

    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute('INSERT OR REPLACE INTO schema_versions VALUES (?, ?)', [
      schemaName,
      migrations.length,
    ]);
  });
}
