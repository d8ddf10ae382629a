import { expect, it } from 'vitest';
import { createRegionLayers } from '../../../src/features/downloads/regionLayers';
import { themes } from '../../../src/ui/theme';
import { listStyleProblems } from '../../support/styleValidation';

it('uses only what MapLibre Native supports', () => {
  expect(listStyleProblems(createRegionLayers(themes.day.colors, 'gulf'))).toEqual([]);
});
