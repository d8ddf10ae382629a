import { expect, test } from 'vitest';
import { createCreditText } from '../../../src/features/chart/controls/creditText';

const PACKS = {
  basePack: { credit: '© OpenStreetMap contributors' },
  regions: [
    { bounds: [174, -37, 175, -36], credit: 'LINZ', dataDate: '2023-05-18' },
    { bounds: [175, -37, 176, -36], credit: 'LINZ', dataDate: '2022-10-20' },
    {
      bounds: [182, -45, 185, -43],
      credit: 'Practice.',
      dataDate: null,
      notice: 'Depths are invented',
    },
  ],
};

test('two regions in view share one credit and show the older date', () => {
  expect(createCreditText(PACKS, [174.9, -36.6, 175.1, -36.4])).toEqual({
    caution: 'Not for navigation.',
    credit: 'Data as at 20 Oct 2022. LINZ.',
  });
});

test('a region east of 180° shows its notice', () => {
  expect(createCreditText(PACKS, [-177, -44, -176, -43.5]).caution).toBe(
    'Not for navigation. Depths are invented.',
  );
});

test('beyond the regions the coastline is credited', () => {
  expect(createCreditText(PACKS, [168, -47, 169, -46]).credit).toBe(
    '© OpenStreetMap contributors.',
  );
});
