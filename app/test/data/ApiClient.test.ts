import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { ApiClient } from '../../src/data/ApiClient';
import { SignInRequiredError, UnreachableError } from '../../src/data/apiErrors';
import { ManualClock } from '../support/ManualClock';

const REQUEST = { method: 'GET', path: '/value' } as const;
const replySchema = z.object({ value: z.number() });

function createClient(respond) {
  const clock = new ManualClock();
  const fetch = vi.fn(async (_url, init) => respond(init));
  const credentials = {
    getAccessToken: () => 'old',
    refreshAccessToken: async () => 'new',
    requireSignIn: vi.fn(),
  };
  const network = { serverUrl: 'https://chart.example', fetch };
  return { client: new ApiClient({ clock, network }, credentials), clock, fetch, credentials };
}

function createRefusal(status) {
  return Response.json({ code: 'refused', message: 'From the server.' }, { status });
}

test.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ["a captive portal's page", () => new Response('<html>')],
  ["a proxy's 502", () => new Response('Bad Gateway', { status: 502 })],
  ["a proxy's 401", () => new Response('Unauthorized', { status: 401 })],
])('%s counts as unreachable', async (_name, respond) => {
  await expect(createClient(respond).client.sendRequest(REQUEST)).rejects.toThrow(UnreachableError);
});

test('a reply that does not match its schema is rejected', async () => {
  const { client } = createClient(() => Response.json({ value: 'text' }));
  await expect(client.requestJson(REQUEST, replySchema)).rejects.toThrow(UnreachableError);
});

test('a request is aborted at its timeout', async () => {
  const { client, clock, fetch } = createClient(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const outcome = client.sendRequest({ ...REQUEST, timeoutMs: 5000 }).catch((error) => error);

  await clock.advance(4999);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(false);
  await clock.advance(1);
  expect(await outcome).toBeInstanceOf(UnreachableError);
});

test.each([
  [400, false],
  [429, true],
  [503, true],
])("status %i is a refusal with the server's message", async (status, isTransient) => {
  const { client } = createClient(() => createRefusal(status));
  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    status,
    isTransient,
    message: 'From the server.',
  });
});

test('bytes pass unchanged in both directions', async () => {
  const { client } = createClient(({ body }) => new Response(body));
  const upload = { contentType: 'image/jpeg', bytes: Uint8Array.of(0, 255, 128) };
  expect(await client.requestBytes({ method: 'PUT', path: '/echo', upload })).toEqual(upload.bytes);
});

describe('a 401', () => {
  test('is retried with a refreshed token', async () => {
    const { client } = createClient(({ headers }) =>
      headers.authorization === 'Bearer new' ? Response.json({ value: 1 }) : createRefusal(401),
    );
    expect(await client.requestJson(REQUEST, replySchema)).toEqual({ value: 1 });
  });

  test('on the retry requires sign-in', async () => {
    const { client, fetch, credentials } = createClient(() => createRefusal(401));
    await expect(client.sendRequest(REQUEST)).rejects.toThrow(SignInRequiredError);
    expect(fetch).toHaveBeenCalledTimes(2);
    expect(credentials.requireSignIn).toHaveBeenCalledWith('new');
  });
});
