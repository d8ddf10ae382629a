import { pullRecords } from '@fishing-chart/server/test-support/syncRecords';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../src/samples/sampleAccounts';
import { seedSamples } from '../../src/samples/seedSamples';

test('seeding a second time changes nothing', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await seedSamples(server.context);
  const { body: session } = await server.sendRequest('POST', '/auth/signin', {
    body: { email: SAMPLE_ACCOUNTS.skipper.email, password: SAMPLE_PASSWORD },
  });
  const { records } = (await pullRecords(server, session)).body;

  await seedSamples(server.context);

  expect(records).not.toEqual([]);
  expect((await pullRecords(server, session)).body.records).toEqual(records);
});
