import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { findReleaseProblem } from '../../scripts/releaseChecks.mjs';
import { resolveAppPath } from '../support/appFiles';

const SETTINGS = { serverHost: 'chart.example.nz', version: '1.2.0', buildNumber: 7 };
const ENVIRONMENT = {
  ANDROID_KEYSTORE: import.meta.filename,
  ANDROID_KEYSTORE_PASSWORD: 'password',
  ANDROID_KEY_ALIAS: 'upload',
  SERVER_HOST: 'chart.example.nz',
  MARKETING_VERSION: '1.2.0',
  CURRENT_PROJECT_VERSION: '7',
};

it.each(['android', 'ios'])('accepts complete settings for %s', (platform) => {
  expect(findReleaseProblem(platform, SETTINGS, ENVIRONMENT)).toBeNull();
});

it.each(['chart.example', 'www.example.com', 'server.local'])(
  'refuses the host %s',
  (serverHost) => {
    const problem = findReleaseProblem('ios', { ...SETTINGS, serverHost }, ENVIRONMENT);
    expect(problem).toContain('is a placeholder');
  },
);

it.each(['http://example.nz', 'example.nz:80', 'example.nz/', '192.0.2.1', ''])(
  'refuses %j, which is not a host name',
  (serverHost) => {
    const problem = findReleaseProblem('android', { ...SETTINGS, serverHost }, ENVIRONMENT);
    expect(problem).toContain('no scheme, port or path');
  },
);

it.each([
  ['android', { ANDROID_KEYSTORE: undefined }, 'Set ANDROID_KEYSTORE;'],
  ['android', { ANDROID_KEYSTORE: '/missing.jks' }, '/missing.jks, which does not exist'],
  ['android', { ANDROID_KEY_ALIAS: 'androiddebugkey' }, 'names the debug key'],
  ['ios', { SERVER_HOST: 'chart.example' }, 'pod install'],
  ['ios', { CURRENT_PROJECT_VERSION: '6' }, 'pod install'],
])('refuses a build for %s with %j', (platform, variables, expected) => {
  const problem = findReleaseProblem(platform, SETTINGS, { ...ENVIRONMENT, ...variables });
  expect(problem).toContain(expected);
});

it('stops a build with one line and a failing status', () => {
  const args = [resolveAppPath('scripts/checkRelease.mjs'), 'android'];
  const { status, stderr } = spawnSync(process.execPath, args, { env: {}, encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(/^error: .+\n$/) });
});
