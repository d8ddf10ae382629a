import { expect, it } from 'vitest';
import { DAY_PALETTE } from '../../../src/features/chart/style/palette';
import { createClosedAreaLayers } from '../../../src/features/closedAreas/closedAreaLayers';
import { listStyleProblems } from '../../support/styleValidation';

it('uses only what MapLibre Native supports', () => {
  expect(listStyleProblems(createClosedAreaLayers(DAY_PALETTE))).toEqual([]);
});
