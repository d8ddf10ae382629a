import { expect, test } from 'vitest';
import { createCatchSnapshot, createSpotSnapshot } from '../../src/api/snapshots';
import { createCatchFields } from '../support/catchFields';
import { createSpotFields } from '../support/spotFields';

const spot = { ...createSpotFields({ note: 'Spot note' }), id: 'spot' };
const place = { position: spot.position, spotId: spot.id };
const fish = {
  ...createCatchFields({ place, note: 'Catch note', tidePhase: 'high' }),
  id: 'catch',
};

test('a spot snapshot holds the note only if it is included', () => {
  expect(createSpotSnapshot(spot, { includeNote: false })).not.toHaveProperty('note');
  expect(createSpotSnapshot(spot, { includeNote: true }).note).toBe('Spot note');
});

test('a catch snapshot holds nothing about the place by default', () => {
  const snapshot = createCatchSnapshot(fish, spot, { includeNote: false, includePlace: false });
  expect(Object.keys(snapshot).join(' ')).toBe(
    'id species length weightKg photoId caughtAtMs method isKept',
  );
});

test("including the place adds the position and the spot, without the spot's note", () => {
  const snapshot = createCatchSnapshot(fish, spot, { includeNote: true, includePlace: true });
  expect(snapshot).toMatchObject({
    note: 'Catch note',
    position: spot.position,
    spot: { name: spot.name },
  });
  expect(snapshot.spot).not.toHaveProperty('note');
});

test('including the place leaves out a spot that has since been moved', () => {
  const movedSpot = { ...spot, position: { lat: -36.7, lon: 174.9 } };
  const snapshot = createCatchSnapshot(fish, movedSpot, { includeNote: false, includePlace: true });
  expect(snapshot.position).toEqual(spot.position);
  expect(snapshot).not.toHaveProperty('spot');
});
