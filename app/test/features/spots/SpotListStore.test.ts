import { createSpotFields } from '@fishing-chart/core/test-support/spotFields';
import { expect, test } from 'vitest';
import { SpotListStore } from '../../../src/features/spots/list/SpotListStore';
import { openSpotStore } from '../../support/spotStore';

/** One area across the antimeridian, whose polygon fills only the north of its bounds. */
const closedAreas = {
  areas: [{ bounds: [179, -37, 181, -36] }],
  isFishingBannedAt: ({ lat }) => lat > -36.5,
};

async function openList(initialSpots) {
  const spots = await openSpotStore(initialSpots);
  const list = new SpotListStore(spots, closedAreas, { reportError: expect.unreachable });
  async function loadNames() {
    await list.page.run();
    return list.page.result.spots.map((spot) => spot.name);
  }
  return { spots, list, loadNames };
}

test.each([
  ['OTATA', ['Ōtata west']],
  ['west ōtata', ['Ōtata west']],
  ['bob’s', ["Bob's"]],
  ['koura', ["Bob's"]],
  ['%', []],
])('a search for %j finds %j', async (searchText, expectedNames) => {
  const { list, loadNames } = await openList([
    { name: 'Ōtata west' },
    { name: "Bob's", note: 'Kōura' },
  ]);
  list.setFilter({ searchText });
  expect(await loadNames()).toEqual(expectedNames);
});

test('filters by type', async () => {
  const { list, loadNames } = await openList([
    { name: 'Reef' },
    { name: 'Bay', type: 'anchorage' },
  ]);
  list.setFilter({ type: 'anchorage' });
  expect(await loadNames()).toEqual(['Bay']);
});

test('filters to the spots in no-fishing areas', async () => {
  const { list, loadNames } = await openList([
    { name: 'Inside', position: { lat: -36.2, lon: -179.5 } },
    { name: 'In bounds only', position: { lat: -36.8, lon: 179.5 } },
    { name: 'Outside', position: { lat: -36.2, lon: 175 } },
  ]);
  list.setFilter({ isNoFishingOnly: true });
  expect(await loadNames()).toEqual(['Inside']);
});

test.each([
  ['date', ['Mark 2', 'Āwhitu', 'mark 10']],
  ['name', ['Āwhitu', 'Mark 2', 'mark 10']],
  ['distance', ['mark 10', 'Mark 2', 'Āwhitu']],
])('sorts by %s', async (order, expectedNames) => {
  const { list, loadNames } = await openList([
    { name: 'Āwhitu', createdAtMs: 2, position: { lat: -44, lon: 175 } },
    { name: 'mark 10', createdAtMs: 1, position: { lat: -44, lon: -179.9 } },
    { name: 'Mark 2', createdAtMs: 3, position: { lat: -43, lon: 179 } },
  ]);
  list.setOrigin({ lat: -44, lon: 179 });
  list.setOrder(order);
  expect(await loadNames()).toEqual(expectedNames);
});

test('loads further rows on request', async () => {
  const { list, loadNames } = await openList(Array(20).fill({}));
  expect(await loadNames()).toHaveLength(12);
  list.loadMore();
  expect(await loadNames()).toHaveLength(20);
});

test('selects every match, including rows that are not loaded', async () => {
  const { list } = await openList([...Array(50).fill({ name: 'Snapper' }), { name: 'Bay' }]);
  list.setFilter({ searchText: 'snap' });
  await list.selectAll();
  expect(list.selectedIds.size).toBe(50);
});

test('a started list shows a spot that is saved later', async () => {
  const { spots, list } = await openList([]);
  list.page.start();
  await expect.poll(() => list.page.result?.spots).toEqual([]);

  await spots.collection.create(createSpotFields());

  await expect.poll(() => list.page.result.spots).toHaveLength(1);
});
