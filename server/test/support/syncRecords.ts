import type { Session } from '@fishing-chart/core/api/accounts';
import type { SpotFields } from '@fishing-chart/core/api/spot';
import type { Cursor, SyncRecord } from '@fishing-chart/core/api/sync';
import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../src/context';
import type { SyncTables } from '../../src/sync/tables';
import type { TestServer } from './testServer';

export function createSpotRecord(overrides: Partial<SpotFields> = {}): SyncRecord {
  const fields = createSpotFields(overrides);
  return { kind: 'spot', id: randomUUID(), generation: 0, fields, fieldVersions: {} };
}

export function pushRecords(
  server: TestServer,
  session: Session,
  records: unknown[],
  cursor: Cursor | null = null,
) {
  return server.sendRequest('POST', '/sync/records', { session, body: { cursor, records } });
}

export function pullRecords(server: TestServer, session: Session, cursor: Cursor | null = null) {
  const query = cursor ? `?version=${cursor.version}&commitId=${cursor.commitId}` : '';
  return server.sendRequest('GET', `/sync/records${query}`, { session });
}

/** Reads PostgreSQL directly. A deleted record maps to null. */
export async function readStoredFieldsById(context: ServerContext, userId: string, kind: string) {
  const rows = await context.database
    .$extendTables<SyncTables>()
    .selectFrom('records')
    .select(['id', 'fields'])
    .where('user_id', '=', userId)
    .where('kind', '=', kind)
    .execute();
  return Object.fromEntries(rows.map(({ id, fields }) => [id, fields]));
}
