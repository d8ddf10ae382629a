import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { executeStatement } from '../src/database/provision';
import { startRecordingServer, startSmtpServer } from './support/deliveryServers';
import { createTestDatabase, reserveTestDatabase } from './support/testDatabase';

/** Runs `npm start` on an empty database, with a loopback server for every outside service. */
async function spawnServer(overrides = {}, npmArguments = ['start']) {
  const database = reserveTestDatabase();
  await database.createEmpty();
  onTestFinished(() => database.drop());
  const smtpServer = await startSmtpServer();
  const smsGateway = await startRecordingServer(201);
  const forecastServer = await startRecordingServer(404);

  const child = spawn('npm', ['--silent', ...npmArguments], {
    cwd: join(import.meta.dirname, '../..'),
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://chart.example',
      SERVER_SECRET: 'x'.repeat(32),
      LINK_SIGNING_KEYS: Buffer.alloc(32).toString('base64'),
      OPERATOR_NAME: 'Test Operator',
      OPERATOR_EMAIL: 'support@example.com',
      PACKS_DIRECTORY: import.meta.dirname,
      MEDIA_DIRECTORY: import.meta.dirname,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'no-reply@example.com',
      TWILIO_API_URL: smsGateway.url,
      TWILIO_ACCOUNT_SID: 'AC123',
      TWILIO_AUTH_TOKEN: 'token',
      TWILIO_FROM: '4321',
      GFS_ATMOSPHERE_URL: forecastServer.url,
      GFS_WAVE_URL: forecastServer.url,
      ...overrides,
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  async function postJson(path, body) {
    const url = await vi.waitUntil(() => output.stdout.match(/listening at (http:[^"]+)/)?.[1], {
      timeout: 100_000,
    });
    const headers = { 'content-type': 'application/json' };
    return fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  return { child, output, exitCode, smtpServer, smsGateway, postJson };
}

test('npm start migrates, delivers codes by SMTP and SMS, and exits cleanly on SIGTERM', async () => {
  const { child, output, exitCode, smtpServer, smsGateway, postJson } = await spawnServer();
  const account = { email: 'user@example.com', password: 'long password', displayName: 'A' };

  await postJson('/auth/signup-code', account);
  const [code] = smtpServer.messages[0].source.match(/^\d{6}(?= is your code)/m);
  expect(
    (await postJson('/auth/signup', { ...account, code, hasAcceptedTerms: true })).status,
  ).toBe(200);

  await postJson('/auth/phone-code', { phone: '027 555 0123' });
  expect(smsGateway.requests[0].body).toContain('To=%2B64275550123');

  child.kill('SIGTERM');
  expect(await exitCode).toBe(0);
  expect(output.stdout).not.toContain('"err":');
});

test('npm start refuses a restored database until the restore is completed', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  // As pg_restore does.
  await executeStatement(database.url, 'REFRESH MATERIALIZED VIEW database_instance');
  const settings = { DATABASE_URL: database.url };

  const refused = await spawnServer(settings);
  expect(await refused.exitCode).toBe(1);
  expect(refused.output.stderr).toContain('npm run complete-restore');

  const command = await spawnServer(settings, ['run', 'complete-restore', '--', devNull]);
  expect(await command.exitCode).toBe(0);

  const { postJson } = await spawnServer(settings);
  expect((await postJson('/auth/signup-code', { email: 'user@example.com' })).status).toBe(204);
});

test.each([
  [{ SERVER_SECRET: '' }, 'SERVER_SECRET is not set'],
  [{ MEDIA_DIRECTORY: 'package.json' }, 'MEDIA_DIRECTORY (package.json) is not a writable'],
  [{ DATABASE_URL: reserveTestDatabase().url }, 'Migrating the database at DATABASE_URL failed'],
])('npm start refuses invalid settings (%#)', async (overrides, expectedProblem) => {
  const { output, exitCode } = await spawnServer(overrides);
  expect(await exitCode).toBe(1);
  expect(output.stderr).toContain(`The server cannot start. ${expectedProblem}`);
});
