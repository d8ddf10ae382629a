import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createCatchWithPhoto,
  createGeotaggedPhoto,
  getLinkPath,
  inspectPhoto,
  pushCatch,
  uploadPhoto,
} from '../support/catchPhotos';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let session, catchId, photoId, directory;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  session = await server.createUser();
  ({ catchId, photoId } = await createCatchWithPhoto(server, session));
  directory = join(server.mediaDirectory, 'catches', session.user.id);
});

async function getStatus(path) {
  return (await server.sendRequest('GET', path, { session })).status;
}

async function createLinkPath(viewer) {
  const path = `/media/catches/${catchId}/link?ownerId=${session.user.id}`;
  return getLinkPath((await server.sendRequest('GET', path, { session: viewer })).body.url);
}

describe('uploading', () => {
  test('a geotagged, rotated photo is stored upright, resized and without metadata', async () => {
    const original = await createGeotaggedPhoto(2400, 1800);
    expect((await inspectPhoto(original)).metadataNames).toEqual(['exif', 'xmp', 'orientation']);

    await uploadPhoto(server, session, catchId, original);

    const inspectFile = (name) => inspectPhoto(readFileSync(join(directory, name)));
    const expected = { format: 'jpeg', topRightColor: 'red', metadataNames: [] };
    expect(await inspectFile(`${catchId}.jpg`)).toEqual({ ...expected, width: 1200, height: 1600 });
    expect(await inspectFile(`${catchId}.thumbnail.jpg`)).toEqual({
      ...expected,
      width: 240,
      height: 320,
    });
  });

  test.each([
    ['text', async () => Buffer.from('not a photo')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a truncated JPEG', async () => (await createGeotaggedPhoto()).subarray(0, -300)],
    ['an empty file', async () => Buffer.alloc(0)],
  ])('%s is refused', async (_name, createBytes) => {
    const response = await uploadPhoto(server, session, catchId, await createBytes());

    expect(await response.json()).toMatchObject({ code: 'not_a_photo' });
  });

  test('too many pixels are refused from the header', async () => {
    const bytes = await createGeotaggedPhoto();
    const frameHeaderIndex = bytes.lastIndexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(30_000, frameHeaderIndex + 5);
    bytes.writeUInt16BE(30_000, frameHeaderIndex + 7);

    const response = await uploadPhoto(server, session, catchId, bytes);

    expect(response.status).toBe(413);
    expect((await response.json()).message).toContain('50 megapixels');
  });

  test('too many bytes are refused before the body is sent', async () => {
    const upload = request(`${server.url}/media/catches/${catchId}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${session.accessToken}`,
        'content-type': 'image/jpeg',
        'content-length': 20_000_001,
      },
    });
    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });

  test('a late upload of a replaced photo is refused', async () => {
    await pushCatch(server, session, catchId, { photoId: randomUUID() });
    const bytes = await createGeotaggedPhoto();

    const response = await uploadPhoto(server, session, catchId, bytes, `?photoId=${photoId}`);

    expect(response.status).toBe(404);
  });
});

describe('reading', () => {
  test('the previous photo is not served while its replacement is pending', async () => {
    await pushCatch(server, session, catchId, { photoId: randomUUID() });

    expect(await getStatus(`/media/catches/${catchId}`)).toBe(404);
    expect(await getStatus(`/media/catches/${catchId}?photoId=${photoId}`)).toBe(404);
  });

  test('text in other fields does not affect which photo a catch refers to', async () => {
    await pushCatch(server, session, catchId, { photoId, species: '"photoId":"x"', note: '\0' });

    expect(await getStatus(`/media/catches/${catchId}`)).toBe(200);
  });

  test('a photo whose file is lost is not listed', async () => {
    rmSync(join(directory, `${catchId}.jpg`));

    const reply = await server.sendRequest('GET', '/media/catches', { session });

    expect(reply.body.photoIds).toEqual([]);
  });

  test('a signed link works for one hour', async () => {
    const path = await createLinkPath(session);

    server.advanceClock(59 * MINUTE_MS);
    expect((await server.sendRequest('GET', path)).headers.get('content-type')).toBe('image/jpeg');
    server.advanceClock(MINUTE_MS);
    expect((await server.sendRequest('GET', path)).status).toBe(403);
  });

  test('a signed link stops working when its viewer loses access', async () => {
    const viewer = await server.createUser();
    const admittedIds = new Set([viewer.user.id]);
    server.context.photoAccess.addCheck(async ({ viewerId }) => admittedIds.has(viewerId));
    const path = await createLinkPath(viewer);
    expect((await server.sendRequest('GET', path)).status).toBe(200);

    admittedIds.clear();

    expect((await server.sendRequest('GET', path)).status).toBe(404);
  });
});

describe('removal', () => {
  test('deleting a catch removes only its own files', async () => {
    const other = await createCatchWithPhoto(server, session);

    await pushCatch(server, session, catchId, null);

    expect(readdirSync(directory)).toEqual([
      `${other.catchId}.jpg`,
      `${other.catchId}.thumbnail.jpg`,
    ]);
  });

  test('the sweep removes only a photo that its catch no longer refers to', async () => {
    const other = await createCatchWithPhoto(server, session);
    await pushCatch(server, session, catchId, { photoId: null });

    await server.context.photoStorage.removeUnusedPhotos();

    expect(readdirSync(directory)).toEqual([
      `${other.catchId}.jpg`,
      `${other.catchId}.thumbnail.jpg`,
    ]);
  });

  test('deleting an account removes its directory', async () => {
    await server.context.accountDeletion.deleteAccount(session.user.id);

    expect(existsSync(directory)).toBe(false);
  });
});
