import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import type { Position } from '@fishing-chart/core/geo/position';
import type { ChartLayer } from '../../../device/chartView';
import { ChartPreview } from '../../chart/ChartPreview';
import { ChartOverlay, useChartPalette } from '../../chart/extensions/chartExtensions';
import { getIconImage, UPRIGHT_FONT } from '../../chart/style/symbols';
import { createPointFeature } from '../chart/spotLayers';

export const CANDIDATE_LETTERS = ['A', 'B'];

const PREVIEW_HEIGHT = 160;
/** Wide enough to show a coast that the user recognizes. */
const PREVIEW_ZOOM = 9;

function CandidateOverlay({ candidates }: { candidates: Position[] }) {
  const palette = useChartPalette();
  const features = candidates.map((position, index) =>
    createPointFeature(position, { letter: candidates.length > 1 ? CANDIDATE_LETTERS[index] : '' }),
  );
  const layer: ChartLayer = {
    id: 'position-candidates',
    type: 'symbol',
    layout: {
      'icon-image': getIconImage(palette, 'crosshair'),
      'icon-allow-overlap': true,
      'text-field': ['get', 'letter'],
      'text-font': UPRIGHT_FONT,
      'text-size': 20,
      'text-anchor': 'left',
      'text-offset': [0.9, 0],
      'text-allow-overlap': true,
    },
    paint: { 'text-color': palette.ink, 'text-halo-color': palette.halo, 'text-halo-width': 2 },
  };
  return (
    <ChartOverlay
      id="position-candidates"
      tier="markers"
      data={{ type: 'FeatureCollection', features }}
      layers={[layer]}
    />
  );
}

/** Shows one reading of a typed position, or two that are lettered. */
export function PositionPreview({ candidates }: { candidates: Position[] }) {
  const target =
    candidates.length > 1
      ? { bounds: getEnclosingBounds(candidates) }
      : { center: candidates[0]!, zoom: PREVIEW_ZOOM };
  return (
    <ChartPreview label="The position on the chart" target={target} height={PREVIEW_HEIGHT}>
      <CandidateOverlay candidates={candidates} />
    </ChartPreview>
  );
}
