import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ChartLayer } from '../../../device/chartView';
import type { ColorScale, DataColors } from '../../../ui/dataColors';
import { textStyles } from '../../../ui/theme';
import type { ChartPalette } from '../../chart/style/palette';
import { SWELL_ARROW_ICON, UPRIGHT_FONT, WIND_ARROW_ICON } from '../../chart/style/symbols';
import { LATTICE_SPACING_PX } from './overlayFeatures';

export const LAYER_NAMES = ['wind', 'swell', 'rain', 'tide'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

/** Blurred discs of this radius overlap into an even wash. */
const WASH_RADIUS_PX = 1.5 * LATTICE_SPACING_PX;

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

/** The wash fades at boating zooms, where the chart's own colors show depth. */
export function createWashLayer(
  layerName: LayerName,
  scale: ColorScale,
  latticeZoom: number,
): ChartLayer {
  const getRadiusPx = (zoom: number) => WASH_RADIUS_PX * 2 ** (zoom - latticeZoom);
  return {
    id: 'forecast-wash',
    type: 'circle',
    layout: { visibility: layerName === 'tide' ? 'none' : 'visible' },
    paint: {
      'circle-color': createColorExpression(scale),
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        getRadiusPx(0),
        latticeZoom + 1,
        getRadiusPx(latticeZoom + 1),
      ],
      'circle-blur': 1,
      'circle-opacity': ['interpolate', ['linear'], ['zoom'], 8, 0.36, 11, 0.08],
    },
  };
}

export function createMarkerLayer(
  layerName: LayerName,
  scale: ColorScale,
  palette: ChartPalette,
): ChartLayer {
  const isTide = layerName === 'tide';
  return {
    id: 'forecast-markers',
    type: 'symbol',
    layout: {
      'icon-image': [
        'case',
        ['has', 'towardsDeg'],
        layerName === 'swell' ? SWELL_ARROW_ICON : WIND_ARROW_ICON,
        '',
      ],
      'icon-size': isTide ? 1 : 0.85,
      'icon-rotate': ['coalesce', ['get', 'towardsDeg'], 0],
      // A tide's arrow means up or down, not a direction on the chart.
      'icon-rotation-alignment': isTide ? 'viewport' : 'map',
      // Ignoring placement keeps the overlay from displacing soundings and dangers.
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'text-allow-overlap': true,
      'text-ignore-placement': true,
      'text-field': ['get', 'label'],
      'text-font': UPRIGHT_FONT,
      'text-size': (isTide ? textStyles.label : textStyles.small).fontSize,
      'text-anchor': 'top',
      'text-offset': [0, layerName === 'rain' ? -0.5 : 1.1],
    },
    paint: {
      'icon-color': isTide ? createColorExpression(scale) : palette.ink,
      'icon-halo-color': palette.halo,
      'icon-halo-width': 1,
      'text-color': palette.ink,
      'text-halo-color': palette.halo,
      'text-halo-width': 1.25,
    },
  };
}
