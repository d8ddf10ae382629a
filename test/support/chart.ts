import type { Position } from '@fishing-chart/core/geo/position';
import { expect, type Page } from '@playwright/test';

const MAIN_CHART_LABEL = 'Nautical chart';
const LONG_PRESS_DURATION_MS = 900;

/** The map's canvas; the browser's `ChartView` exposes its MapLibre map as the `map` property. */
export function getChart(page: Page, label = MAIN_CHART_LABEL) {
  return page.locator(`canvas[aria-label="${label}"]`);
}

/** Resolves once the camera is at rest and every tile and symbol is drawn. */
export async function waitForChart(page: Page, label?: string) {
  const chart = getChart(page, label);
  await expect.poll(() => chart.evaluate(({ map }) => map.isStyleLoaded())).toBe(true);
  await chart.evaluate(async ({ map }) => {
    map.triggerRepaint();
    await map.once('idle');
  });
}

/**
 * Lists the properties and geometry of what a layer has drawn in view. A chart layer's name, such
 * as `soundings`, covers every region.
 */
export function getDrawnFeatures(page: Page, layerName: string, label?: string) {
  return getChart(page, label).evaluate(
    ({ map }, layerName) =>
      map
        .queryRenderedFeatures({
          layers: map.getLayersOrder().filter((id) => id.split('/').pop() === layerName),
        })
        .map(({ properties, geometry }) => ({ properties, geometry })),
    layerName,
  );
}

async function projectPosition(page: Page, { lat, lon }: Position, label?: string) {
  await waitForChart(page, label);
  return getChart(page, label).evaluate(
    ({ map }, lonLat) => ({ ...map.project(lonLat) }),
    [lon, lat],
  );
}

/** `position` must be in view and clear of the controls. */
export async function tapChart(page: Page, position: Position, label?: string) {
  await getChart(page, label).click({ position: await projectPosition(page, position, label) });
}

export async function longPressChart(page: Page, position: Position) {
  await getChart(page).click({
    position: await projectPosition(page, position),
    delay: LONG_PRESS_DURATION_MS,
  });
}

export async function flyChartTo(page: Page, position: Position, zoom: number) {
  await page.evaluate(
    ({ position, zoom }) => window.phone.root.deviceStores.chartCamera.flyTo(position, zoom),
    { position, zoom },
  );
  await waitForChart(page);
}
