import type { SqlValue } from '../device/sql';
import type { SqlExecutor } from './Database';

/** SQLite binds at most 32,766 parameters, which this allows for rows of up to 65 columns. */
const ROWS_PER_STATEMENT = 500;

/** Matches any element of one JSON array parameter: `WHERE id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Runs `${insertClause} VALUES ... ${conflictClause}` with many rows in each statement. */
export async function insertRows(
  executor: SqlExecutor,
  insertClause: string,
  rows: readonly SqlValue[][],
  conflictClause = '',
): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const rowPlaceholders = `(${batch[0]!.map(() => '?').join()})`;
    const placeholders = batch.map(() => rowPlaceholders).join();
    await executor.execute(
      `${insertClause} VALUES ${placeholders} ${conflictClause}`,
      batch.flat(),
    );
  }
}
