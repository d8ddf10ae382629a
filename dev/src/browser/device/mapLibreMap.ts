import {
  ANIMATION_DURATIONS_MS,
  MAX_ZOOM,
  MIN_ZOOM,
  type CameraMove,
  type ChartMapProps,
  type ChartPress,
  type Viewport,
} from '@fishing-chart/app/device/chartView';
import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import type { Position } from '@fishing-chart/core/geo/position';
import {
  Map as MapLibreMap,
  Point,
  setWorkerUrl,
  type LngLat,
  type MapMouseEvent,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { getAssetUrl } from '../assetUrl';

const ASSET_SCHEME = 'asset://';
const LONG_PRESS_DELAY_MS = 500;

setWorkerUrl(workerUrl);

function toPosition({ lat, lng }: LngLat): Position {
  return { lat, lon: wrapLongitude(lng) };
}

function getViewport(map: MapLibreMap): Viewport {
  const bounds = map.getBounds();
  return {
    center: toPosition(map.getCenter()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

function toChartPress({ target: map, lngLat, point }: MapMouseEvent): ChartPress {
  return {
    position: toPosition(lngLat),
    queryFeatures(layers, radiusPx) {
      const offset = new Point(radiusPx, radiusPx);
      const box: [Point, Point] = [point.sub(offset), point.add(offset)];
      return Promise.resolve(map.queryRenderedFeatures(radiusPx === 0 ? point : box, { layers }));
    },
  };
}

/** maplibre-gl has no long press, so this times one and swallows the click that ends it. */
function watchPresses(map: MapLibreMap, getProps: () => ChartMapProps): void {
  const canvas = map.getCanvas();
  let timerId: number | undefined;
  let isLongPress = false;
  const cancelTimer = () => clearTimeout(timerId);

  canvas.addEventListener('pointerdown', ({ isPrimary, offsetX, offsetY }) => {
    cancelTimer();
    isLongPress = false;
    if (!isPrimary) return;
    const position = toPosition(map.unproject([offsetX, offsetY]));
    timerId = window.setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(position);
    }, LONG_PRESS_DELAY_MS);
  });
  canvas.addEventListener('pointerup', cancelTimer);
  canvas.addEventListener('pointerleave', cancelTimer);
  map.on('dragstart', cancelTimer);
  map.on('click', (event) => {
    if (!isLongPress) getProps().onPress?.(toChartPress(event));
  });
}

export function createMap(container: HTMLElement, getProps: () => ChartMapProps): MapLibreMap {
  const { baseStyle, isInteractive, accessibilityLabel } = getProps();
  const map = new MapLibreMap({
    container,
    style: baseStyle,
    interactive: isInteractive,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    // Each frame of a fade is costly where Chromium has no GPU.
    fadeDuration: 0,
    attributionControl: false,
    locale: { 'Map.Title': accessibilityLabel },
    transformRequest: (url) => ({
      url: url.startsWith(ASSET_SCHEME) ? getAssetUrl(url.slice(ASSET_SCHEME.length)) : url,
    }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  watchPresses(map, getProps);
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) getProps().onGestureStart?.();
  });
  map.on('moveend', () => getProps().onViewportChange?.(getViewport(map)));

  // The Chromium tests ask the map what it has drawn.
  Object.assign(map.getCanvas(), { map });
  return map;
}

export function moveCamera(map: MapLibreMap, move: CameraMove): void {
  const { target, padding, animation } = move;
  const options = {
    padding,
    bearing: move.bearingDeg,
    duration: ANIMATION_DURATIONS_MS[animation],
  };
  if ('bounds' in target) map.fitBounds(target.bounds, { ...options, absolutePadding: true });
  else if (animation === 'fly') map.flyTo({ ...options, ...target });
  else map.easeTo({ ...options, ...target });
}
