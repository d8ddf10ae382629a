import type { ZodType } from 'zod';
import type { Database } from './Database';
import { applyMigrations } from './migrations';

const MIGRATIONS = [['CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)']];

/** Small JSON values that stay on the device and need no table of their own. */
export class KeyValueStore {
  private constructor(private readonly database: Database) {}

  static async open(database: Database): Promise<KeyValueStore> {
    await applyMigrations(database, 'key_values', MIGRATIONS);
    return new KeyValueStore(database);
  }

  async get<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
    const [row] = await this.database.execute<{ json: string }>(
      'SELECT json FROM key_values WHERE key = ?',
      [key],
    );
    return row ? schema.parse(JSON.parse(row.json)) : null;
  }

  async set(key: string, value: unknown): Promise<void> {
    await this.database.execute('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }

  async delete(key: string): Promise<void> {
    await this.database.execute('DELETE FROM key_values WHERE key = ?', [key]);
  }
}
