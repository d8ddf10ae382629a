import type { CatchFields, CatchPlace } from '@fishing-chart/core/api/catch';
import { formatCount } from '@fishing-chart/core/format/quantities';
import { formatDateTime } from '@fishing-chart/core/format/time';
import type { TidePhase } from '@fishing-chart/core/tides/TideTable';
import { getTimeZone, type TimeZone } from '@fishing-chart/core/time/zones';

export const TIDE_PHASE_LABELS: Record<TidePhase, string> = {
  rising: 'Rising',
  high: 'High',
  falling: 'Falling',
  low: 'Low',
};

export function getCatchZone(place: CatchPlace | null): TimeZone {
  return place ? getTimeZone(place.position) : 'Pacific/Auckland';
}

export function formatCatchTime({ caughtAtMs, place }: CatchFields): string {
  return formatDateTime(caughtAtMs, getCatchZone(place));
}

export function formatCatchCount(count: number): string {
  return formatCount(count, 'catch', 'catches');
}

export function formatOutcome(isKept: boolean): string {
  return isKept ? 'Kept' : 'Released';
}
