import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNearestPlace } from '../../src/base/nearestPlace';
import { decodePlaces, encodePlaces, type Place } from '../../src/base/places';
import { searchPlaces } from '../../src/base/placeSearch';
import { wrapLongitude } from '../../src/geo/antimeridian';
import { getDistanceM } from '../../src/geo/greatCircle';

function createTable(places: Partial<Place>[]) {
  const defaults = { name: 'Bay', kind: 'water', lat: -36, lon: 175 } as const;
  return decodePlaces(encodePlaces(places.map((place) => ({ ...defaults, ...place }))));
}

function searchNames(names: string[], query: string) {
  return searchPlaces(createTable(names.map((name) => ({ name }))), query).map(({ name }) => name);
}

describe('searchPlaces', () => {
  it.each([
    ['makara', 'Mākara Beach'],
    ['MĀKARA', 'Makara Beach'],
    ['durville', "D'Urville Island"],
    ['d’urville is', "D'Urville Island"],
    ['rakiura', 'Stewart Island/Rakiura'],
    ['tuhua', 'Mayor Island (Tuhua)'],
    ['  barrier   great ', 'Great Barrier Island'],
    ['whanganui a hei', 'Te Whanganui-A-Hei'],
  ])('finds "%s" in %s', (query, name) => {
    expect(searchNames([name, 'Other Bay'], query)).toEqual([name]);
  });

  it.each(['', '  ', '.*', 'kara'])('finds nothing for "%s"', (query) => {
    expect(searchNames(['Mākara Beach'], query)).toEqual([]);
  });

  it('ranks a whole name, then a leading match, then a later word', () => {
    const names = ['Port Tauranga', 'Tauranga Bay', 'Tauranga'];
    expect(searchNames(names, 'tauranga')).toEqual(names.toReversed());
  });

  it('keeps the 30 nearest of many namesakes, nearest first', () => {
    const lats = Array.from({ length: 40 }, (_, index) => -20 - index);
    const results = searchPlaces(createTable(lats.map((lat) => ({ lat }))), 'bay', {
      lat: -20,
      lon: 175,
    });
    expect(results.map(({ lat }) => lat)).toEqual(lats.slice(0, 30));
  });
});

describe('findNearestPlace', () => {
  const position = fc.record({
    lat: fc.integer({ min: -4800, max: -3400 }).map((value) => value / 100),
    lon: fc.integer({ min: 17_600, max: 18_400 }).map((value) => wrapLongitude(value / 100)),
  });

  it('agrees with a full scan, across the antimeridian too', () => {
    fc.assert(
      fc.property(
        fc.array(position, { minLength: 1, size: 'medium' }),
        position,
        (places, origin) => {
          const expectedM = Math.min(...places.map((place) => getDistanceM(origin, place)));
          expect(findNearestPlace(createTable(places), origin).distanceM).toBeCloseTo(expectedM, 3);
        },
      ),
    );
  });

  it('finds nothing in an empty table', () => {
    expect(findNearestPlace(createTable([]), { lat: -36, lon: 175 })).toBeNull();
  });
});
