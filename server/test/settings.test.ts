import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseSettings } from '../src/settings';

const exampleText = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const validEnvironment = {
  ...parseEnv(exampleText),
  SERVER_SECRET: 'x'.repeat(32),
  LINK_SIGNING_KEYS: Buffer.alloc(32).toString('base64'),
};

test('.env.example is valid except for its missing secrets', () => {
  expect(() => parseSettings(parseEnv(exampleText))).toThrow(
    /^SERVER_SECRET is not set; LINK_SIGNING_KEYS is not set\. See/,
  );
});

test('.env.example shows every setting, with its real default', () => {
  const uncommented = parseEnv(exampleText.replace(/^# (?=\w+=)/gm, ''));
  const defaults = parseSettings(validEnvironment);

  expect(Object.keys(uncommented)).toEqual(expect.arrayContaining(Object.keys(defaults)));
  expect(parseSettings({ ...uncommented, ...validEnvironment })).toMatchObject(defaults);
});

test.each([
  ['SERVER_SECRET', 'short', 'must have at least 32 characters'],
  ['DATABASE_URL', 'mysql://localhost/chart', 'must be a postgresql:// URL'],
  ['PUBLIC_URL', 'http://chart.example.com', 'must be an https:// origin'],
  ['PUBLIC_URL', 'https://example.com/chart', 'must be an https:// origin'],
  ['SMTP_URL', 'mail.example.com:587', 'must be an smtp:// or smtps:// URL'],
  ['LINK_SIGNING_KEYS', 'c2hvcnQ=', 'must list keys of 32 bytes'],
  ['APP_STORE_URL', 'apps.apple.com/app/id1', 'must be an https:// URL'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD', 'must list SHA-256 fingerprints'],
  ['PORT', 'eighty', 'must be a number from 0 to 65535'],
  ['PORT', '70000', 'must be a number from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses'],
  ['SMS_PREFIXES', '+64,61', 'must list prefixes'],
  ['TWILIO_ACCOUNT_SID', 'AC123', 'must be set together with'],
])('%s=%s is refused', (name, value, expectedProblem) => {
  expect(() => parseSettings({ ...validEnvironment, [name]: value })).toThrow(
    `${name} ${expectedProblem}`,
  );
});

test.each([
  ['PUBLIC_URL', 'https://chart.example.com/', 'https://chart.example.com'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ['DATABASE_URL', 'postgresql:///chart?host=/run', 'postgresql:///chart?host=/run'],
  ['DATABASE_URL', 'postgresql://user@/chart?host=/run', 'postgresql://user@/chart?host=/run'],
])('%s=%s is accepted', (name, value, expectedValue) => {
  expect(parseSettings({ ...validEnvironment, [name]: value })[name]).toEqual(expectedValue);
});
