import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

function createGeometryFilter(type: string): ExpressionSpecification {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

export const IS_POINT = createGeometryFilter('Point');
export const IS_LINE = createGeometryFilter('LineString');
export const IS_POLYGON = createGeometryFilter('Polygon');

export function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export function interpolateByZoom(
  ...stops: [zoom: number, value: number][]
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

/** Looks `input` up in `outputsByLabel`. */
export function matchString(
  input: ExpressionSpecification,
  outputsByLabel: Record<string, string>,
  fallback: string | ExpressionSpecification,
): ExpressionSpecification {
  const branches = Object.entries(outputsByLabel).flat();
  return ['match', input, ...branches, fallback] as unknown as ExpressionSpecification;
}
