import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { completeRestore } from '../../src/restore/completeRestore';
import { readDeletedUserIds } from '../../src/restore/deletionLog';
import { findTablesContaining, PASSWORD, signUp } from '../support/accounts';
import { acceptInvite, createCrewOfTwo, getCrewCode } from '../support/messages';
import { startRestorableServer } from '../support/restorableServer';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const postJson = (path, body) => server.sendRequest('POST', path, { body });

test('a session in the backup is ended', async () => {
  const { refreshToken } = await server.createUser();
  await completeRestore(server.context, []);
  expect((await postJson('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a password in the backup is refused, with the remedy', async () => {
  const { email } = (await signUp(server)).user;
  await completeRestore(server.context, []);
  expect(await postJson('/auth/signin', { email, password: PASSWORD })).toMatchObject({
    status: 401,
    body: { message: expect.stringContaining('Forgot password?') },
  });
});

test('a password reset opens the same account', async () => {
  const { user } = await signUp(server);
  const { email } = user;
  await completeRestore(server.context, []);

  await postJson('/auth/reset-code', { email });
  const code = server.inbox.findCode(email);

  expect((await postJson('/auth/reset', { email, code, password: PASSWORD })).body.user).toEqual(
    user,
  );
});

test('a crew invite in the backup is refused', async () => {
  const { owner, crewId } = await createCrewOfTwo(server);
  const code = await getCrewCode(server, owner, crewId);
  await completeRestore(server.context, []);
  expect((await acceptInvite(server, await server.createUser(), code)).status).toBe(404);
});

test('only an account that the log shows as deleted is deleted again', async () => {
  const server = await startRestorableServer();
  const { owner, member } = await createCrewOfTwo(server);
  await server.createBackup();
  await server.sendRequest('DELETE', '/auth/user', { session: owner });
  const { logLines } = server;
  await server.restoreBackup();

  await completeRestore(server.context, await readDeletedUserIds(logLines));

  expect(await findTablesContaining(server, owner.user.id)).toEqual([]);
  expect(await findTablesContaining(server, member.user.id)).toContain('users');
});

test('a compressed log is refused', async () => {
  const compressedLog = gzipSync('{"msg":"account deleted"}\n'.repeat(100)).toString();
  await expect(readDeletedUserIds([compressedLog])).rejects.toThrow('uncompressed');
});
