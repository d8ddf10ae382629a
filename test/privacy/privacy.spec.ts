import { expect, test, type BrowserContext, type Request } from '@playwright/test';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { Phone } from '../support/Phone';
import { Site } from '../support/Site';
import { createMarkerPhoto, MARKER_POSITION, runMarkerJourney } from './markerJourney';
import { containsPosition } from './positionDetector';

// The app workspace is CommonJS, from which Playwright's loader cannot import by name.
const require = createRequire(import.meta.url);
const { createRecordingSentry } = require('@fishing-chart/app/test-support/sentryClient');

// The journey runs once, and each test examines one kind of trace that it left.
test.describe.configure({ mode: 'default' });

const JOURNEY_TIMEOUT_MS = 360_000;

const sentry = createRecordingSentry();
const requests: Request[] = [];
const socketUrls: string[] = [];
let site: Site;
let context: BrowserContext;
let phone: Phone;
let linkUrl: string;

test.beforeAll(async ({ browser }) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  site = await Site.start();
  context = await browser.newContext();
  context.on('request', (request) => requests.push(request));
  context.on('page', (page) => page.on('websocket', (socket) => socketUrls.push(socket.url())));
  phone = new Phone(await context.newPage(), site);
  phone.page.on('pageerror', (error) => sentry.scope.captureException(error));
  linkUrl = await runMarkerJourney(phone, site);
});

test.afterAll(async () => {
  await context.close();
  await site.close();
});

function containsMarker(data: string | Uint8Array) {
  return containsPosition(data, MARKER_POSITION);
}

function selectRows(table: string) {
  return site.backend.context.database.selectFrom(table).selectAll().execute();
}

test.describe('the detector finds the marker position in', () => {
  test('the records that the user synced', async () => {
    const records = await selectRows('records');
    const matches = records.filter(({ fields }) => containsMarker(JSON.stringify(fields)));
    expect(matches.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['spot', 'trip', 'catch']),
    );
  });

  test('the share link', () => {
    expect(containsMarker(linkUrl)).toBe(true);
  });

  test('the original photo', async () => {
    expect(containsMarker(await createMarkerPhoto())).toBe(true);
  });

  test('each error, before it is scrubbed', () => {
    expect(phone.errors.map(containsMarker)).toEqual([true, true, true]);
  });
});

test.describe('the marker position is in no', () => {
  test('server log line', () => {
    expect(site.logLines).toContainEqual(expect.stringContaining('invalid input syntax'));
    expect(site.logLines.filter(containsMarker)).toEqual([]);
  });

  test('crash report', async () => {
    const reports = await sentry.listRequestBodies();
    expect(reports).toHaveLength(3);
    expect(reports.filter(containsMarker)).toEqual([]);
  });

  test('request URL or header', () => {
    const urls = [...requests.map((request) => request.url()), ...socketUrls];
    const headers = requests.flatMap((request) => Object.values(request.headers()));
    expect(urls).toContainEqual(expect.stringContaining('/forecast/area'));
    expect([...urls, ...new Set(headers)].filter(containsMarker)).toEqual([]);
  });

  test('request body, apart from sync', () => {
    const matches = requests.filter((request) => containsMarker(request.postDataBuffer() ?? ''));
    const paths = matches.map((request) => new URL(request.url()).pathname);
    expect([...new Set(paths)]).toEqual(['/sync/records']);
  });

  test('catch card', async () => {
    const messages = await selectRows('messages');
    expect(messages).toMatchObject([{ content: { kind: 'catch' } }]);
    expect(containsMarker(JSON.stringify(messages))).toBe(false);
  });

  test('photo, as uploaded or as stored', async () => {
    const uploads = requests.filter(
      (request) => request.headers()['content-type'] === 'image/jpeg',
    );
    const paths = await readdir(site.mediaDirectory, { recursive: true });
    const photos = await Promise.all([
      ...uploads.map((request) => request.postDataBuffer()),
      ...paths
        .filter((path) => path.endsWith('.jpg'))
        .map((path) => readFile(join(site.mediaDirectory, path))),
    ]);
    expect(photos.map(containsMarker)).toEqual([false, false, false]);
  });
});

test('the app and the landing page contact no host but the server', () => {
  const urls = [...requests.map((request) => request.url()), ...socketUrls];
  const origins = urls.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([site.url, site.url.replace('http', 'ws')]);
});
