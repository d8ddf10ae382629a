import type { SpotFields, SpotType } from '@fishing-chart/core/api/spot';
import { formatDepth, type DepthUnit } from '@fishing-chart/core/format/quantities';

export const SPOT_TYPE_LABELS: Record<SpotType, string> = {
  fishing: 'Fishing',
  diving: 'Diving',
  ramp: 'Boat ramp',
  anchorage: 'Anchorage',
};

/** `Fishing · 18 m` */
export function formatSpotSummary(
  { type, depthM }: Pick<SpotFields, 'type' | 'depthM'>,
  depthUnit: DepthUnit,
): string {
  const label = SPOT_TYPE_LABELS[type];
  return depthM === null ? label : `${label} · ${formatDepth(depthM, depthUnit).text}`;
}
