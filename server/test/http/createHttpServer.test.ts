import { sql } from 'kysely';
import { EventEmitter, once } from 'node:events';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/database/database';
import { createHttpServer } from '../../src/http/createHttpServer';
import { createTestDatabase } from '../support/testDatabase';

const LATITUDE = '-36.81234';
const TOKEN = 'dG9rZW4tdGhhdC1tdXN0LW5ldmVyLWJlLWxvZ2dlZA';

const testDatabase = await createTestDatabase();
const database = openDatabase(testDatabase.url);
afterAll(async () => {
  await database.destroy();
  await testDatabase.drop();
});

/** Sends a request with a position in its path, query and body, and a token in its header. */
async function callHandler(handler, config = {}) {
  const logLines = [];
  const server = await createHttpServer({ logStream: { write: (line) => logLines.push(line) } });
  onTestFinished(() => server.close());
  server.post('/spots/:lat', { config }, handler);
  const response = await server.inject({
    method: 'POST',
    url: `/spots/${LATITUDE}?lat=${LATITUDE}`,
    headers: { authorization: `Bearer ${TOKEN}` },
    remoteAddress: '192.0.2.1',
    body: { lat: LATITUDE },
  });
  return {
    response,
    entries: logLines.map((line) => JSON.parse(line)),
    logText: logLines.join(''),
  };
}

describe('the log', () => {
  test("has one structured entry for a request, with the route's pattern", async () => {
    const { entries } = await callHandler(() => ({}));
    expect(entries).toMatchObject([
      { method: 'POST', route: '/spots/:lat', statusCode: 200, durationMs: expect.any(Number) },
    ]);
  });

  test('omits an unlogged route', async () => {
    expect((await callHandler(() => ({}), { isUnlogged: true })).entries).toEqual([]);
  });

  test("keeps an error's type, code, wording and stack", async () => {
    const { entries } = await callHandler(() => sql`SELECT ${LATITUDE}::uuid`.execute(database));
    expect(entries[0].err).toEqual({
      type: 'DatabaseError',
      code: '22P02',
      message: 'invalid input syntax for type uuid: [redacted]',
      stack: expect.stringContaining('    at '),
    });
  });

  test.each([
    ['success', () => ({})],
    ['a database error', () => sql`SELECT ${`{"lat": ${LATITUDE},}`}::jsonb`.execute(database)],
    ['a JSON error', () => JSON.parse(`[${LATITUDE},]`)],
    [
      'an error that names its input',
      () => Promise.reject(new Error(`${LATITUDE} ${TOKEN} a@example.com`)),
    ],
    ['a thrown string', () => Promise.reject(`bad latitude ${LATITUDE}`)],
    ['a second reply', (_request, reply) => void reply.send('first').send('second')],
  ])('holds no position, token or address after %s', async (_name, handler) => {
    const { logText } = await callHandler(handler);
    expect(logText).toContain('request completed');
    for (const text of ['36.81234', TOKEN, 'a@example.com', '192.0.2.1']) {
      expect(logText).not.toContain(text);
    }
  });
});

test("an unexpected error's details stay out of the reply", async () => {
  const { response } = await callHandler(() => sql`SELECT * FROM missing_table`.execute(database));
  expect(response.statusCode).toBe(500);
  expect(response.json()).toEqual({
    code: 'internal_error',
    message: 'The server had a problem. Try again shortly.',
  });
});

test('text that PostgreSQL cannot store gets a 400', async () => {
  const { response } = await callHandler(() => sql`SELECT ${'a\0b'}::text`.execute(database));
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain('U+0000');
});

test('closing answers a request in progress, and then drops its keep-alive connection', async () => {
  const events = new EventEmitter();
  const server = await createHttpServer({ logStream: { write: () => {} } });
  server.get('/slow', async () => {
    events.emit('started');
    await once(events, 'released');
    return 'finished';
  });
  const pendingResponse = fetch(`${await server.listen({ host: '127.0.0.1', port: 0 })}/slow`);
  await once(events, 'started');

  const onClosed = vi.fn();
  server.close(onClosed);
  await vi.waitUntil(() => !server.server.listening, { timeout: 30_000 });
  events.emit('released');

  expect(await (await pendingResponse).text()).toBe('finished');
  await expect.poll(() => onClosed, { timeout: 30_000 }).toHaveBeenCalled();
});
