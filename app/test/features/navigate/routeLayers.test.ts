import { expect, it } from 'vitest';
import { DAY_PALETTE } from '../../../src/features/chart/style/palette';
import { createRouteFeatures } from '../../../src/features/navigate/routeFeatures';
import { createRouteLayers } from '../../../src/features/navigate/routeLayers';
import { listStyleProblems } from '../../support/styleValidation';

it('uses only what both map renderers support', () => {
  expect(listStyleProblems(createRouteLayers(DAY_PALETTE))).toEqual([]);
});

it('draws a leg across 180° the short way', () => {
  const waypoints = [
    { lat: -44, lon: 179.5 },
    { lat: -44, lon: -179.5 },
  ];
  const [leg] = createRouteFeatures({ waypoints, overheads: [] }, 0).features;
  expect(leg.geometry.coordinates).toEqual([
    [179.5, -44],
    [180.5, -44],
  ]);
});
