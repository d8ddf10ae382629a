import { CLOSED_AREA_RULES, type ClosedArea } from '@fishing-chart/core/base/closedAreas';
import { formatDate } from '@fishing-chart/core/format/time';

export function describeProvenance({ source, dataDate }: ClosedArea): string {
  const date = dataDate ? `as of ${formatDate(Date.parse(dataDate))}` : 'date unknown';
  return `Source: ${source}, ${date}. It may be out of date.`;
}

export function describeEntry({ name, kind }: ClosedArea): { title: string; body: string } {
  return { title: `You’re in ${name}`, body: CLOSED_AREA_RULES[kind].summary };
}
