// How a feature adds to the chart: it renders these inside ChartScreen or ChartPreview. They draw
// nothing themselves; each registers its props, and only that entry re-renders when they change.
import { runInAction, type ObservableMap } from 'mobx';
import { useEffect, useId, useLayoutEffect } from 'react';
import type { ChartPalette } from '../style/palette';
import { useChartContext } from './chartContext';
import type {
  ChartBannerProps,
  ChartButtonProps,
  ChartIndicatorProps,
  ChartOverlayProps,
  ChartPanelProps,
  LongPressHandler,
} from './ChartRegistry';

function useRegistration<Entry>(entries: ObservableMap<string, Entry>, entry: Entry): void {
  const key = useId();
  useLayoutEffect(() => {
    runInAction(() => entries.set(key, entry));
  }, [entries, key, entry]);
  // A separate effect, so that an update keeps the entry's index.
  useLayoutEffect(() => () => void runInAction(() => entries.delete(key)), [entries, key]);
}

/** A GeoJSON source and its layers. */
export function ChartOverlay(props: ChartOverlayProps): null {
  useRegistration(useChartContext().registry.overlays, props);
  return null;
}

export function ChartButton(props: ChartButtonProps): null {
  useRegistration(useChartContext().registry.buttons, props);
  return null;
}

/** A lasting state, between the readouts and the banners. It is only as wide as its child. */
export function ChartIndicator(props: ChartIndicatorProps): null {
  useRegistration(useChartContext().registry.indicators, props);
  return null;
}

/** Stacks its child, which brings its own background, beneath the readouts. */
export function ChartBanner(props: ChartBannerProps): null {
  const { registry } = useChartContext();
  useRegistration(registry.banners, props);
  useEffect(() => {
    if (props.isUrgent) registry.closeAllTransientPanels();
  }, [registry, props.isUrgent]);
  return null;
}

/** A non-modal bottom panel. Of those mounted, only the latest is shown. */
export function ChartPanel(props: ChartPanelProps): null {
  useRegistration(useChartContext().registry.panels, props);
  return null;
}

export function useChartLongPress(handler: LongPressHandler): void {
  useRegistration(useChartContext().registry.longPressHandlers, handler);
}

export function useChartPalette(): ChartPalette {
  return useChartContext().palette;
}
