import { expect, test } from 'vitest';
import {
  createCircleLayers,
  createTrailLayers,
} from '../../../src/features/anchorWatch/anchorLayers';
import { createCircle, createLines } from '../../../src/features/chart/overlayGeometry';
import { DAY_PALETTE } from '../../../src/features/chart/style/palette';
import { createManOverboardLayers } from '../../../src/features/emergency/manOverboardLayers';
import { createTrackLayer } from '../../../src/features/trips/trackFeatures';
import { listStyleProblems } from '../../support/styleValidation';

test('a line crosses 180° the short way', () => {
  const [line] = createLines([
    [
      { lat: -44, lon: 179.5 },
      { lat: -44, lon: -179.5 },
    ],
  ]);
  expect(line.coordinates.map(([lon]) => lon)).toEqual([179.5, 180.5]);
});

test('a single position makes no line', () => {
  expect(createLines([[], [{ lat: -44, lon: 179.5 }]])).toEqual([]);
});

test('a circle is a closed ring', () => {
  const [ring] = createCircle({ lat: -44, lon: 180 }, 100).coordinates;
  expect(ring.at(-1)).toEqual(ring[0]);
});

test('the anchor, track and man-overboard layers suit both map renderers', () => {
  const layers = [
    ...createCircleLayers(DAY_PALETTE, false),
    ...createTrailLayers(DAY_PALETTE),
    ...createManOverboardLayers(DAY_PALETTE),
    createTrackLayer('track', DAY_PALETTE, true),
  ];
  expect(listStyleProblems(layers)).toEqual([]);
});
