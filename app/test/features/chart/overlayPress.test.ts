import { expect, test, vi } from 'vitest';
import { dispatchOverlayPress } from '../../../src/features/chart/map/overlayPress';

const POSITION = { lat: -36.8, lon: 174.8 };

function createPoint(lon: number) {
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Point', coordinates: [lon, -36.8] },
  };
}

function createOverlay(id: string, tier: string) {
  return { id, tier, layers: [{ id }], onPress: vi.fn() };
}

/** The features are near the press, but none is directly under it. */
function createPress(featuresByLayer) {
  return {
    position: POSITION,
    queryFeatures: async ([layerId], radiusPx) => (radiusPx > 0 && featuresByLayer[layerId]) || [],
  };
}

test('the overlay in the highest tier takes the tap', async () => {
  const spots = createOverlay('spots', 'markers');
  const reserves = createOverlay('reserves', 'areas');
  const press = createPress({ spots: [createPoint(174.8)], reserves: [createPoint(174.8)] });
  await dispatchOverlayPress([spots, reserves], press);
  expect(spots.onPress).toHaveBeenCalledOnce();
  expect(reserves.onPress).not.toHaveBeenCalled();
});

test('the nearest feature takes the tap', async () => {
  const spots = createOverlay('spots', 'markers');
  const nearest = createPoint(174.801);
  await dispatchOverlayPress([spots], createPress({ spots: [createPoint(174.803), nearest] }));
  expect(spots.onPress).toHaveBeenCalledWith(nearest, POSITION);
});

test('a tap on no overlay is unhandled', async () => {
  expect(await dispatchOverlayPress([createOverlay('spots', 'markers')], createPress({}))).toBe(
    false,
  );
});
