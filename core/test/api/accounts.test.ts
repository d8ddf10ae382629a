import { expect, test } from 'vitest';
import { codeSchema, emailSchema, phoneSchema, profileSchema } from '../../src/api/accounts';
import { formatPhone } from '../../src/format/phone';

test.each([
  '027 555 0123',
  '0275550123',
  '027-555-0123',
  '(027) 555 0123',
  '0275 550 123',
  '27 555 0123',
  '+64 27 555 0123',
  '+64 (0)27 555 0123',
  '+64 027 555 0123',
  '64275550123',
  '0064 27 555 0123',
  // As copied from iOS Contacts, with direction marks and no-break spaces.
  '\u202d027\u00a0555\u00a00123\u202c',
])('the number %j is normalised', (text) => {
  expect(phoneSchema.parse(text)).toBe('+64275550123');
});

test.each(['021 555 012', '021 555 0123', '021 0555 0123'])('%s is a valid length', (text) => {
  expect(phoneSchema.parse(text)).toBe(`+64${text.replaceAll(' ', '').slice(1)}`);
});

test.each(['', '027 555', '09 555 0123', '0800 555 012', '0900 55 012', 'boat'])(
  '%j is not a mobile number',
  (text) => {
    expect(() => phoneSchema.parse(text)).toThrow('Enter a mobile number');
  },
);

test.each([
  ['+64275550123', '027 555 0123'],
  ['+61491570156', '+61 491 570 156'],
])('%s is shown as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse('\u00a0Skipper+Boat@Example.CO.NZ \n')).toBe(
    'skipper+boat@example.co.nz',
  );
});

test.each(['012345', ' 012 345 ', '012-345'])('the code %j is accepted', (text) => {
  expect(codeSchema.parse(text)).toBe('012345');
});

test('a display name keeps its macrons', () => {
  expect(profileSchema.parse({ displayName: ' Tāmure ' }).displayName).toBe('Tāmure');
});

test.each([' ', 'x'.repeat(41), 'two\nlines', 'a\0b'])(
  'the display name %j is refused',
  (displayName) => {
    expect(profileSchema.safeParse({ displayName }).success).toBe(false);
  },
);
