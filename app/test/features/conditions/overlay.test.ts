import { containsCell } from '@fishing-chart/core/forecast/cells';
import { createTestGrid } from '@fishing-chart/core/test-support/forecastGrid';
import { expect, it } from 'vitest';
import { DAY_PALETTE } from '../../../src/features/chart/style/palette';
import {
  createLattice,
  createWeatherMarkers,
  listWeatherSamples,
} from '../../../src/features/conditions/chart/overlayFeatures';
import {
  createTideLayers,
  createWeatherLayers,
} from '../../../src/features/conditions/chart/overlayLayers';
import { DATA_COLORS } from '../../../src/ui/dataColors';
import { listStyleProblems } from '../../support/styleValidation';

const VIEW_BOUNDS = [179, -44, 181, -43];

function listMarkers(layerName, weather) {
  const grid = createTestGrid(VIEW_BOUNDS, 0, () => weather);
  const findArea = (cell) => containsCell(grid.header.range, cell) && { grid };
  const samples = listWeatherSamples(createLattice(VIEW_BOUNDS, 7), { findArea });
  return createWeatherMarkers(samples, layerName, 0, { speedUnit: 'km/h', depthUnit: 'ft' })
    .features;
}

it.each(['wind', 'swell', 'rain'])('has %s layers that MapLibre Native supports', (layerName) => {
  expect(
    listStyleProblems(createWeatherLayers(layerName, DATA_COLORS.day, DAY_PALETTE, 7)),
  ).toEqual([]);
});

it('has tide layers that MapLibre Native supports', () => {
  expect(listStyleProblems(createTideLayers(DATA_COLORS.day, DAY_PALETTE))).toEqual([]);
});

it('points a northerly’s arrow south, labeled in the user’s unit', () => {
  const [marker] = listMarkers('wind', { windKn: 10, windDirDeg: 0 });
  expect(marker.properties).toEqual({ value: 10, label: '19 km/h', towardsDeg: 180 });
});

it('draws on both sides of the antimeridian', () => {
  const sides = listMarkers('wind', {}).map(({ geometry }) => geometry.coordinates[0] > 180);
  expect(new Set(sides).size).toBe(2);
});

it('draws nothing for a missing value', () => {
  expect(listMarkers('swell', { swellM: null })).toEqual([]);
});

it('keeps the same lattice when the view moves a little', () => {
  expect(createLattice([179.001, -44, 181.001, -43], 7.1)).toEqual(createLattice(VIEW_BOUNDS, 7));
});
