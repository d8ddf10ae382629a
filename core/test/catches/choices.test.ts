import { expect, test } from 'vitest';
import {
  findChoice,
  METHODS,
  putRecentFirst,
  searchChoices,
  SPECIES,
} from '../../src/catches/choices';

test.each([
  ['tamure', ['Snapper']],
  ['RĀWARU ', ['Blue cod']],
  ['cod', ['Blue cod', 'Red cod']],
])('searching for "%s" finds %j', (text, expectedNames) => {
  expect(searchChoices(SPECIES, text).map(({ name }) => name)).toEqual(expectedNames);
});

test('every name identifies one choice', () => {
  for (const choices of [SPECIES, METHODS]) {
    for (const choice of choices) {
      for (const name of [choice.name, ...choice.otherNames])
        expect(findChoice(choices, name)).toBe(choice);
    }
  }
});

test('recent names come first, once, including typed ones', () => {
  const names = putRecentFirst(SPECIES, ['Spotty', 'Kahawai']).map(({ name }) => name);

  expect(names.slice(0, 4)).toEqual(['Spotty', 'Kahawai', 'Snapper', 'Kingfish']);
});
