import { DANGER_CELL, LAND_CELL, toDepthCell } from '@fishing-chart/core/chart/gridCell';
import type { TileLayers } from '@fishing-chart/core/chart/tileSchema';
import type { Classification } from '../features/chartFeature';

const CELLS_BY_KIND: Partial<Record<TileLayers['areas' | 'structures']['kind'], number>> = {
  marineFarm: DANGER_CELL,
  unsurveyed: DANGER_CELL,
  ramp: DANGER_CELL,
  wharf: LAND_CELL,
  breakwater: LAND_CELL,
  seawall: LAND_CELL,
};

/** Returns the highest value that a cell touching the feature can have, or null for no limit. */
export function getCellLimit({ layer, properties }: Classification): number | null {
  switch (layer) {
    case 'land':
      return LAND_CELL;
    case 'depthAreas':
      return toDepthCell(properties.minDepthM);
    case 'soundings':
      return toDepthCell(properties.depthM);
    case 'hazards':
      return getHazardCell(properties);
    case 'areas':
    case 'structures':
      return CELLS_BY_KIND[properties.kind] ?? null;
    default:
      return null;
  }
}

/** Rocks and reefs block at any depth. A wreck or obstruction is passable at its charted depth. */
function getHazardCell({ kind, depthM, waterLevel = 'submerged' }: TileLayers['hazards']): number {
  if (kind === 'rock' || kind === 'reef') return DANGER_CELL;
  return depthM !== undefined && waterLevel === 'submerged' ? toDepthCell(depthM) : DANGER_CELL;
}
