import { afterAll, describe, expect, test } from 'vitest';
import { findUser } from '../../src/accounts/users';
import { createEmail, findTablesContaining, getWrongCode } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { accountDeletion, database, sessions } = server.context;
afterAll(() => server.stop());

async function hasAccount(userId, executor = database) {
  return (await findUser(executor, 'id', userId)) !== undefined;
}

async function postForm(path, fields) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

describe('DELETE /auth/user', () => {
  test("ends another device's tokens at once", async () => {
    const session = await server.createUser();
    const otherSession = await sessions.createSession(
      await findUser(database, 'id', session.user.id),
    );

    await server.sendRequest('DELETE', '/auth/user', { session });

    await expect(sessions.verifyAccessToken(otherSession.accessToken)).rejects.toThrow('Sign in');
    await expect(sessions.refreshSession(otherSession.refreshToken)).rejects.toThrow('Sign in');
  });

  test('runs hooks before and after the row is deleted', async () => {
    const session = await server.createUser();
    const events = [];
    accountDeletion.addHook({
      beforeDelete: async (id, transaction) =>
        events.push(['before', await hasAccount(id, transaction)]),
      afterDelete: async (id) => events.push(['after', await hasAccount(id)]),
    });

    await server.sendRequest('DELETE', '/auth/user', { session });

    expect(events).toEqual([
      ['before', true],
      ['after', false],
    ]);
  });

  test('keeps the account when a hook fails, so that the user can retry', async () => {
    const session = await server.createUser();
    accountDeletion.addHook({
      async beforeDelete(userId) {
        if (userId === session.user.id) throw new Error('hook failed');
      },
    });

    expect((await server.sendRequest('DELETE', '/auth/user', { session })).status).toBe(500);
    expect(await hasAccount(session.user.id)).toBe(true);
  });
});

describe('the deletion page', () => {
  test('removes the address from every table once the code is entered', async () => {
    const { user } = await server.createUser();
    await postForm('/account/delete', { contact: user.email.toUpperCase() });
    const code = server.inbox.findCode(user.email);
    expect(await findTablesContaining(server, user.email)).toEqual(['users']);

    await postForm('/account/delete/confirm', { contact: user.email, code });

    expect(await findTablesContaining(server, user.email)).toEqual([]);
  });

  test('deletes an account by mobile number', async () => {
    const phone = '+64275550123';
    await server.sendRequest('POST', '/auth/phone-code', { body: { phone } });
    const { body } = await server.sendRequest('POST', '/auth/signin', {
      body: { phone, code: server.inbox.findCode(phone), hasAcceptedTerms: true },
    });

    await postForm('/account/delete', { contact: '027 555 0123' });
    await postForm('/account/delete/confirm', {
      contact: phone,
      code: server.inbox.findCode(phone),
    });

    expect(await hasAccount(body.user.id)).toBe(false);
  });

  test('refuses a wrong code', async () => {
    const { user } = await server.createUser();
    await postForm('/account/delete', { contact: user.email });
    const code = getWrongCode(server.inbox.findCode(user.email));

    const page = await postForm('/account/delete/confirm', { contact: user.email, code });

    expect(page).toContain('That code is wrong');
    expect(await hasAccount(user.id)).toBe(true);
  });

  test('refuses a code that was sent for another purpose', async () => {
    const { user } = await server.createUser();
    await server.sendRequest('POST', '/auth/reset-code', { body: { email: user.email } });
    const code = server.inbox.findCode(user.email);

    await postForm('/account/delete/confirm', { contact: user.email, code });

    expect(await hasAccount(user.id)).toBe(true);
  });

  test('is the same with and without an account', async () => {
    const requestPage = async (contact) =>
      (await postForm('/account/delete', { contact })).replaceAll(contact, '');
    const { user } = await server.createUser();
    expect(await requestPage(user.email)).toBe(await requestPage(createEmail()));
  });

  test('escapes typed text', async () => {
    const page = await postForm('/account/delete', { contact: '"><b>bold</b>' });
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;"');
  });
});
