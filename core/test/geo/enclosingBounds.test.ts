import { expect, test } from 'vitest';
import { getEnclosingBounds } from '../../src/geo/enclosingBounds';

test('bounds cross the antimeridian to join the Chatham Islands to the mainland', () => {
  const positions = [
    { lat: -44, lon: -176.5 },
    { lat: -36, lon: 175 },
  ];
  expect(getEnclosingBounds(positions)).toEqual([175, -44, 183.5, -36]);
});
