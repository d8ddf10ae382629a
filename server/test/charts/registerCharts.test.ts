import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/testServer';

const FILE_NAME = 'gulf.0123456789abcdef.pmtiles';
const FILE_URL = `/charts/${FILE_NAME}`;
const CONTENT = '0123456789';

let packsDirectory: string;
let server: TestServer;

beforeAll(async () => {
  packsDirectory = await mkdtemp(path.join(tmpdir(), 'packs-'));
  await writeFile(path.join(packsDirectory, FILE_NAME), CONTENT);
  await writeFile(path.join(packsDirectory, 'notes.txt'), 'private');
  server = await startTestServer({ packsDirectory });
});

afterAll(async () => {
  await server.stop();
  await rm(packsDirectory, { recursive: true });
});

function getFile(headers = {}) {
  return server.sendRequest('GET', FILE_URL, { headers });
}

describe('a pack file', () => {
  it('is public, immutable and not encoded', async () => {
    const { body, headers } = await getFile({ 'accept-encoding': 'gzip, br' });
    expect(body).toBe(CONTENT);
    expect(headers.get('cache-control')).toContain('immutable');
    expect(headers.get('content-encoding')).toBeNull();
  });

  it('answers HEAD with its length, range support and a strong ETag', async () => {
    const { headers } = await server.sendRequest('HEAD', FILE_URL);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-length': '10',
      'accept-ranges': 'bytes',
      etag: `"${FILE_NAME}+0"`,
    });
  });

  it.each([
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=2-4', '234', 'bytes 2-4/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
    ['bytes=8-99', '89', 'bytes 8-9/10'],
  ])('answers %s with 206', async (range, expectedBody, expectedContentRange) => {
    const reply = await getFile({ range });
    expect(reply).toMatchObject({ status: 206, body: expectedBody });
    expect(reply.headers.get('content-range')).toBe(expectedContentRange);
  });

  it('answers a range past the end with an uncached 416', async () => {
    const { status, headers } = await getFile({ range: 'bytes=10-' });
    expect(status).toBe(416);
    expect(headers.get('content-range')).toBe('bytes */10');
    expect(headers.get('cache-control') ?? '').not.toContain('immutable');
  });

  it.each(['pages=1-2', 'nonsense', 'bytes=0-1,5-6'])('ignores the range %s', async (range) => {
    expect(await getFile({ range })).toMatchObject({ status: 200, body: CONTENT });
  });

  it.each([
    [`"${FILE_NAME}+0"`, 206],
    ['"another"', 200],
  ])('answers If-Range %s with %i', async (etag, expectedStatus) => {
    expect((await getFile({ range: 'bytes=7-', 'if-range': etag })).status).toBe(expectedStatus);
  });

  it.each([
    ['gulf.ffffffffffffffff.pmtiles', 404],
    ['notes.txt', 400],
    [`..%2F${FILE_NAME}`, 400],
  ])('answers the name %s with %i', async (fileName, expectedStatus) => {
    expect((await server.sendRequest('GET', `/charts/${fileName}`)).status).toBe(expectedStatus);
  });
});

describe('the tail of a pack file', () => {
  it.each([
    [7, '789'],
    [10, ''],
    [99, ''],
  ])('from offset %i is a whole resource', async (offset, expectedBody) => {
    const reply = await server.sendRequest('GET', `${FILE_URL}?offset=${offset}`);
    expect(reply).toMatchObject({ status: 200, body: expectedBody });
  });

  it('takes a range relative to the offset', async () => {
    const headers = { range: 'bytes=1-' };
    const reply = await server.sendRequest('GET', `${FILE_URL}?offset=7`, { headers });
    expect([reply.body, reply.headers.get('content-range')]).toEqual(['89', 'bytes 1-2/3']);
  });

  it.each(['-1', '1.5', 'end'])('refuses the offset %s', async (offset) => {
    expect((await server.sendRequest('GET', `${FILE_URL}?offset=${offset}`)).status).toBe(400);
  });
});

describe('the catalogue', () => {
  it('is revalidated, and changes without a restart', async () => {
    const url = '/charts/catalogue.json';
    await writeFile(path.join(packsDirectory, 'catalogue.json'), '{"build":1}');
    const headers = { 'if-none-match': (await server.sendRequest('GET', url)).headers.get('etag') };
    expect((await server.sendRequest('GET', url, { headers })).status).toBe(304);

    await writeFile(path.join(packsDirectory, 'catalogue.json'), '{"build":2}');
    expect((await server.sendRequest('GET', url, { headers })).body).toEqual({ build: 2 });
  });
});
