import { DAY_MS, MINUTE_MS } from '@fishing-chart/core/time/durations';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { MAX_SESSIONS_PER_USER } from '../../src/accounts/Sessions';
import { findUser } from '../../src/accounts/users';
import { signUp } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function refreshSession({ refreshToken }) {
  return server.sendRequest('POST', '/auth/refresh', { body: { refreshToken } });
}

function signOut({ refreshToken }) {
  return server.sendRequest('POST', '/auth/signout', { body: { refreshToken } });
}

function verifyAccessToken(accessToken) {
  return server.context.sessions.verifyAccessToken(accessToken);
}

describe('createSession', () => {
  const { database, sessions } = server.context;

  test('refuses a sign-in whose password was reset while it was being verified', async () => {
    const { email } = (await signUp(server)).user;
    const userBeforeReset = await findUser(database, 'email', email);
    await server.sendRequest('POST', '/auth/reset-code', { body: { email } });
    const body = { email, code: server.inbox.findCode(email), password: 'new password' };
    await server.sendRequest('POST', '/auth/reset', { body });

    await expect(sessions.createSession(userBeforeReset)).rejects.toMatchObject({
      statusCode: 401,
    });
  });

  test('ends only the oldest session once the account is at its limit', async () => {
    const oldest = await server.createUser();
    const user = await findUser(database, 'id', oldest.user.id);
    server.advanceClock(MINUTE_MS);
    const second = await sessions.createSession(user);

    for (let count = 1; count < MAX_SESSIONS_PER_USER; count++) await sessions.createSession(user);

    expect((await refreshSession(oldest)).status).toBe(401);
    expect((await refreshSession(second)).status).toBe(200);
  });
});

describe('access tokens', () => {
  test('name the user in `sub`', async () => {
    const { user, accessToken } = await server.createUser();
    expect(decodeJwt(accessToken).sub).toBe(user.id);
    expect(await verifyAccessToken(accessToken)).toMatchObject({ userId: user.id });
  });

  test('expire after 15 minutes', async () => {
    const { accessToken } = await server.createUser();
    server.advanceClock(15 * MINUTE_MS);
    await expect(verifyAccessToken(accessToken)).rejects.toMatchObject({ statusCode: 401 });
  });

  test('expire even after they have been accepted', async () => {
    const { accessToken } = await server.createUser();
    await verifyAccessToken(accessToken);
    server.advanceClock(15 * MINUTE_MS);
    await expect(verifyAccessToken(accessToken)).rejects.toMatchObject({ statusCode: 401 });
  });

  test('end at sign-out even after they have been accepted', async () => {
    const session = await server.createUser();
    await verifyAccessToken(session.accessToken);
    await signOut(session);
    await expect(verifyAccessToken(session.accessToken)).rejects.toMatchObject({ statusCode: 401 });
  });

  test('are rejected without a signature', async () => {
    const { accessToken } = await server.createUser();
    const unsignedToken = new UnsecuredJWT(decodeJwt(accessToken)).encode();
    await expect(verifyAccessToken(unsignedToken)).rejects.toMatchObject({ statusCode: 401 });
  });

  test("are rejected with another token's signature", async () => {
    const [header, payload] = (await server.createUser()).accessToken.split('.');
    const [, , signature] = (await server.createUser()).accessToken.split('.');
    const alteredToken = [header, payload, signature].join('.');
    await expect(verifyAccessToken(alteredToken)).rejects.toMatchObject({ statusCode: 401 });
  });
});

describe('POST /auth/refresh', () => {
  test('rotates the refresh token', async () => {
    const session = await server.createUser();
    const { body } = await refreshSession(session);
    expect(body.refreshToken).not.toBe(session.refreshToken);
    expect(await verifyAccessToken(body.accessToken)).toMatchObject({ userId: session.user.id });
  });

  test('accepts the same token again, 180 days after a lost reply', async () => {
    const session = await server.createUser();
    await refreshSession(session);
    server.advanceClock(180 * DAY_MS);
    expect((await refreshSession(session)).status).toBe(200);
  });

  test('keeps the new token valid when a duplicate request arrives late', async () => {
    const session = await server.createUser();
    const { body: refreshed } = await refreshSession(session);
    await refreshSession(session);
    expect((await refreshSession(refreshed)).status).toBe(200);
  });

  test('ends the session when a token is reused after its successor', async () => {
    const first = await server.createUser();
    const { body: second } = await refreshSession(first);
    const { body: third } = await refreshSession(second);
    expect((await refreshSession(first)).status).toBe(401);
    expect((await refreshSession(third)).status).toBe(401);
  });

  test('refuses a session that was idle for 400 days', async () => {
    const session = await server.createUser();
    server.advanceClock(400 * DAY_MS);
    expect((await refreshSession(session)).status).toBe(401);
  });

  test('refuses a malformed token', async () => {
    expect((await refreshSession({ refreshToken: 'not a token' })).status).toBe(401);
  });

  test('accepts a token issued before the secret was changed', async () => {
    const { refreshToken } = await server.createUser();
    const { databaseUrl } = server.context;
    const restarted = await startTestServer({ databaseUrl, secret: 'a different secret' });
    const reply = await restarted.sendRequest('POST', '/auth/refresh', { body: { refreshToken } });
    await restarted.stop();
    expect(reply.status).toBe(200);
  });
});

describe('POST /auth/signout', () => {
  test('ends both tokens at once', async () => {
    const session = await server.createUser();
    await signOut(session);
    await expect(verifyAccessToken(session.accessToken)).rejects.toMatchObject({ statusCode: 401 });
    expect((await refreshSession(session)).status).toBe(401);
  });

  test('is idempotent', async () => {
    const session = await server.createUser();
    await signOut(session);
    expect((await signOut(session)).status).toBe(204);
  });
});
