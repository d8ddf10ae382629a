import { expect, test } from 'vitest';
import { createMarkerQuery } from '../../../src/features/spots/chart/spotMarkers';
import { openSpotStore } from '../../support/spotStore';

async function loadMarkers(positions, viewport) {
  const spots = await openSpotStore(positions.map((position) => ({ position })));
  const query = createMarkerQuery(spots, { viewport }, { reportError: expect.unreachable });
  await query.run();
  return query.result;
}

const PAIR_20_M_APART = [
  { lat: -36.8, lon: 174.8 },
  { lat: -36.80018, lon: 174.8 },
];
const BOUNDS = [174.79, -36.81, 174.81, -36.79];

test.each([
  [12, [2]],
  [16, [1, 1]],
])('at zoom %d, two spots 20 m apart give markers of %j', async (zoom, expectedCounts) => {
  const markers = await loadMarkers(PAIR_20_M_APART, { bounds: BOUNDS, zoom });
  expect(markers.map((marker) => marker.spotCount)).toEqual(expectedCounts);
});

test('clusters count every spot in view once', async () => {
  const positions = Array.from({ length: 400 }, (_, index) => ({
    lat: -37 + (index % 20) / 20,
    lon: 175 + Math.floor(index / 20) / 20,
  }));
  const markers = await loadMarkers(positions, { bounds: [175, -37, 176, -36], zoom: 7 });
  expect(markers.length).toBeLessThan(50);
  expect(markers.reduce((sum, marker) => sum + marker.spotCount, 0)).toBe(400);
});

test('a view across the antimeridian has the markers of both sides and none from far away', async () => {
  const positions = [179.9, -179.9, 170].map((lon) => ({ lat: -44, lon }));
  const markers = await loadMarkers(positions, { bounds: [179.8, -44.1, 180.2, -43.9], zoom: 10 });
  expect(markers.map((marker) => marker.lon)).toEqual([179.9, -179.9]);
});
