import { expect, test } from 'vitest';
import { findDataDate, identifyLinzLayer } from '../../src/sources/linzLayers';

test.each([
  ['Depth area polygon (Hydro, 1:4k - 1:22k)', 'DEPARE', 5],
  ['Underwater/awash rock points (Hydro, 1:22k - 1:90k)', 'UWTROC', 4],
  ['Cable, overhead polyline (Hydro, 1:90k - 1:350k)', 'CBLOHD', 3],
  ['Sounding points (Hydro, 1:350k - 1:1,500k)', 'SOUNDG', 2],
  ['Land area polygons (Hydro, 1:1.5mil and smaller)', 'LNDARE', 1],
  ['wreck_points_hydro_190k_1350k', 'WRECKS', 3],
  ['obstruction-polygons-hydro-14k-122k (1)', 'OBSTRN', 5],
  ['beacon-special-purpose-general-points-hydro-115mil-and-small', 'BCNSPP', 1],
])('"%s" is %s in band %i', (name, objectClass, band) => {
  expect(identifyLinzLayer(name)).toEqual({ objectClass, band });
});

test('a class whose name only starts like a known one is unused', () => {
  expect(identifyLinzLayer('light-float-points-hydro-14k-122k')).toBe('unused');
});

test('a name without a scale band is not a hydrographic layer', () => {
  expect(identifyLinzLayer('NZ Wreck Points (Topo, 1:50k)')).toBeNull();
});

test.each([
  'Data last updated: 13 Apr 2023',
  '- updated with new data on 13 Apr 2023',
  'Data last updated: 2023-04-13',
])('finds the date in "%s"', (notes) => {
  expect(findDataDate(notes)).toBe('2023-04-13');
});
