import type { Cursor } from '@fishing-chart/core/api/sync';
import type { SqlExecutor } from '../Database';

/**
 * A release skips the kinds that it does not know. When `kinds` has gained one, the cursor is
 * rewound to fetch what was skipped; it keeps its commit id, which still detects a restored server.
 */
export async function loadCursor(executor: SqlExecutor, kinds: string[]): Promise<Cursor | null> {
  const rows = await executor.execute<{ cursor: string; cursor_kinds: string }>(
    'SELECT cursor, cursor_kinds FROM replica',
  );
  const cursor = JSON.parse(rows[0]!.cursor) as Cursor | null;
  const pulledKinds = JSON.parse(rows[0]!.cursor_kinds) as string[];
  const hasNewKind = kinds.some((kind) => !pulledKinds.includes(kind));
  return cursor && hasNewKind ? { ...cursor, version: 0 } : cursor;
}

export async function saveCursor(
  executor: SqlExecutor,
  cursor: Cursor | null,
  kinds: string[],
): Promise<void> {
  await executor.execute('UPDATE replica SET cursor = ?, cursor_kinds = ?', [
    JSON.stringify(cursor),
    JSON.stringify(kinds),
  ]);
}
