import { expect, test } from 'vitest';
import { createSafeDepthSchema } from '../../../src/features/settings/safeDepthSchema';

test.each([
  ['2.5', 'm', 2.5],
  [' 2,5 ', 'm', 2.5],
  ['10', 'ft', 3.048],
])('%j %s is %d m', (text, unit, expectedDepthM) => {
  expect(createSafeDepthSchema(unit).parse(text)).toBeCloseTo(expectedDepthM, 6);
});

test.each(['', 'deep', '-2', '0.4', '31'])('%j m is refused with the range', (text) => {
  expect(() => createSafeDepthSchema('m').parse(text)).toThrow('from 0.5 to 30 m');
});

test('the range is stated in the chosen unit', () => {
  expect(() => createSafeDepthSchema('ft').parse('99')).toThrow('from 1.7 to 98 ft');
});
