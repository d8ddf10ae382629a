import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { expect, test, vi } from 'vitest';
import { createChartView } from '../../src/phone/chartView';
import { toCameraStop, toChartPress, toViewport } from '../../src/phone/chartViewConversions';

const PADDING = { top: 80, right: 10, bottom: 200, left: 10 };
const PRESS_EVENT = { lngLat: [174.8, -36.8], point: [100, 200] };

/** Renders one of the adapter's components on a double, and returns the double's components. */
function renderComponent(componentName: string, props: object) {
  const createComponent = () => vi.fn(({ children }) => children);
  const library = {
    Camera: createComponent(),
    GeoJSONSource: createComponent(),
    Layer: createComponent(),
    Map: createComponent(),
    VectorSource: createComponent(),
  };
  const chartView = createChartView(library, '/App Data/files');
  renderToString(createElement(chartView[componentName], props));
  return library;
}

test('a tile source reads its archive by an absolute, encoded URL', () => {
  const library = renderComponent('TileSource', {
    id: 'gulf',
    path: 'packs/gulf.pmtiles',
    layers: [],
  });
  expect(library.VectorSource.mock.lastCall[0].url).toBe(
    'pmtiles://file:///App%20Data/files/packs/gulf.pmtiles',
  );
});

test('an overlay passes its layers with their anchors', () => {
  const layer = { id: 'route', type: 'line', beforeId: 'anchor/routes' };
  const library = renderComponent('GeoJsonSource', { id: 'route', data: {}, layers: [layer] });
  expect(library.Layer.mock.lastCall[0]).toEqual(layer);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a camera change with userInteraction %s reports %d gestures',
  (userInteraction, expectedCount) => {
    const onGestureStart = vi.fn();
    const library = renderComponent('Map', { baseStyle: {}, onGestureStart });
    library.Map.mock.lastCall[0].onRegionWillChange({ nativeEvent: { userInteraction } });
    expect(onGestureStart).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a camera move becomes a stop with longitude first', () => {
  const target = { center: { lat: -36.8, lon: 174.8 }, zoom: 13 };
  expect(toCameraStop({ target, bearingDeg: 45, padding: PADDING, animation: 'ease' })).toEqual({
    center: [174.8, -36.8],
    zoom: 13,
    bearing: 45,
    padding: PADDING,
    duration: 300,
    easing: 'ease',
  });
});

test('a view across 180° has continuous bounds and a wrapped center', () => {
  expect(
    toViewport({
      center: [181, -44],
      zoom: 6,
      bearing: 0,
      pitch: 0,
      bounds: [178, -46, -176, -42],
    }),
  ).toMatchObject({
    center: { lat: -44, lon: -179 },
    bounds: [178, -46, 184, -42],
  });
});

test('a press queries a box around its point', async () => {
  const map = { queryRenderedFeatures: vi.fn() };
  await toChartPress(PRESS_EVENT, map).queryFeatures(['spots'], 12);
  expect(map.queryRenderedFeatures).toHaveBeenCalledWith(
    [
      [88, 188],
      [112, 212],
    ],
    { layers: ['spots'] },
  );
});

test('a query of no layers finds nothing', async () => {
  const map = { queryRenderedFeatures: async () => [{ type: 'Feature' }] };
  expect(await toChartPress(PRESS_EVENT, map).queryFeatures([], 12)).toEqual([]);
});
