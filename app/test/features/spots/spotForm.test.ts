import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { expect, test } from 'vitest';
import { parsePositionInput } from '../../../src/features/spots/form/positionInput';
import {
  createSpotFormSchema,
  createSpotFormValues,
  pickEditedFields,
} from '../../../src/features/spots/form/spotForm';

const SPOT = createSpotFields({ position: { lat: -36.123456789, lon: 175.987654321 }, depthM: 18 });
const VALUES = createSpotFormValues(SPOT, { depthUnit: 'ft', positionFormat: 'ddm' });

function parseForm(changes, defaultName = '') {
  return createSpotFormSchema('ft', defaultName).safeParse({ ...VALUES, ...changes });
}

test('an untouched position keeps its full precision', () => {
  expect(parseForm({}).data.position).toEqual(SPOT.position);
});

test('a depth in feet with a decimal comma is stored in meters', () => {
  expect(parseForm({ depth: '10,5' }).data.depthM).toBeCloseTo(3.2004);
});

test('a blank name takes the default name', () => {
  expect(parseForm({ name: ' ' }, '8 Jan 2027 06:05').data.name).toBe('8 Jan 2027 06:05');
});

test.each([
  ['name', '', 'Give the spot a name.'],
  ['name', 'x'.repeat(61), 'Keep the name to 60 characters.'],
  ['note', 'x'.repeat(1001), 'Keep the note to 1000 characters.'],
  ['depth', '6562', 'Enter a depth from 0 to 6561 ft.'],
  ['depth', '-1', 'Enter a depth from 0 to 6561 ft.'],
  ['position', parsePositionInput('36 42.35 175 01.80'), 'Choose the position you mean.'],
])('invalid value %#, in %s, gets its own message', (fieldName, value, message) => {
  expect(parseForm({ [fieldName]: value }).error.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});

test('an edit writes only the fields that changed', () => {
  const values = { ...VALUES, name: 'New name' };
  expect(pickEditedFields(parseForm(values).data, values, VALUES)).toEqual({ name: 'New name' });
});
