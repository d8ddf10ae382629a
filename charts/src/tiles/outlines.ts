import type { TileLayers } from '@fishing-chart/core/chart/tileSchema';
import type { ChartFeature } from '../features/chartFeature';
import { EdgeIndex } from '../geometry/EdgeIndex';
import { createShape, forEachSegment, type Path } from '../geometry/shape';

/** About 0.25 m, in world units. */
const BORDER_TOLERANCE = 8;

/**
 * Creates the outlines of one band's polygons. Sources cut polygons at the border of each chart
 * cell; those edges are omitted, or a coastline would run across the land.
 */
export function createOutlines(features: ChartFeature[]): ChartFeature[] {
  const borders = new EdgeIndex(
    features.flatMap(({ layer, shape }) => (layer === 'coverage' ? shape.paths : [])),
  );
  return features.flatMap((feature): ChartFeature[] => {
    const { type, paths, box } = feature.shape;
    const kind = type === 'polygon' && getOutlineKind(feature);
    if (!kind) return [];
    const lines = borders.mayTouchBox(box, BORDER_TOLERANCE)
      ? paths.flatMap((ring) => removeBorderEdges(ring, borders))
      : paths;
    return lines.map((line) => ({
      layer: 'outlines',
      properties: { kind },
      shape: createShape('line', [line]),
    }));
  });
}

function getOutlineKind({
  layer,
  properties,
}: ChartFeature): TileLayers['outlines']['kind'] | null {
  if (layer === 'land') return 'land';
  return layer === 'hazards' || layer === 'areas' || layer === 'structures'
    ? properties.kind
    : null;
}

function removeBorderEdges(ring: Path, borders: EdgeIndex): Path[] {
  const lines: Path[] = [];
  let line: Path | null = null;
  forEachSegment([ring], (x0, y0, x1, y1) => {
    if (borders.isNearEdge((x0 + x1) / 2, (y0 + y1) / 2, BORDER_TOLERANCE)) {
      line = null;
    } else if (line) {
      line.push(x1, y1);
    } else {
      line = [x0, y0, x1, y1];
      lines.push(line);
    }
  });
  return lines;
}
