import type { SpotType } from '@fishing-chart/core/api/spot';

export const SPOT_TYPE_LABELS: Record<SpotType, string> = {
  fishing: 'Fishing',
  diving: 'Diving',
  ramp: 'Boat ramp',
  anchorage: 'Anchorage',
};
