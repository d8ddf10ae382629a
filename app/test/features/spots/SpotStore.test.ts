import { expect, test } from 'vitest';
import { openSpotStore } from '../../support/spotStore';

async function openWithSelectedSpot() {
  const spots = await openSpotStore([{}]);
  const [spot] = await spots.getAllSpots();
  spots.selectSpot(spot);
  return { spots, spot };
}

test('the selected spot follows an edit', async () => {
  const { spots, spot } = await openWithSelectedSpot();
  await spots.collection.update(spot.id, { depthM: 18 });
  expect(spots.selectedSpot).toEqual({ ...spot, depthM: 18 });
});

test('deleting the selected spot clears the selection', async () => {
  const { spots, spot } = await openWithSelectedSpot();
  await spots.collection.delete(spot.id);
  expect(spots.selectedSpot).toBeNull();
});
