import { expect, test } from 'vitest';
import { createCatchLayer } from '../../../src/features/catches/chart/catchLayers';
import { DAY_PALETTE } from '../../../src/features/chart/style/palette';
import { listStyleProblems } from '../../support/styleValidation';

test('the catch layer is valid on MapLibre Native', () => {
  expect(listStyleProblems([createCatchLayer(DAY_PALETTE)])).toEqual([]);
});
