import type { LatticePoint } from '@fishing-chart/core/chart/lattice';
import type { Classification } from '../features/chartFeature';
import { forEachSegment, toPairs, type Shape } from '../geometry/shape';

/** In cells: at most 5 m, so that no gap in an outline looks like a way through. */
const MAX_OUTLINE_SPACING = 0.2;

/** To the grid, a pile is any small fixed structure: a post, dolphin, bridge pylon or beacon. */
export function isPile({ layer, properties }: Classification): boolean {
  if (layer === 'aids') return properties.kind === 'beacon';
  return layer === 'structures' && properties.kind === 'pile';
}

/** A structure charted as a line or an area becomes a row of piles along its outline. */
export function listPilePoints({ paths }: Shape): LatticePoint[] {
  const points = paths.flatMap(toPairs).map(([x, y]) => ({ x, y }));
  forEachSegment(paths, (x0, y0, x1, y1) => {
    const partCount = Math.ceil(Math.hypot(x1 - x0, y1 - y0) / MAX_OUTLINE_SPACING);
    for (let part = 1; part < partCount; part++) {
      const fraction = part / partCount;
      points.push({ x: x0 + (x1 - x0) * fraction, y: y0 + (y1 - y0) * fraction });
    }
  });
  return points;
}
