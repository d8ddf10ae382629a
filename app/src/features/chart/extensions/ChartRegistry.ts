import type { Position } from '@fishing-chart/core/geo/position';
import type { Feature, GeoJSON } from 'geojson';
import { observable, type ObservableMap } from 'mobx';
import type { ReactNode } from 'react';
import type { ChartLayer, ClusterOptions } from '../../../device/chartView';
import type { IconComponent } from '../../../ui/Icon';
import type { OverlayTier } from '../style/overlayTiers';

export interface ChartOverlayProps {
  /** The source's id: unique on the map, like each layer's id. */
  id: string;
  tier: OverlayTier;
  /** Sent to the map whenever it is a new object, so compute or memoize large data. */
  data: GeoJSON;
  /** Bottom first. */
  layers: ChartLayer[];
  /** A cluster is a feature with a `point_count` property. */
  cluster?: ClusterOptions;
  /** Receives a tap on one of `layers`, unless an overlay in a higher tier takes it. */
  onPress?: (feature: Feature, position: Position) => void;
}

export interface ChartButtonProps {
  /**
   * `primary` is at the thumb, `secondary` next to it and `emergency` at the top. Each `tool` is a
   * tile in the tools menu.
   */
  slot: 'primary' | 'secondary' | 'emergency' | 'tool';
  icon: IconComponent;
  label: string;
  /** Marks a tool that is switched on. */
  isActive?: boolean;
  onPress: () => unknown;
}

export interface ChartIndicatorProps {
  children: ReactNode;
}

export interface ChartBannerProps {
  /** Stays first, and closes the transient panels when it appears, which could crowd it out. */
  isUrgent?: boolean;
  children: ReactNode;
}

export interface ChartPanelProps {
  /** The heading, and the panel's accessible name. */
  title: string;
  subtitle?: string;
  /** An icon button, shown beside the title. */
  headerAction?: ReactNode;
  /** Adds a close button. */
  onClose?: () => unknown;
  /** The close button's accessible name; `Close` by default. */
  closeLabel?: string;
  /**
   * A transient panel also gets `onClose` on a tap elsewhere on the chart, on Android's back
   * button and when another panel opens. Any other panel is only covered, and then returns.
   */
  isTransient?: boolean;
  /** Scrolls when it overflows. Unmounted while covered, so keep state in the parent or a store. */
  children: ReactNode;
  /** Stays in view beneath `children`. */
  footer?: ReactNode;
}

export type LongPressHandler = (position: Position) => void;

function createEntries<Entry>(): ObservableMap<string, Entry> {
  return observable.map<string, Entry>([], { deep: false });
}

function closeTransientPanels(panels: ChartPanelProps[]): void {
  for (const panel of panels) {
    if (panel.isTransient) panel.onClose?.();
  }
}

/** What features have added to one map, in the order of mounting. */
export class ChartRegistry {
  readonly overlays = createEntries<ChartOverlayProps>();
  readonly buttons = createEntries<ChartButtonProps>();
  readonly indicators = createEntries<ChartIndicatorProps>();
  readonly banners = createEntries<ChartBannerProps>();
  readonly panels = createEntries<ChartPanelProps>();
  readonly longPressHandlers = createEntries<LongPressHandler>();

  get topPanel(): ChartPanelProps | undefined {
    return [...this.panels.values()].pop();
  }

  listButtons(slot: ChartButtonProps['slot']): ChartButtonProps[] {
    return [...this.buttons.values()].filter((button) => button.slot === slot);
  }

  /** Urgent, then newest first, because a small screen clips the end of the list. */
  listBanners(): [key: string, banner: ChartBannerProps][] {
    const banners = [...this.banners].reverse();
    return [
      ...banners.filter(([, banner]) => banner.isUrgent),
      ...banners.filter(([, banner]) => !banner.isUrgent),
    ];
  }

  closeAllTransientPanels(): void {
    closeTransientPanels([...this.panels.values()]);
  }

  closeCoveredTransientPanels(): void {
    closeTransientPanels([...this.panels.values()].slice(0, -1));
  }
}
