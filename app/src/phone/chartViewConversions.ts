import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import type {
  CameraStop,
  LngLat,
  MapRef,
  PressEvent,
  ViewState,
} from '@maplibre/maplibre-react-native';
import {
  ANIMATION_DURATIONS_MS,
  type CameraMove,
  type ChartPress,
  type Viewport,
} from '../device/chartView';

export function toPosition([lon, lat]: LngLat): Position {
  return { lat, lon: wrapLongitude(lon) };
}

export function toCameraStop({ target, bearingDeg, padding, animation }: CameraMove): CameraStop {
  return {
    ...('bounds' in target ? target : { center: toLonLat(target.center), zoom: target.zoom }),
    bearing: bearingDeg,
    padding,
    duration: ANIMATION_DURATIONS_MS[animation],
    ...(animation !== 'none' && { easing: animation }),
  };
}

export function toViewport({ center, zoom, bearing, bounds }: ViewState): Viewport {
  const [west, south, east, north] = bounds;
  return {
    center: toPosition(center),
    zoom,
    bearingDeg: bearing,
    bounds: [west, south, east < west ? east + 360 : east, north],
  };
}

export function toChartPress(
  { lngLat, point: [x, y] }: PressEvent,
  map: Pick<MapRef, 'queryRenderedFeatures'>,
): ChartPress {
  return {
    position: toPosition(lngLat),
    async queryFeatures(layers, radiusPx) {
      // The library reads an empty list as "every layer".
      if (layers.length === 0) return [];
      if (radiusPx === 0) return map.queryRenderedFeatures([x, y], { layers });
      return map.queryRenderedFeatures(
        [
          [x - radiusPx, y - radiusPx],
          [x + radiusPx, y + radiusPx],
        ],
        { layers },
      );
    },
  };
}

/** MapLibre percent-decodes the path, which on iOS can contain a space. */
export function toArchiveUrl(absolutePath: string): string {
  return `pmtiles://file://${encodeURI(absolutePath)}`;
}
