import { normalizeSearchText } from '@fishing-chart/core/format/searchText';

/** A spot matches `searchText` if its `search_text` column contains each of these words. */
export function listSearchWords(searchText: string): string[] {
  // Splitting at apostrophes lets a phone's curly one find a plotter's straight one.
  return normalizeSearchText(searchText).match(/[^\s'’]+/g) ?? [];
}
