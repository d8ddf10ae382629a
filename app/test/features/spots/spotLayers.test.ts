import { expect, test } from 'vitest';
import { DAY_PALETTE } from '../../../src/features/chart/style/palette';
import { createSpotLayers } from '../../../src/features/spots/chart/spotLayers';
import { listStyleProblems } from '../../support/styleValidation';

test('the spot layers are valid on MapLibre Native', () => {
  expect(listStyleProblems(createSpotLayers('spot', DAY_PALETTE))).toEqual([]);
});
