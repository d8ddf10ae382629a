import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import type { Mark } from '@fishing-chart/core/marks/mark';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { ChartPreview } from '../chart/ChartPreview';
import { ChartOverlay, useChartPalette } from '../chart/extensions/chartExtensions';
import { createPointFeature, createSpotLayers } from '../spots/chart/spotLayers';

const PREVIEW_HEIGHT = 260;
/** Wide enough to show the nearest coast. */
const SINGLE_MARK_ZOOM = 9.5;
const CLUSTER_OPTIONS = { radiusPx: 36, maxZoom: 12 };

function MarksOverlay({ marks }: { marks: Mark[] }) {
  const palette = useChartPalette();
  const data = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: marks.map(({ position, name, type }) =>
        createPointFeature(position, { name, type }),
      ),
    }),
    [marks],
  );
  return (
    <ChartOverlay
      id="marks"
      tier="markers"
      data={data}
      cluster={CLUSTER_OPTIONS}
      layers={createSpotLayers('mark', palette)}
    />
  );
}

/** A chart fitted to `marks`, of which there must be at least one. */
export function MarksPreview({ marks }: { marks: Mark[] }) {
  const bounds = useMemo(() => getEnclosingBounds(marks.map((mark) => mark.position)), [marks]);
  return (
    <ChartPreview
      label="The marks on the chart"
      target={
        marks.length > 1 ? { bounds } : { center: marks[0]!.position, zoom: SINGLE_MARK_ZOOM }
      }
      height={PREVIEW_HEIGHT}
      isInteractive
    >
      <MarksOverlay marks={marks} />
    </ChartPreview>
  );
}
