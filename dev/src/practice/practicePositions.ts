import type { Bounds } from '@fishing-chart/core/geo/bounds';
import type { Position } from '@fishing-chart/core/geo/position';

export const PRACTICE_BOUNDS: Bounds = [174.68, -36.92, 175.24, -36.56];

const [WEST, SOUTH, EAST, NORTH] = PRACTICE_BOUNDS;
const SEAM_LON = 174.97;

interface PracticeRegion {
  id: string;
  name: string;
  bounds: Bounds;
}

/** Holds `DEFAULT_BOAT_POSITION` and `HEADLAND_PASSAGE`. */
export const AUCKLAND_REGION: PracticeRegion = {
  id: 'practice-auckland',
  name: 'Auckland (practice)',
  bounds: [WEST, SOUTH, SEAM_LON, NORTH],
};

export const WAIHEKE_REGION: PracticeRegion = {
  id: 'practice-waiheke',
  name: 'Waiheke (practice)',
  bounds: [SEAM_LON, SOUTH, EAST, NORTH],
};

/** In the Rangitoto Channel, with clear water for more than 1 nm to the north. */
export const DEFAULT_BOAT_POSITION: Position = { lat: -36.795, lon: 174.815 };

/**
 * Musick Point lies between `start` and `target`, which are both in more than 5 m. The only way
 * around it crosses `bar`, charted at 3 m.
 */
export const HEADLAND_PASSAGE = {
  start: { lat: -36.862, lon: 174.925 },
  bar: { lat: -36.852, lon: 174.89 },
  target: { lat: -36.872, lon: 174.896 },
} satisfies Record<string, Position>;

/** Inside the practice base pack's marine reserve. */
export const RESERVE_POSITION: Position = { lat: -36.742, lon: 174.885 };

/** Inside the practice base pack's cable zone. */
export const CABLE_ZONE_POSITION: Position = { lat: -36.7, lon: 174.81 };
