import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ChartLayer } from '../../../device/chartView';
import type { ColorScale, DataColors } from '../../../ui/dataColors';
import { textStyles } from '../../../ui/theme';
import type { ChartPalette } from '../../chart/style/palette';
import { SWELL_ARROW_ICON, UPRIGHT_FONT, WIND_ARROW_ICON } from '../../chart/style/symbols';
import { LATTICE_SPACING_PX, type WeatherLayerName } from './overlayFeatures';

export const LAYER_NAMES = ['wind', 'swell', 'rain', 'tide'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

/** Blurred discs of this radius overlap into an even wash. */
const WASH_RADIUS_PX = 1.5 * LATTICE_SPACING_PX;
const TIDE_BADGE_RADIUS_PX = 23;

// Ignoring placement keeps the overlay from displacing soundings and dangers.
const MARKER_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-rotate': ['coalesce', ['get', 'towardsDeg'], 0],
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
  'text-field': ['get', 'label'],
  'text-font': UPRIGHT_FONT,
  'text-size': textStyles.small.fontSize,
  'text-allow-overlap': true,
  'text-ignore-placement': true,
};

export function getColorScale(layerName: LayerName, colors: DataColors): ColorScale {
  if (layerName !== 'tide') return colors[`${layerName}Scale`];
  return [
    { value: 0, color: colors.fallingTide },
    { value: 1, color: colors.tide },
  ];
}

function createColorExpression(scale: ColorScale): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    ['get', 'value'],
    ...scale.flatMap(({ value, color }) => [value, color]),
  ];
}

export function createWeatherLayers(
  layerName: WeatherLayerName,
  colors: DataColors,
  palette: ChartPalette,
  latticeZoom: number,
): ChartLayer[] {
  const radiusStops = [0, latticeZoom + 2].flatMap((zoom) => [
    zoom,
    WASH_RADIUS_PX * 2 ** (zoom - latticeZoom),
  ]);
  return [
    {
      id: 'forecast-wash',
      type: 'circle',
      paint: {
        'circle-color': createColorExpression(getColorScale(layerName, colors)),
        'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], ...radiusStops],
        'circle-blur': 1,
        // The wash fades towards boating zooms, where the chart's own colors show land and depth.
        'circle-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          5,
          layerName === 'rain' ? 0.3 : 0.17,
          8,
          layerName === 'rain' ? 0.2 : 0.08,
          11,
          0.035,
        ],
      },
    },
    {
      id: 'forecast-arrows',
      type: 'symbol',
      layout: {
        ...MARKER_LAYOUT,
        'icon-image': layerName === 'swell' ? SWELL_ARROW_ICON : WIND_ARROW_ICON,
        'icon-size': 0.8,
        'icon-rotation-alignment': 'map',
        'text-offset': [0, layerName === 'rain' ? 0 : 1.6],
      },
      paint: {
        'icon-color': palette.ink,
        'icon-opacity': ['case', ['has', 'towardsDeg'], 0.8, 0],
        'text-color': palette.ink,
        'text-halo-color': palette.halo,
        'text-halo-width': 1,
      },
    },
  ];
}

export function createTideLayers(colors: DataColors, palette: ChartPalette): ChartLayer[] {
  return [
    {
      id: 'tide-badges',
      type: 'circle',
      paint: {
        'circle-color': createColorExpression(getColorScale('tide', colors)),
        'circle-radius': TIDE_BADGE_RADIUS_PX,
        'circle-stroke-color': palette.halo,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'tide-labels',
      type: 'symbol',
      layout: {
        ...MARKER_LAYOUT,
        'icon-image': WIND_ARROW_ICON,
        'icon-size': 0.55,
        // The arrow means up or down, not a direction on the chart.
        'icon-rotation-alignment': 'viewport',
        'text-offset': [0, 0.6],
      },
      paint: {
        'icon-color': palette.halo,
        'icon-translate': [0, -TIDE_BADGE_RADIUS_PX / 2.4],
        'icon-translate-anchor': 'viewport',
        'text-color': palette.halo,
      },
    },
  ];
}
