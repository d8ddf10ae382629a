import { expect, test } from 'vitest';
import { ChartRegistry } from '../../../src/features/chart/extensions/ChartRegistry';

test('banners are listed urgent first, then newest first', () => {
  const registry = new ChartRegistry();
  registry.banners.set('oldest', { children: null });
  registry.banners.set('urgent', { children: null, isUrgent: true });
  registry.banners.set('newest', { children: null });

  expect(registry.listBanners().map(([key]) => key)).toEqual(['urgent', 'newest', 'oldest']);
});
