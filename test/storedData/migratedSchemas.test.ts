// An edit to a released migration reaches only new installations. These tests detect one.
import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { createTemporaryDirectory } from '@fishing-chart/charts/test-support/temporaryDirectory';
import { listSchemaDefinitions } from '@fishing-chart/server/test-support/schemaDefinitions';
import { createTestDatabase } from '@fishing-chart/server/test-support/testDatabase';
import { expect, onTestFinished, test } from 'vitest';
import { NodePhone } from '../support/NodePhone';
import { launchSnapshotPhone, readSnapshotFile, restoreSnapshotDatabase } from './openSnapshot';

const SNAPSHOT_NAMES = ['version1', 'version2'];

test.each(SNAPSHOT_NAMES)('the phone of %s migrates to the schema of a new one', async (name) => {
  const migratedPhone = await launchSnapshotPhone(name);
  const newPhone = await NodePhone.launchApp(createTemporaryDirectory(), new ManualClock());
  onTestFinished(() => newPhone.killApp());
  const { session } = JSON.parse(await readSnapshotFile(name, 'phone/keychain/session'));
  await newPhone.root.deviceStores.session.startSession(session);
  await newPhone.root.openStores();

  expect(await migratedPhone.listSchemaDefinitions()).toEqual(
    await newPhone.listSchemaDefinitions(),
  );
});

test.each(SNAPSHOT_NAMES)('the dump of %s migrates to the schema of a new server', async (name) => {
  const newDatabase = await createTestDatabase();
  onTestFinished(newDatabase.drop);

  expect(await listSchemaDefinitions(await restoreSnapshotDatabase(name))).toEqual(
    await listSchemaDefinitions(newDatabase.url),
  );
});
