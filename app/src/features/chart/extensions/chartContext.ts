import { createContext, useContext } from 'react';
import type { ChartPalette } from '../style/palette';
import type { ChartRegistry } from './ChartRegistry';

interface ChartContextValue {
  registry: ChartRegistry;
  palette: ChartPalette;
}

export const ChartContext = createContext<ChartContextValue | null>(null);

export function useChartContext(): ChartContextValue {
  const context = useContext(ChartContext);
  if (!context) throw new Error('Chart extensions must be inside ChartScreen or ChartPreview');
  return context;
}
