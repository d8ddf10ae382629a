import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

test.each([
  ['truncated JSON', 'application/json', '{"email":', 400, /not valid JSON/],
  ['an empty body', 'application/json', '', 400, /cannot be empty/],
  ['an array', 'application/json', '[]', 400, /^body: .*expected object/],
  ['deep nesting', 'application/json', '['.repeat(8000) + ']'.repeat(8000), 400, /^body: /],
  ['a missing field', 'application/json', '{}', 400, /^email: /],
  [
    'a field of the wrong type',
    'application/json',
    '{"email":1}',
    400,
    /^email: .*expected string/,
  ],
  [
    'a line break in an address',
    'application/json',
    '{"email":"a@b.nz\\nBcc: c@d.nz"}',
    400,
    /^email: /,
  ],
  ['a form', 'application/x-www-form-urlencoded', 'email=a@b.nz', 415, /Unsupported Media Type/],
])(
  '%s gets a 4xx that names the cause',
  async (_name, contentType, body, expectedStatus, expectedMessage) => {
    const response = await fetch(`${server.url}/auth/signup-code`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(expectedMessage),
    });
  },
);

test('an oversized body is refused from its headers, before it is sent', async () => {
  const request = sendHttpRequest(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 1e9 },
  });
  request.flushHeaders();

  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(413);
  expect(await readJson(response)).toEqual({
    code: 'request_too_large',
    message: 'The request body is larger than 16384 bytes.',
  });
  request.destroy();
});

test('oversized headers get a 431', async () => {
  const headers = { 'x-padding': 'x'.repeat(20_000) };
  expect((await server.sendRequest('GET', '/health/live', { headers })).status).toBe(431);
});

test('a malformed URL gets a 400', async () => {
  expect(await server.sendRequest('GET', '/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

test('an unknown route gets a 404', async () => {
  expect(await server.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test.each(['/account/delete', '/sync/records', '/unknown'])(
  '%s has security headers',
  async (path) => {
    const { headers } = await server.sendRequest('GET', path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  },
);

test('an authenticated reply is not cacheable', async () => {
  const { headers } = await server.sendRequest('GET', '/sync/records', {
    session: await server.createUser(),
  });
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a reply that holds tokens is not cacheable', async () => {
  const { refreshToken } = await server.createUser();
  const { headers } = await server.sendRequest('POST', '/auth/refresh', { body: { refreshToken } });
  expect(headers.get('cache-control')).toBe('no-store');
});
