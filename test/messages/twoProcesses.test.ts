import {
  createCrewOfTwo,
  getTexts,
  postMessage,
  readTexts,
} from '@fishing-chart/server/test-support/messages';
import { startServerProcess } from '@fishing-chart/server/test-support/serverProcess';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { TestSocket } from '@fishing-chart/server/test-support/TestSocket';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openMessageClient } from '../support/messageClient';

const server = await startTestServer();
afterAll(() => server.stop());

async function startSecondProcess() {
  const secondProcess = await startServerProcess(server.context.databaseUrl);
  onTestFinished(() => secondProcess.stop());
  return secondProcess;
}

test('a message sent to one process arrives through the other', async () => {
  const { owner, member, crewId } = await createCrewOfTwo(server);
  const socket = await TestSocket.subscribe((await startSecondProcess()).url, member, crewId);
  await postMessage(server, owner, crewId, 'Across');
  expect(getTexts(await socket.waitForMessages(1))).toEqual(['Across']);
});

test('killing the process that sender and recipient are using loses and repeats nothing', async () => {
  const { owner, member, crewId } = await createCrewOfTwo(server);
  const secondProcess = await startSecondProcess();
  const sender = await openMessageClient(secondProcess.url, owner);
  const recipient = await openMessageClient(secondProcess.url, member);
  const survivingSocket = await TestSocket.subscribe(server.url, member);
  const texts = Array.from({ length: 30 }, (_, index) => `Text ${index}`);
  for (const text of texts) await sender.sendText(crewId, text);

  await survivingSocket.waitForMessages(10);
  // As a load balancer would, for new connections.
  sender.network.serverUrl = recipient.network.serverUrl = server.url;
  await secondProcess.kill();
  await sender.sync.syncNow();

  await recipient.waitForTexts(crewId, texts);
  expect(getTexts(await survivingSocket.waitForMessages(texts.length))).toEqual(texts);
  expect(await readTexts(server, member, crewId)).toEqual(texts);
});
