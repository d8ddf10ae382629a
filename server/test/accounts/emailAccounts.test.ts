import { HOUR_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { findUser } from '../../src/accounts/users';
import {
  createEmail,
  findTablesContaining,
  getWrongCode,
  PASSWORD,
  signUp,
} from '../support/accounts';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
// Resets the per-client limits.
beforeEach(() => server.advanceClock(HOUR_MS));

async function postJson(path, requestBody) {
  const { status, body } = await server.sendRequest('POST', path, { body: requestBody });
  return { status, body };
}

function signIn(email, password = PASSWORD) {
  return postJson('/auth/signin', { email, password });
}

async function resetPassword(email, password) {
  await postJson('/auth/reset-code', { email });
  return postJson('/auth/reset', { email, password, code: server.inbox.findCode(email) });
}

describe('sign-up', () => {
  test('creates no account until the code is right', async () => {
    const email = createEmail();
    await postJson('/auth/signup-code', { email });
    const code = getWrongCode(server.inbox.findCode(email));

    const reply = await postJson('/auth/signup', {
      email,
      code,
      password: PASSWORD,
      displayName: 'A',
      hasAcceptedTerms: true,
    });

    expect(reply.body.code).toBe('invalid_code');
    expect(await findTablesContaining(server, email)).toEqual([]);
  });

  test('stores the password as an argon2id hash', async () => {
    const { user } = await signUp(server);
    const row = await findUser(server.context.database, 'id', user.id);
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('does not store the refresh token', async () => {
    const [, secret] = (await signUp(server)).refreshToken.split('.');
    expect(await findTablesContaining(server, secret)).toEqual([]);
  });

  test('sends a notice instead of a code to an address that has an account', async () => {
    const { user } = await signUp(server);
    await postJson('/auth/signup-code', { email: user.email });
    expect(server.inbox.getMessages(user.email).at(-1).text).toContain('You already have');
    expect(server.inbox.findCode(user.email)).toBeUndefined();
  });
});

describe('sign-in', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const { user } = await signUp(server);
    expect((await signIn(` ${user.email.toUpperCase()} `)).body.user).toEqual(user);
  });

  test('accepts a macron typed as one code point or two', async () => {
    const { user } = await signUp(server, createEmail(), 'tāmure tāmure'.normalize('NFC'));
    expect((await signIn(user.email, 'tāmure tāmure'.normalize('NFD'))).status).toBe(200);
  });

  test('is refused for 15 minutes after ten wrong passwords', async () => {
    const { user } = await signUp(server);
    for (let count = 0; count < 10; count++) await signIn(user.email, 'wrong');

    expect((await signIn(user.email)).body.message).toBe(
      'Too many wrong passwords. Try again in 15 minutes.',
    );
    server.advanceClock(15 * MINUTE_MS);
    expect((await signIn(user.email)).status).toBe(200);
  });

  test('does not count a correct password towards the limit', async () => {
    const { user } = await signUp(server);
    for (let count = 0; count < 10; count++) await signIn(user.email);
    expect((await signIn(user.email)).status).toBe(200);
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { user } = await signUp(server);
    await resetPassword(user.email, 'a new password');
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, 'a new password')).status).toBe(200);
  });

  test('ends the other sessions', async () => {
    const { user, refreshToken } = await signUp(server);
    await resetPassword(user.email, 'a new password');
    expect((await postJson('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  test("refuses another address's code", async () => {
    const [first, second] = [await signUp(server), await signUp(server)];
    await postJson('/auth/reset-code', { email: first.user.email });
    const code = server.inbox.findCode(first.user.email);

    const reply = await postJson('/auth/reset', {
      email: second.user.email,
      code,
      password: PASSWORD,
    });

    expect(reply.body.code).toBe('invalid_code');
  });
});

describe('replies are the same with and without an account', () => {
  test.each([
    '/auth/signup-code',
    '/auth/reset-code',
    '/auth/signin',
    '/auth/signup',
    '/auth/reset',
  ])('%s', async (path) => {
    const { user } = await signUp(server);
    const fields = {
      password: 'wrong password',
      code: '123456',
      displayName: 'A',
      hasAcceptedTerms: true,
    };

    const replyWithAccount = await postJson(path, { ...fields, email: user.email });
    const replyWithoutAccount = await postJson(path, { ...fields, email: createEmail() });

    expect(replyWithAccount).toEqual(replyWithoutAccount);
  });
});

test('PATCH /auth/user changes the display name', async () => {
  const session = await signUp(server);
  await server.sendRequest('PATCH', '/auth/user', { session, body: { displayName: ' New Name ' } });
  expect((await signIn(session.user.email)).body.user.displayName).toBe('New Name');
});
