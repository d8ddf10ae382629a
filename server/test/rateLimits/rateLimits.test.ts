import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { afterAll, describe, expect, test } from 'vitest';
import { CODES_PER_CLIENT } from '../../src/accounts/limits';
import { getClientKey } from '../../src/rateLimits/clientKey';
import { createEmail, findTablesContaining } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const LIMIT = { name: 'test_limit', maxCount: 1, windowMs: MINUTE_MS, message: 'Too many.' };

const server = await startTestServer();
const { rateLimiter, databaseUrl } = server.context;
const proxiedServer = await startTestServer({ databaseUrl, trustedProxies: ['127.0.0.1'] });
afterAll(async () => {
  await proxiedServer.stop();
  await server.stop();
});

test('two processes share one count', async () => {
  await rateLimiter.countRequest(LIMIT, 'shared');
  await expect(
    proxiedServer.context.rateLimiter.countRequest(LIMIT, 'shared'),
  ).rejects.toMatchObject({
    statusCode: 429,
    message: 'Too many. Try again in a minute.',
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test('deleteExpired removes only counters whose window has ended', async () => {
  await rateLimiter.countRequest(LIMIT, 'expiring');
  await rateLimiter.deleteExpired();
  expect(await findTablesContaining(server, LIMIT.name)).toEqual(['rate_limits']);

  server.advanceClock(MINUTE_MS);
  await rateLimiter.deleteExpired();
  expect(await findTablesContaining(server, LIMIT.name)).toEqual([]);
});

test.each([
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
])('%s and %s are one client', (first, second) => {
  expect(getClientKey({ ip: first })).toBe(getClientKey({ ip: second }));
});

test('two IPv6 networks are two clients', () => {
  expect(getClientKey({ ip: '2001:db8:0:1::1' })).not.toBe(getClientKey({ ip: '2001:db8:0:2::1' }));
});

describe('X-Forwarded-For, when 192.0.2.1 has reached its limit', async () => {
  for (let count = 0; count < CODES_PER_CLIENT.maxCount; count++) {
    await rateLimiter.countRequest(CODES_PER_CLIENT, '192.0.2.1');
  }

  async function getStatus(targetServer, forwardedFor) {
    const reply = await targetServer.sendRequest('POST', '/auth/signup-code', {
      body: { email: createEmail() },
      headers: { 'x-forwarded-for': forwardedFor },
    });
    return reply.status;
  }

  test('identifies the client behind a trusted proxy', async () => {
    expect(await getStatus(proxiedServer, '192.0.2.1')).toBe(429);
    expect(await getStatus(proxiedServer, '192.0.2.2')).toBe(204);
  });

  test('counts the entry that the proxy added, not those that the client sent', async () => {
    expect(await getStatus(proxiedServer, '192.0.2.2, 192.0.2.1')).toBe(429);
  });

  test('is ignored from any other peer', async () => {
    expect(await getStatus(server, '192.0.2.1')).toBe(204);
  });
});
