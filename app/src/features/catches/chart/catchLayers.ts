import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ChartLayer } from '../../../device/chartView';
import type { ChartPalette } from '../../chart/style/palette';
import { getIconImage, UPRIGHT_FONT } from '../../chart/style/symbols';

const ICON_SCALE = 0.85;
const TEXT_SIZE = 13;
const COUNT_GAP_PX = 12;
/** Catches logged at a spot share its position, so their marker stands beside its pin. */
const BESIDE_PIN_PX = { x: 27, y: -26 };

function createOffset(extraXPx: number, unitPx: number): ExpressionSpecification {
  return [
    'case',
    ['get', 'isOnPin'],
    ['literal', [(BESIDE_PIN_PX.x + extraXPx) / unitPx, BESIDE_PIN_PX.y / unitPx]],
    ['literal', [extraXPx / unitPx, 0]],
  ];
}

/** Draws features that have `catchCount` and `isOnPin`. */
export function createCatchLayer(palette: ChartPalette): ChartLayer {
  return {
    id: 'catch-markers',
    type: 'symbol',
    layout: {
      'icon-image': getIconImage(palette, 'catch'),
      'icon-size': ICON_SCALE,
      'icon-offset': createOffset(0, ICON_SCALE),
      'icon-allow-overlap': true,
      // The sign keeps a count from being read as a sounding.
      'text-field': ['step', ['get', 'catchCount'], '', 2, ['concat', '×', ['get', 'catchCount']]],
      'text-font': UPRIGHT_FONT,
      'text-size': TEXT_SIZE,
      'text-anchor': 'left',
      'text-offset': createOffset(COUNT_GAP_PX, TEXT_SIZE),
      'text-optional': true,
    },
    paint: { 'text-color': palette.catch, 'text-halo-color': palette.halo, 'text-halo-width': 1.5 },
  };
}
