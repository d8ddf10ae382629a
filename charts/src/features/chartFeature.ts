import type { TileLayerName, TileLayers } from '@fishing-chart/core/chart/tileSchema';
import type { Shape } from '../geometry/shape';

/** What a feature is, in the terms of the tile schema. */
export type Classification = {
  [Layer in TileLayerName]: { layer: Layer; properties: TileLayers[Layer] };
}[TileLayerName];

/** The one model that every source is read into. Its shape is in world coordinates. */
export type ChartFeature = Classification & { shape: Shape };

/** Depth areas, land and unsurveyed areas tile a chart with no gap or overlap. */
export function isSurfaceFeature({ layer, properties, shape }: ChartFeature): boolean {
  if (shape.type !== 'polygon') return false;
  return (
    layer === 'depthAreas' ||
    layer === 'land' ||
    (layer === 'areas' && properties.kind === 'unsurveyed')
  );
}

/** Sorts by content and drops exact repeats, so that file order and repeated files change nothing. */
export function toCanonicalOrder(features: ChartFeature[]): ChartFeature[] {
  return features
    .toSorted(compareFeatures)
    .filter(
      (feature, index, all) => index === 0 || compareFeatures(all[index - 1]!, feature) !== 0,
    );
}

function compareFeatures(a: ChartFeature, b: ChartFeature): number {
  const boxA = a.shape.box;
  const boxB = b.shape.box;
  return (
    compareStrings(a.layer, b.layer) ||
    boxA[0] - boxB[0] ||
    boxA[1] - boxB[1] ||
    boxA[2] - boxB[2] ||
    boxA[3] - boxB[3] ||
    compareStrings(JSON.stringify(a.properties), JSON.stringify(b.properties)) ||
    compareStrings(JSON.stringify(a.shape), JSON.stringify(b.shape))
  );
}

/** Unlike `localeCompare`, gives the same order on every machine. */
function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
