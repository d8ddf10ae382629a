import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { startRestorableServer } from '@fishing-chart/server/test-support/restorableServer';
import { readStoredFieldsById } from '@fishing-chart/server/test-support/syncRecords';
import { expect, test } from 'vitest';
import { SyncClient, syncClients } from '../support/SyncClient';

test('a device resends what a restored server lacks, after the counter has passed its cursor', async () => {
  const server = await startRestorableServer();
  const userId = (await server.createUser()).user.id;
  const phone = await SyncClient.signIn(server, userId);
  const tablet = await SyncClient.signIn(server, userId);
  const [editedId, deletedId] = await phone.spots.createMany(Array(2).fill(createSpotFields()));
  await syncClients(phone, tablet);

  await server.createBackup();
  await phone.spots.update(editedId, { name: 'Edited after the backup' });
  await phone.spots.delete(deletedId);
  const created = await phone.spots.create(createSpotFields({ name: 'Created after the backup' }));
  await phone.syncRecords();

  await server.restoreBackup();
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
