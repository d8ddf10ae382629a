import type { PolygonRings } from '@fishing-chart/core/geo/polygon';
import { writeFileAtomically } from '@fishing-chart/charts/writeFileAtomically';
import path from 'node:path';
import { generateDepths } from './bathymetry';
import { createDepthLayers } from './depthLayers';
import { createRectangle, type LinzLayers } from './linzFeatures';
import { PRACTICE_BOUNDS } from './practicePositions';
import { createSeabedLayers } from './seabedLayers';
import { createStructureLayers } from './structureLayers';

/** Writes an invented chart around `land`, laid out like LINZ's export of its approach band. */
export async function writePracticeLayers(directory: string, land: PolygonRings[]): Promise<void> {
  const depthsM = generateDepths(land);
  const layers: LinzLayers = {
    'coverage-polygon': [createRectangle(PRACTICE_BOUNDS, { catcov: '1' })],
    ...createDepthLayers(depthsM),
    ...createSeabedLayers(depthsM),
    ...createStructureLayers(),
  };
  for (const [layerName, features] of Object.entries(layers)) {
    await writeFileAtomically(
      path.join(directory, `${layerName}-hydro-122k-190k.geojson`),
      JSON.stringify({ type: 'FeatureCollection', features }),
    );
  }
}
