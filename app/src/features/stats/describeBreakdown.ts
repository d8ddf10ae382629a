import {
  MIN_SAMPLE_SIZE,
  type Breakdown,
  type BreakdownRow,
} from '@fishing-chart/core/stats/breakdown';
import { formatCatchCount } from '../catches/catchText';

function formatHours(hours: number): string {
  return `${hours.toFixed(hours < 10 ? 1 : 0)} h`;
}

export function formatShare(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function describeBreakdown({ basis, sampleSize, totalHours }: Breakdown<unknown>): string {
  const sample = formatCatchCount(sampleSize);
  const description =
    basis === 'rate'
      ? `Catches per hour fished, from ${sample} in ${formatHours(totalHours)} of recorded trips.`
      : `Share of ${sample}. It follows when you fish, not when it’s best: record trips to see catches per hour.`;
  return sampleSize < MIN_SAMPLE_SIZE
    ? `${description} Too few yet to show a pattern.`
    : description;
}

export function describeRow(
  basis: Breakdown<unknown>['basis'],
  { value, catchCount, hours }: BreakdownRow<unknown>,
): { valueText: string; details: string[] } {
  const sample = formatCatchCount(catchCount);
  if (basis === 'share') return { valueText: formatShare(value ?? 0), details: [sample] };
  return {
    valueText: value === null ? '–' : `${value.toFixed(value > 0 && value < 1 ? 2 : 1)}/h`,
    details:
      hours === 0 && catchCount === 0 ? ['not fished'] : [sample, `in ${formatHours(hours)}`],
  };
}
