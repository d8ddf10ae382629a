import { isPointInPolygon, type PolygonRings } from '@fishing-chart/core/geo/polygon';
import { toLonLat } from '@fishing-chart/core/geo/position';
import { pairs } from 'd3-array';
import { contours } from 'd3-contour';
import { COASTLINE_DEPTH_M } from './bathymetry';
import { createLine, createPolygon, type LinzLayers } from './linzFeatures';
import { COLUMN_COUNT, createRaster, ROW_COUNT, toPosition, type Raster } from './raster';

type Ring = number[][];

/** The ground that is shallower than `depthM`. */
interface Level {
  depthM: number;
  polygons: PolygonRings[];
}

const CONTOUR_DEPTHS_M = [0, 2, 3, 5, 10, 15, 20, 30, 40, 50];
const MAX_DEPTH_M = 100;

/** Traces the land, the depth areas and their contours. */
export function createDepthLayers(depthsM: Raster): LinzLayers {
  const heightsM = toEnclosedHeights(depthsM);
  const land = traceLevel(heightsM, COASTLINE_DEPTH_M);
  const contourLevels = CONTOUR_DEPTHS_M.map((depthM) => traceLevel(heightsM, depthM));
  const levels = [land, ...contourLevels, traceLevel(heightsM, MAX_DEPTH_M)];

  return {
    'land-area-polygon': land.polygons.map((rings) => createPolygon(rings)),
    'depth-area-polygon': pairs(levels).flatMap(([shallow, deep]) =>
      subtractNestedPolygons(deep.polygons, shallow.polygons).map((rings) =>
        createPolygon(rings, { drval1: shallow.depthM, drval2: deep.depthM }),
      ),
    ),
    'depth-contour-polyline': contourLevels.flatMap(({ depthM, polygons }) =>
      polygons.flat().map((ring) => createLine(ring, { valdco: depthM })),
    ),
  };
}

/** Sinks the outermost cells below every level, so that the levels' rings nest and never touch. */
function toEnclosedHeights(depthsM: Raster): number[] {
  const heightsM = createRaster(([x, y], index) => {
    const isEdge = x < 1 || y < 1 || x > COLUMN_COUNT - 1 || y > ROW_COUNT - 1;
    return isEdge ? -2 * MAX_DEPTH_M : -depthsM[index]!;
  });
  return Array.from(heightsM);
}

function traceLevel(heightsM: number[], depthM: number): Level {
  const { coordinates } = contours().size([COLUMN_COUNT, ROW_COUNT]).contour(heightsM, -depthM);
  const polygons = coordinates.map((rings) =>
    rings.map((ring) => ring.map(([x, y]) => toLonLat(toPosition([x!, y!])))),
  );
  return { depthM, polygons };
}

/** `inner` lies wholly inside `outer`, so its exteriors become holes and its holes exteriors. */
function subtractNestedPolygons(outer: PolygonRings[], inner: PolygonRings[]): PolygonRings[] {
  const exteriors = [...listExteriors(outer), ...listHoles(inner)];
  const polygons = new Map(exteriors.map((exterior) => [exterior, [exterior]]));
  for (const hole of [...listHoles(outer), ...listExteriors(inner)]) {
    const innermostExterior = exteriors
      .filter((exterior) => containsRing(exterior, hole))
      .reduce((a, b) => (containsRing(a, b) ? b : a));
    polygons.get(innermostExterior)?.push(hole);
  }
  return [...polygons.values()];
}

function listExteriors(polygons: PolygonRings[]): Ring[] {
  return polygons.flatMap((rings) => rings.slice(0, 1));
}

function listHoles(polygons: PolygonRings[]): Ring[] {
  return polygons.flatMap((rings) => rings.slice(1));
}

function containsRing(outer: Ring, inner: Ring): boolean {
  const [lon, lat] = inner[0]!;
  return isPointInPolygon([outer], lon!, lat!);
}
