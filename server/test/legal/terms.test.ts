import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findUser } from '../../src/accounts/users';
import { TERMS_VERSION } from '../../src/legal/termsPage';
import { createEmail, createPhone, PASSWORD } from '../support/accounts';
import { startTestServer, type TestServer } from '../support/testServer';

const NOW_MS = Date.UTC(2027, 1, 1);
let server: TestServer;

beforeAll(async () => {
  const operator = { name: 'Rods & <Reels>', email: 'help@example.com' };
  server = await startTestServer({ operator, now: () => NOW_MS });
});
afterAll(() => server.stop());

describe.each([
  {
    channel: 'email',
    createRecipient: createEmail,
    codePath: '/auth/signup-code',
    path: '/auth/signup',
  },
  {
    channel: 'phone',
    createRecipient: createPhone,
    codePath: '/auth/phone-code',
    path: '/auth/signin',
  },
] as const)('sign-up by $channel', ({ channel, createRecipient, codePath, path }) => {
  async function signUp(hasAcceptedTerms) {
    const recipient = createRecipient();
    await server.sendRequest('POST', codePath, { body: { [channel]: recipient } });
    const code = server.inbox.findCode(recipient);
    const { status } = await server.sendRequest('POST', path, {
      body: { [channel]: recipient, code, password: PASSWORD, displayName: 'A', hasAcceptedTerms },
    });
    return { status, user: await findUser(server.context.database, channel, recipient) };
  }

  test('records which terms were accepted, and when', async () => {
    expect((await signUp(true)).user).toMatchObject({
      terms_version: TERMS_VERSION,
      terms_accepted_at: new Date(NOW_MS),
    });
  });

  test.each([false, undefined])('is refused when hasAcceptedTerms is %s', async (value) => {
    expect(await signUp(value)).toEqual({ status: 400, user: undefined });
  });
});

test.each(['/terms', '/privacy'])('%s names the operator, as text', async (path) => {
  const { body } = await server.sendRequest('GET', path);
  expect(body).toContain('Rods &amp; &lt;Reels&gt;');
  expect(body).toContain('mailto:help@example.com');
});
