import { MAX_PAGE_RECORDS, MAX_PUSH_BYTES, TARGET_PAGE_BYTES } from '@fishing-chart/core/api/sync';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createSpotRecord,
  pullRecords,
  pushRecords,
  readStoredFieldsById,
} from '../support/syncRecords';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let session;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  session = await server.createUser();
});

const pushPage = async (records, cursor = null) =>
  (await pushRecords(server, session, records, cursor)).body;
const pullPage = async (cursor = null) => (await pullRecords(server, session, cursor)).body;
const readSpots = () => readStoredFieldsById(server.context, session.user.id, 'spot');
const createSpotRecords = (count, overrides = {}) =>
  Array.from({ length: count }, () => createSpotRecord(overrides));

describe('pull', () => {
  test('an empty account has no cursor', async () => {
    expect(await pullPage()).toMatchObject({ cursor: null, hasMore: false, records: [] });
  });

  test('returns text exactly as it was pushed', async () => {
    const record = createSpotRecord({ name: 'Mākara "\\{NULL}\', 🐟', note: 'a\u0000b\ud800\n$1' });
    await pushPage([record]);

    expect((await pullPage()).records).toEqual([{ ...record, signature: expect.any(String) }]);
  });

  test('returns only what changed after the cursor', async () => {
    const { cursor } = await pushPage([createSpotRecord()]);
    const later = createSpotRecord();
    await pushPage([later], cursor);

    expect((await pullPage(cursor)).records).toMatchObject([{ id: later.id }]);
  });

  test('pages by record count', async () => {
    const { cursor } = await pushPage(createSpotRecords(MAX_PAGE_RECORDS));
    await pushPage(createSpotRecords(1), cursor);

    const first = await pullPage();
    const second = await pullPage(first.cursor);

    expect([first.records.length, first.hasMore]).toEqual([MAX_PAGE_RECORDS, true]);
    expect([second.records.length, second.hasMore]).toEqual([1, false]);
  });

  test('pages by size', async () => {
    await pushPage(createSpotRecords(400, { note: 'n'.repeat(1000) }));

    const first = await pullPage();
    const second = await pullPage(first.cursor);

    expect(first.records.length).toBeLessThan(TARGET_PAGE_BYTES / 1000);
    expect(new Set([...first.records, ...second.records].map(({ id }) => id)).size).toBe(400);
  });

  test('reports a commit id that the database does not hold', async () => {
    await pushPage(createSpotRecords(2));

    expect((await pullPage({ version: 1, commitId: randomUUID() })).status).toBe('unknown_commit');
  });
});

describe('push', () => {
  test('writes nothing from a stale cursor', async () => {
    const record = createSpotRecord();
    const { cursor } = await pushPage([record]);
    await pushPage([createSpotRecord()], cursor);

    const reply = await pushPage([{ ...record, fields: null }], cursor);

    expect(reply.status).toBe('stale_cursor');
    expect((await readSpots())[record.id]).toEqual(record.fields);
  });

  test('accepts exactly one of several concurrent pushes from one cursor', async () => {
    const replies = await Promise.all(createSpotRecords(5).map((record) => pushPage([record])));

    expect(replies.filter(({ status }) => status === 'ok')).toHaveLength(1);
    expect(Object.keys(await readSpots())).toHaveLength(1);
  });

  test('a delete erases the content and keeps the id', async () => {
    const record = { ...createSpotRecord(), fieldVersions: { name: { a: 1 } } };
    const { cursor } = await pushPage([record]);

    await pushPage([{ ...record, fields: null }], cursor);

    expect((await pullPage()).records).toEqual([
      { ...record, fields: null, fieldVersions: {}, signature: null },
    ]);
  });

  test('a deleted record cannot be written again in the same generation', async () => {
    const record = createSpotRecord();
    const { cursor } = await pushPage([{ ...record, fields: null }]);

    const reply = await pushPage([createSpotRecord(), record], cursor);

    expect(reply.rejections).toEqual([{ index: 1, reason: 'It was deleted on another device.' }]);
    expect((await readSpots())[record.id]).toBeNull();
  });

  test.each([
    ['an invalid field', createSpotRecord({ depthM: -1 }), /depthM: /],
    ['an unknown field', createSpotRecord({ color: 'red' } as object), /color/],
    ['an unknown kind', { ...createSpotRecord(), kind: 'constructor' }, /kind of record/],
    [
      'an oversized record',
      { ...createSpotRecord(), fieldVersions: { name: { ...Array(9000).fill(1) } } },
      /larger than 65536 bytes/,
    ],
  ])('rejects %s and stores the rest', async (_, invalid, expectedReason) => {
    const valid = createSpotRecord();

    const reply = await pushPage([invalid, valid]);

    expect(reply.rejections).toEqual([{ index: 0, reason: expect.stringMatching(expectedReason) }]);
    expect(await readSpots()).toEqual({ [valid.id]: valid.fields });
  });

  const duplicate = createSpotRecord();
  test.each([
    ['a malformed id', [{ ...duplicate, id: '1' }], 400, /^records\.0\.id: /],
    ['a repeated id', [duplicate, duplicate], 400, /same kind and id/],
    ['too many records', createSpotRecords(MAX_PAGE_RECORDS + 1), 400, /^records: .*1000/],
    ['an oversized body', ['x'.repeat(MAX_PUSH_BYTES)], 413, /larger than 1048576 bytes/],
  ])('refuses a request with %s', async (_, records, expectedStatus, expectedMessage) => {
    const reply = await server.server.inject({
      method: 'POST',
      url: '/sync/records',
      headers: { authorization: `Bearer ${session.accessToken}` },
      body: { cursor: null, records },
    });

    expect(reply.statusCode).toBe(expectedStatus);
    expect(reply.json().message).toMatch(expectedMessage);
  });
});

describe('another user', () => {
  test("pulls nothing, even with the owner's cursor", async () => {
    const { cursor } = await pushPage([createSpotRecord()]);
    const stranger = await server.createUser();

    expect((await pullRecords(server, stranger)).body.records).toEqual([]);
    expect(
      (await pullRecords(server, stranger, { ...cursor, version: 0 })).body.records,
    ).toBeUndefined();
  });

  test("cannot delete the owner's record by its id", async () => {
    const record = createSpotRecord();
    await pushPage([record]);

    await pushRecords(server, await server.createUser(), [{ ...record, fields: null }]);

    expect(await readSpots()).toEqual({ [record.id]: record.fields });
  });
});

test('a delete listener receives the deleted ids of its kind', async () => {
  const calls = [];
  server.context.recordHooks.addDeleteListener('spot', async (...args) => void calls.push(args));
  const tombstone = { ...createSpotRecord(), fields: null };

  await pushPage([createSpotRecord(), tombstone, { ...tombstone, kind: 'preferences' }]);

  expect(calls).toEqual([[session.user.id, [tombstone.id]]]);
});

test('deleting the account removes its records', async () => {
  await pushPage([createSpotRecord()]);

  await server.sendRequest('DELETE', '/auth/user', { session });

  expect(await readSpots()).toEqual({});
});
