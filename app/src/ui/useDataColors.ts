import { DATA_COLORS, type DataColors } from './dataColors';
import { useTheme } from './useTheme';

export function useDataColors(): DataColors {
  return DATA_COLORS[useTheme().palette];
}
