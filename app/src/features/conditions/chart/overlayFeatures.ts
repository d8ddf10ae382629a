import type { Weather } from '@fishing-chart/core/api/forecast';
import { getCellAt, type ForecastCell } from '@fishing-chart/core/forecast/cells';
import type { ForecastGrid } from '@fishing-chart/core/forecast/ForecastGrid';
import { containsPosition, type Bounds } from '@fishing-chart/core/geo/bounds';
import { getDestination, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { toLonLat, type Position } from '@fishing-chart/core/geo/position';
import { METERS_PER_DEGREE_LAT } from '@fishing-chart/core/geo/units';
import type { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import type { TideTable } from '@fishing-chart/core/tides/TideTable';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { formatHeight, formatWindSpeed, type Units } from '../describeConditions';
import type { ForecastCache } from '../ForecastCache';
import type { Outlook } from '../Outlook';

export type WeatherLayerName = 'wind' | 'swell' | 'rain';

/** Points at whole multiples of the spacing, so that arrows stay in place as the chart is panned. */
export interface Lattice {
  bounds: Bounds;
  /** The spacing is `LATTICE_SPACING_PX` at this zoom. */
  zoom: number;
}

interface MarkerProperties {
  /** What the color stands for. */
  value: number;
  /** Carries its unit, so that it cannot be read as a sounding. */
  label: string;
  /** Where the arrow points; absent for no arrow. */
  towardsDeg?: number;
}

interface WeatherSample {
  position: Position;
  cell: ForecastCell;
  grid: ForecastGrid;
}

interface TideSample {
  position: Position;
  table: TideTable;
}

export const LATTICE_SPACING_PX = 72;

const WORLD_SIZE_PX = 512;
/** Makes the lattice square on a Mercator chart at Cook Strait's latitude. */
const LAT_SPACING_RATIO = 0.75;
/** From here in, one cell fills the screen, so the points are twice as far apart. */
const MIN_SPARSE_ZOOM = 9;
const MAX_TIDE_MARKER_COUNT = 16;

function getSpacingDeg(zoom: number): Position {
  const lon = (360 * LATTICE_SPACING_PX) / (WORLD_SIZE_PX * 2 ** zoom);
  return { lat: lon * LAT_SPACING_RATIO, lon };
}

/** Covers the view. Small moves of the view give an equal lattice. */
export function createLattice([west, south, east, north]: Bounds, viewZoom: number): Lattice {
  const zoom = Math.round(viewZoom * 2) / 2 - (viewZoom >= MIN_SPARSE_ZOOM ? 1 : 0);
  const { lat, lon } = getSpacingDeg(zoom);
  const bounds: Bounds = [
    Math.floor(west / lon) * lon,
    Math.floor(south / lat) * lat,
    Math.ceil(east / lon) * lon,
    Math.ceil(north / lat) * lat,
  ];
  return { bounds, zoom };
}

export function listWeatherSamples(
  { bounds, zoom }: Lattice,
  forecasts: Pick<ForecastCache, 'findArea'>,
): WeatherSample[] {
  const [west, south, east, north] = bounds;
  const spacing = getSpacingDeg(zoom);
  const samples: WeatherSample[] = [];
  for (let lat = south; lat < north + spacing.lat / 2; lat += spacing.lat) {
    for (let lon = west; lon < east + spacing.lon / 2; lon += spacing.lon) {
      const cell = getCellAt({ lat, lon });
      const area = forecasts.findArea(cell);
      if (area) samples.push({ position: { lat, lon }, cell, grid: area.grid });
    }
  }
  return samples;
}

/** The stations in view, thinned. A distant station that serves the center is drawn beside the center. */
export function listTideSamples(
  { bounds, zoom }: Lattice,
  atlas: TideAtlas | null | undefined,
  { tides, position: center }: Outlook,
): TideSample[] {
  if (!atlas || !tides) return [];
  const spacingM = getSpacingDeg(zoom).lat * METERS_PER_DEGREE_LAT;
  const position =
    getDistanceM(center, tides.station) < spacingM
      ? tides.station
      : getDestination(center, 90, spacingM / 3);
  const samples = [{ position, table: tides.table }];
  const stations = atlas.stations
    .filter((station) => station !== tides.station && containsPosition(bounds, station))
    .sort((first, second) => getDistanceM(center, first) - getDistanceM(center, second));
  for (const station of stations) {
    if (samples.length === MAX_TIDE_MARKER_COUNT) break;
    if (samples.some((sample) => getDistanceM(sample.position, station) < spacingM)) continue;
    samples.push({ position: station, table: atlas.getTable(station) });
  }
  return samples;
}

function createMarker(position: Position, properties: MarkerProperties): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLonLat(position) },
    properties,
  };
}

function describeMarker(
  weather: Weather,
  layerName: WeatherLayerName,
  units: Units,
): MarkerProperties | null {
  const { windKn, windDirDeg, swellM, swellDirDeg, rainMm } = weather;
  const getArrow = (fromDeg: number | null) =>
    fromDeg === null ? {} : { towardsDeg: fromDeg + 180 };
  if (layerName === 'wind' && windKn !== null) {
    return { value: windKn, label: formatWindSpeed(windKn, units), ...getArrow(windDirDeg) };
  }
  if (layerName === 'swell' && swellM !== null) {
    return { value: swellM, label: formatHeight(swellM, units), ...getArrow(swellDirDeg) };
  }
  if (layerName === 'rain' && rainMm) return { value: rainMm, label: `${rainMm} mm` };
  return null;
}

export function createWeatherMarkers(
  samples: WeatherSample[],
  layerName: WeatherLayerName,
  timeMs: number,
  units: Units,
): FeatureCollection {
  const features = samples.flatMap(({ position, cell, grid }) => {
    const weather = grid.getWeather(cell, timeMs);
    const properties = weather && describeMarker(weather, layerName, units);
    return properties ? createMarker(position, properties) : [];
  });
  return { type: 'FeatureCollection', features };
}

/** `value` is 1 on a rising tide and 0 on a falling one. */
export function createTideMarkers(
  samples: TideSample[],
  timeMs: number,
  units: Units,
): FeatureCollection {
  const features = samples.flatMap(({ position, table }) => {
    const state = table.getState(timeMs);
    if (!state) return [];
    const isRising = state.nextTurn.type === 'high';
    const label = formatHeight(state.heightM, units);
    return createMarker(position, {
      value: isRising ? 1 : 0,
      label,
      towardsDeg: isRising ? 0 : 180,
    });
  });
  return { type: 'FeatureCollection', features };
}
