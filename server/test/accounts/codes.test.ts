import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { TEXTS_IN_TOTAL } from '../../src/accounts/limits';
import { createPhone, getWrongCode } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
// Resets the per-client and total limits.
beforeEach(() => server.advanceClock(HOUR_MS));

function requestCode(phone, targetServer = server) {
  return targetServer.sendRequest('POST', '/auth/phone-code', { body: { phone } });
}

async function receiveCode(phone = createPhone()) {
  await requestCode(phone);
  return { phone, code: server.inbox.findCode(phone) };
}

function signIn(body) {
  return server.sendRequest('POST', '/auth/signin', { body: { ...body, hasAcceptedTerms: true } });
}

function sendWrongCodes({ phone, code }, count) {
  return Promise.all(
    Array.from({ length: count }, () => signIn({ phone, code: getWrongCode(code) })),
  );
}

async function startSecondServer(overrides) {
  const secondServer = await startTestServer({
    databaseUrl: server.context.databaseUrl,
    ...overrides,
  });
  onTestFinished(() => secondServer.stop());
  return secondServer;
}

describe('phone sign-in', () => {
  test('creates the account the first time, and finds it afterwards', async () => {
    const first = await signIn({ ...(await receiveCode('+64275550123')), displayName: 'First' });
    const { code } = await receiveCode('+64275550123');
    const second = await signIn({ phone: '027 555 0123', code, displayName: 'Second' });

    expect(first.body.user).toMatchObject({ displayName: 'First', phone: '+64275550123' });
    expect(second.body.user).toEqual(first.body.user);
  });

  test('refuses a number outside +64 by default', async () => {
    const reply = await requestCode('+61491570156');
    expect(reply.body.message).toContain('only be texted to +64 numbers');
    expect(server.inbox.getMessages('+61491570156')).toEqual([]);
  });

  test('accepts a configured prefix', async () => {
    const secondServer = await startSecondServer({ smsPrefixes: ['+64', '+61'] });
    expect((await requestCode('+61491570156', secondServer)).status).toBe(204);
  });

  test('is refused when no gateway is configured', async () => {
    const reply = await requestCode(createPhone(), await startSecondServer({ sms: null }));
    expect(reply).toMatchObject({ status: 400, body: { code: 'sms_unavailable' } });
  });

  test('reports a gateway failure', async () => {
    const sms = { sendText: () => Promise.reject(new Error('gateway down')) };
    const reply = await requestCode(createPhone(), await startSecondServer({ sms }));
    expect(reply).toMatchObject({ status: 502, body: { code: 'delivery_failed' } });
  });
});

describe('a code', () => {
  test('is stored only as a hash, as is its recipient', async () => {
    const { phone, code } = await receiveCode();
    const rows = await server.context.database
      .selectFrom('verification_codes')
      .selectAll()
      .execute();
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(phone);
  });

  test('works once, even in parallel requests', async () => {
    const credentials = await receiveCode();
    const replies = await Promise.all([
      signIn(credentials),
      signIn(credentials),
      signIn(credentials),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes gives status %i', async (ageMinutes, expectedStatus) => {
    const credentials = await receiveCode();
    server.advanceClock(ageMinutes * MINUTE_MS);
    expect((await signIn(credentials)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 429],
  ])('after %i wrong tries gives status %i', async (wrongCount, expectedStatus) => {
    const credentials = await receiveCode();
    await sendWrongCodes(credentials, wrongCount);
    expect((await signIn(credentials)).status).toBe(expectedStatus);
  });

  test('is compared at most five times in parallel requests', async () => {
    const replies = await sendWrongCodes(await receiveCode(), 12);
    expect(replies.filter(({ status }) => status === 400)).toHaveLength(5);
  });

  test('gains no tries when the day ends during its lifetime', async () => {
    const phone = createPhone();
    await signIn(await receiveCode(phone));
    server.advanceClock(DAY_MS - 2 * MINUTE_MS);
    const credentials = await receiveCode(phone);
    await sendWrongCodes(credentials, 5);
    server.advanceClock(2 * MINUTE_MS);

    expect((await signIn(credentials)).status).toBe(400);
  });
});

describe('a resend', () => {
  test('restores no tries until the next day', async () => {
    const credentials = await receiveCode();
    await sendWrongCodes(credentials, 5);

    server.advanceClock(23 * HOUR_MS);
    expect((await signIn(await receiveCode(credentials.phone))).status).toBe(429);
    server.advanceClock(HOUR_MS);
    expect((await signIn(await receiveCode(credentials.phone))).status).toBe(200);
  });

  test('is limited to ten for one number', async () => {
    const phone = createPhone();
    for (let count = 0; count < 11; count++) await requestCode(phone);
    expect(server.inbox.getMessages(phone)).toHaveLength(10);
  });

  test('that the gateway failed does not count against the number', async () => {
    const sms = { sendText: () => Promise.reject(new Error('gateway down')) };
    const failingServer = await startSecondServer({ sms, now: server.context.now });
    const phone = createPhone();
    for (let count = 0; count < 10; count++) await requestCode(phone, failingServer);
    expect((await requestCode(phone)).status).toBe(204);
  });

  test('is limited to thirty for one client address', async () => {
    const statuses = [];
    for (let count = 0; count < 31; count++)
      statuses.push((await requestCode(createPhone())).status);
    expect(statuses.indexOf(429)).toBe(30);
  });

  test('is limited in total', async () => {
    for (let count = 0; count < TEXTS_IN_TOTAL.maxCount; count++) {
      await server.context.rateLimiter.countRequest(TEXTS_IN_TOTAL, 'total');
    }
    expect((await requestCode(createPhone())).status).toBe(429);
  });
});
