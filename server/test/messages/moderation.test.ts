import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { addMessageTables } from '../../src/messages/tables';
import { listReports, resolveReport } from '../../src/moderation/reports';
import { reinstateUser } from '../../src/moderation/suspensions';
import {
  createCrewOfTwo,
  findDirectConversation,
  getTexts,
  listConversations,
  postMessage,
  readTexts,
} from '../support/messages';
import { pullRecords } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';
import { TestSocket } from '../support/TestSocket';

const server = await startTestServer();
const database = addMessageTables(server.context.database);
afterAll(() => server.stop());

describe('blocking', () => {
  async function createCrewWithBlockedMember() {
    const crew = await createCrewOfTwo(server);
    await server.sendRequest('PUT', `/blocks/${crew.member.user.id}`, { session: crew.owner });
    return crew;
  }

  test('stops direct messages both ways', async () => {
    const { owner, member } = await createCrewWithBlockedMember();
    const { id } = await findDirectConversation(server, owner, member);
    expect((await postMessage(server, member, id, 'Hello')).status).toBe(403);
    expect((await postMessage(server, owner, id, 'Hello')).status).toBe(403);
  });

  test("hides the blocked member's crew messages from history and the socket", async () => {
    const { owner, member, crewId } = await createCrewWithBlockedMember();
    const socket = await TestSocket.subscribe(server.url, owner);
    await postMessage(server, member, crewId, 'Hidden');
    await postMessage(server, owner, crewId, 'Own');
    expect(getTexts(await socket.waitForMessages(1))).toEqual(['Own']);
    expect(await readTexts(server, owner, crewId)).toEqual(['Own']);
  });

  test("does not show in the blocked user's conversations", async () => {
    const { owner, member } = await createCrewOfTwo(server);
    const expected = await listConversations(server, member);
    await server.sendRequest('PUT', `/blocks/${member.user.id}`, { session: owner });
    expect(await listConversations(server, member)).toEqual(expected);
  });

  test('unblocking shows the messages again', async () => {
    const { owner, member, crewId } = await createCrewWithBlockedMember();
    await postMessage(server, member, crewId, 'Hidden');
    await server.sendRequest('DELETE', `/blocks/${member.user.id}`, { session: owner });
    expect(await readTexts(server, owner, crewId)).toEqual(['Hidden']);
  });
});

describe('reports', () => {
  async function createReport(content = 'Rude') {
    const crew = await createCrewOfTwo(server);
    const message = (await postMessage(server, crew.member, crew.crewId, content)).body;
    await server.sendRequest('POST', '/reports', {
      session: crew.owner,
      body: { messageId: message.id, reason: 'abuse' },
    });
    return { ...crew, report: (await listReports(database)).at(-1) };
  }

  function runReportsCommand(...args) {
    return promisify(execFile)('npm', ['run', '--silent', 'reports', '--', ...args], {
      cwd: join(import.meta.dirname, '../../..'),
      env: { ...process.env, DATABASE_URL: server.context.databaseUrl },
    });
  }

  test('a reported spot shows the operator its words but not its position', async () => {
    const spot = { ...createSpotFields({ name: 'Rude name' }), id: randomUUID() };
    const { report } = await createReport({ kind: 'spot', spot });
    expect(report.content.spot.name).toBe('Rude name');
    expect(report.content.spot).not.toHaveProperty('position');
  });

  test('a report sends the operator an e-mail without its content', async () => {
    server.inbox.messages.length = 0;
    await createReport('Rude');
    expect(server.inbox.messages).toMatchObject([
      { to: 'support@example.com', text: expect.not.stringContaining('Rude') },
    ]);
  });

  test('dismissing closes the report and keeps the message', async () => {
    const { owner, crewId, report } = await createReport();
    await resolveReport(database, report.id, 'dismiss');
    expect(await listReports(database)).not.toContainEqual(report);
    expect(await readTexts(server, owner, crewId)).toEqual(['Rude']);
  });

  test('a suspended user cannot message or invite, but still syncs', async () => {
    const { member, crewId, report } = await createReport();
    await resolveReport(database, report.id, 'suspend');
    expect((await postMessage(server, member, crewId, 'Again')).body.code).toBe('suspended');
    expect((await server.sendRequest('POST', '/invites', { session: member })).body.code).toBe(
      'suspended',
    );
    expect((await pullRecords(server, member)).status).toBe(200);
  });

  test('a reinstated user can message again', async () => {
    const { member, crewId, report } = await createReport();
    await resolveReport(database, report.id, 'suspend');
    await reinstateUser(database, member.user.id);
    expect((await postMessage(server, member, crewId, 'Sorry')).status).toBe(200);
  });

  test('the command lists a report and removes its message', async () => {
    const { owner, crewId } = await createReport();
    const report = JSON.parse((await runReportsCommand('list')).stdout).at(-1);
    expect(report).toMatchObject({
      reason: 'abuse',
      senderName: 'Member',
      content: { text: 'Rude' },
    });

    await runReportsCommand('remove', String(report.id));
    expect(await readTexts(server, owner, crewId)).toEqual([]);
  });
});
