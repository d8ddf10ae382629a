import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { pullRecords } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';

let nowMs = Date.now();
const server = await startTestServer({ maxUserRequestsPerMinute: 1, now: () => nowMs });
afterAll(() => server.stop());

describe('once a user has reached the limit', () => {
  let session;
  beforeEach(async () => {
    session = await server.createUser();
    await pullRecords(server, session);
  });

  test('any authenticated route refuses that user', async () => {
    const reply = await server.sendRequest('PATCH', '/auth/user', {
      session,
      body: { displayName: 'Renamed' },
    });
    expect(reply).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  test('another user is served', async () => {
    expect((await pullRecords(server, await server.createUser())).status).toBe(200);
  });

  test('that user is served a minute later', async () => {
    nowMs += MINUTE_MS;
    expect((await pullRecords(server, session)).status).toBe(200);
  });
});
