import { encodePlaces } from '@fishing-chart/core/base/places';
import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { expect, it, vi } from 'vitest';
import { PlaceStore } from '../../../src/features/places/PlaceStore';
import { MemoryFiles } from '../../support/MemoryFiles';

const channel = { name: 'Rangitoto Channel', kind: 'water', lat: -36.8, lon: 174.8 } as const;

function createStore() {
  const files = new MemoryFiles();
  files.contents.set('first', encodePlaces([channel]));
  files.contents.set('second', encodePlaces([{ ...channel, name: 'Renamed Channel' }]));
  const packs = { basePack: { paths: { places: 'first' } } };
  const crashReporter = { reportError: vi.fn() };
  return { places: new PlaceStore({ files, crashReporter }, packs), packs, files, crashReporter };
}

it.each([
  [1990, 'Rangitoto Channel'],
  [2010, null],
])('names a position %i m from a place %s', async (distanceM, expectedName) => {
  const { lat, lon } = getDestination(channel, 70, distanceM);
  expect(await createStore().places.nameAt(lat, lon)).toBe(expectedName);
});

it('reads the gazetteer once, and only on first use', async () => {
  const { places, files } = createStore();
  const readBytes = vi.spyOn(files, 'readBytes');
  await Promise.all([places.search('r'), places.search('ra')]);
  expect(readBytes).toHaveBeenCalledOnce();
});

it('follows an update of the base pack', async () => {
  const { places, packs } = createStore();
  await places.search('r');
  packs.basePack.paths.places = 'second';
  expect(await places.nameAt(-36.8, 174.8)).toBe('Renamed Channel');
});

it('reports an unreadable gazetteer and suggests no name', async () => {
  const { places, files, crashReporter } = createStore();
  files.contents.clear();
  expect(await places.nameAt(-36.8, 174.8)).toBeNull();
  expect(crashReporter.reportError).toHaveBeenCalledOnce();
});
