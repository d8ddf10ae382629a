import { getMetersPerPixel } from '@fishing-chart/core/chart/scale';
import { unwrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import type { Fix } from '@fishing-chart/core/geo/fix';
import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { toLonLat } from '@fishing-chart/core/geo/position';
import { METERS_PER_NM } from '@fishing-chart/core/geo/units';
import type { Feature, FeatureCollection } from 'geojson';
import { MAX_ZOOM, type ChartLayer } from '../../../device/chartView';
import type { Heading } from '../../position/PositionFeed';
import { IS_LINE, IS_POINT } from '../style/expressions';
import type { ChartPalette } from '../style/palette';
import { getIconImage } from '../style/symbols';

/** A course is drawn far enough to aim at a headland; a compass heading only shows the bow. */
const LINE_LENGTHS_M = { course: 10 * METERS_PER_NM, compass: 0.25 * METERS_PER_NM };
/** Enough vertices for the line to follow the great circle on a Mercator chart. */
const LINE_SEGMENT_COUNT = 5;

function createHeadingLine(fix: Fix, heading: Heading): Feature {
  const segmentLengthM = LINE_LENGTHS_M[heading.source] / LINE_SEGMENT_COUNT;
  const coordinates = Array.from({ length: LINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const { lat, lon } = getDestination(fix, heading.trueDeg, index * segmentLengthM);
    return [unwrapLongitude(lon, fix.lon), lat];
  });
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

function createBoatPoint(fix: Fix, symbol: string, headingDeg = 0): Feature {
  const accuracyPxAtMaxZoom = fix.accuracyM / getMetersPerPixel(fix.lat, MAX_ZOOM);
  return {
    type: 'Feature',
    properties: { symbol, headingDeg, accuracyPxAtMaxZoom },
    geometry: { type: 'Point', coordinates: toLonLat(fix) },
  };
}

interface BoatState {
  lastFix: Fix | null;
  currentFix: Fix | null;
  heading: Heading | null;
}

function listBoatFeatures({ lastFix, currentFix, heading }: BoatState): Feature[] {
  if (!currentFix) return lastFix ? [createBoatPoint(lastFix, 'boat-stale')] : [];
  if (!heading) return [createBoatPoint(currentFix, 'boat-no-heading')];
  // Whole degrees, as in the readout, so that noise does not redraw the map.
  const trueDeg = Math.round(heading.trueDeg);
  return [
    createHeadingLine(currentFix, { ...heading, trueDeg }),
    createBoatPoint(currentFix, 'boat', trueDeg),
  ];
}

export function createBoatFeatures(state: BoatState): FeatureCollection {
  return { type: 'FeatureCollection', features: listBoatFeatures(state) };
}

export function createBoatLayers(palette: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'boat-accuracy',
      type: 'circle',
      filter: IS_POINT,
      paint: {
        // prettier-ignore
        'circle-radius': [
          'interpolate', ['exponential', 2], ['zoom'],
          0, 0,
          MAX_ZOOM, ['get', 'accuracyPxAtMaxZoom'],
        ],
        'circle-color': palette.boat,
        'circle-opacity': 0.1,
      },
    },
    {
      id: 'boat-heading',
      type: 'line',
      filter: IS_LINE,
      paint: { 'line-color': palette.boat, 'line-width': 1.8 },
    },
    {
      id: 'boat',
      type: 'symbol',
      filter: IS_POINT,
      layout: {
        'icon-image': getIconImage(palette, ['get', 'symbol']),
        'icon-rotate': ['get', 'headingDeg'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        // Otherwise the soundings beside the boat, the ones that matter most, would be hidden.
        'icon-ignore-placement': true,
      },
    },
  ];
}
