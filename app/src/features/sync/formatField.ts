import type { Preferences } from '@fishing-chart/core/api/preferences';
import type { RecordPresentation } from '../../data/records/recordTable';

export function formatField(
  presentation: RecordPresentation | undefined,
  name: string,
  value: unknown,
  preferences: Preferences,
): { label: string; text: string } {
  const field = presentation?.fields[name];
  const text = value === null || value === undefined ? '' : field?.format(value, preferences);
  return { label: field?.label ?? name, text: text || '(blank)' };
}
