import { useMemo, useState, type ReactNode } from 'react';
import { useTheme } from '../../../ui/useTheme';
import { DAY_PALETTE, NIGHT_PALETTE } from '../style/palette';
import { ChartContext } from './chartContext';
import { ChartRegistry } from './ChartRegistry';

export function ChartProvider({ children }: { children: ReactNode }) {
  const [registry] = useState(() => new ChartRegistry());
  const palette = useTheme().palette === 'night' ? NIGHT_PALETTE : DAY_PALETTE;
  const context = useMemo(() => ({ registry, palette }), [registry, palette]);
  return <ChartContext value={context}>{children}</ChartContext>;
}
