import { LiveQuery } from '@fishing-chart/app/data/LiveQuery';
import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { createTemporaryDirectory } from '@fishing-chart/charts/test-support/temporaryDirectory';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { NodePhone } from '../support/NodePhone';

const SESSION = {
  user: { id: randomUUID(), displayName: 'Skipper', email: null, phone: null, createdAtMs: 0 },
  accessToken: 'access',
  refreshToken: 'refresh',
};

let phone: NodePhone;

beforeEach(async () => {
  phone = await NodePhone.launchApp(createTemporaryDirectory(), new ManualClock());
  await phone.root.deviceStores.session.startSession(SESSION);
  await phone.root.openStores();
  return () => phone.killApp();
});

function runLiveQuery(query: () => Promise<unknown>) {
  return new LiveQuery(query, phone.root.device.crashReporter).run();
}

test('a query that sign-out interrupts is not reported as a crash', async () => {
  const { spots } = phone.root.accountStores;

  await runLiveQuery(async () => {
    await phone.root.deviceStores.session.signOut();
    await phone.root.openStores();
    return spots.getAllSpots();
  });

  expect(phone.reportedErrors).toEqual([]);
});

test('any other failed query is reported', async () => {
  const { spots } = phone.root.accountStores;

  await runLiveQuery(() => spots.queryRows('SELECT * FROM missing_table'));

  expect(phone.reportedErrors).toMatchObject([{ message: 'no such table: missing_table' }]);
});
