import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { executeStatement, replaceDatabaseName } from '@fishing-chart/server/database/provision';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import {
  createTestDatabase,
  reserveTestDatabase,
} from '@fishing-chart/server/test-support/testDatabase';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';

const getDatabaseName = (url: string) => new URL(url).pathname.slice(1);

/** `sourceUrl` must have no open connection. */
async function copyDatabase(sourceUrl: string) {
  const copy = reserveTestDatabase();
  await executeStatement(
    replaceDatabaseName(sourceUrl, 'postgres'),
    `CREATE DATABASE ${getDatabaseName(copy.url)} TEMPLATE ${getDatabaseName(sourceUrl)}`,
  );
  return copy;
}

test('a device resends what a restored server lacks, after the counter has passed its cursor', async () => {
  const original = await createTestDatabase();
  onTestFinished(() => original.drop());
  let server = await startTestServer({ databaseUrl: original.url });
  const userId = (await server.createUser()).user.id;
  const phone = await SyncClient.signIn(server, userId);
  const tablet = await SyncClient.signIn(server, userId);
  const startServer = async (databaseUrl: string) => {
    server = phone.server = tablet.server = await startTestServer({ databaseUrl });
  };
  const [editedId, deletedId] = await phone.spots.createMany(Array(2).fill(createSpotFields()));
  await syncClients(phone, tablet);

  await server.stop();
  const backup = await copyDatabase(original.url);
  onTestFinished(() => backup.drop());
  await startServer(original.url);
  await phone.spots.update(editedId, { name: 'Edited after the backup' });
  await phone.spots.delete(deletedId);
  const created = await phone.spots.create(createSpotFields({ name: 'Created after the backup' }));
  await phone.syncRecords();

  await server.stop();
  await startServer(backup.url);
  onTestFinished(() => server.stop());
  await tablet.spots.createMany(Array(20).fill(createSpotFields()));
  await tablet.spots.update(editedId, { note: 'Edited after the restore' });
  await syncClients(tablet, phone);

  expect(await readStoredFieldsById(server.context, userId, 'spot')).toMatchObject({
    [editedId]: { name: 'Edited after the backup', note: 'Edited after the restore' },
    [deletedId]: null,
    [created.id]: { name: 'Created after the backup' },
  });
  expect(await phone.spots.select()).toHaveLength(22);
  expect(await tablet.readSpotsById()).toEqual(await phone.readSpotsById());
});
