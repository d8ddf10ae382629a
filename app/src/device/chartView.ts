import type { Bounds } from '@fishing-chart/core/geo/bounds';
import type { Position } from '@fishing-chart/core/geo/position';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, GeoJSON } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

/**
 * A MapLibre layer without its `source`. Keep the same `paint` and `layout` keys between renders:
 * MapLibre Native does not reset a property that is removed.
 */
export type ChartLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** `beforeId` names the layer of the base style that this layer is inserted beneath. */
export type AnchoredLayer = ChartLayer & { beforeId: string };

export interface ClusterOptions {
  radiusPx: number;
  /** Points are no longer clustered above this zoom. */
  maxZoom: number;
}

export interface TileSourceProps {
  /** Constant while mounted, like `path`. */
  id: string;
  /** A verified PMTiles archive, as a path in `Files`. */
  path: string;
  layers: AnchoredLayer[];
}

export interface GeoJsonSourceProps {
  /** Constant while mounted, like `cluster`. */
  id: string;
  data: GeoJSON;
  cluster?: ClusterOptions;
  layers: AnchoredLayer[];
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget = { center: Position; zoom: number } | { bounds: Bounds };

export interface CameraMove {
  target: CameraTarget;
  bearingDeg: number;
  padding: Padding;
  animation: 'none' | 'ease' | 'fly';
}

export const ANIMATION_DURATIONS_MS = { none: 0, ease: 300, fly: 900 } as const;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

export interface Viewport {
  /** The position at the center of the padded area. */
  center: Position;
  zoom: number;
  bearingDeg: number;
  bounds: Bounds;
}

export interface ChartPress {
  position: Position;
  /** The features that `layerIds` draw within `radiusPx` of the press, topmost first. */
  queryFeatures(layerIds: string[], radiusPx: number): Promise<Feature[]>;
}

export interface CameraProps {
  /** The camera moves whenever this is a new object. The first move is never animated. */
  move: CameraMove;
}

export interface ChartMapProps {
  /** Constant while mounted: on a phone, a new style reloads every source. */
  baseStyle: StyleSpecification;
  /** Applied to the base style's layer `BACKGROUND_LAYER_ID`. */
  backgroundColor: string;
  isInteractive: boolean;
  accessibilityLabel: string;
  onPress?: (press: ChartPress) => void;
  onLongPress?: (position: Position) => void;
  /** The user began to pan or zoom. */
  onGestureStart?: () => void;
  /** The camera came to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** One `Camera`, and `TileSource` and `GeoJsonSource` elements, at any depth. */
  children: ReactNode;
}

export const BACKGROUND_LAYER_ID = 'background';

/** A MapLibre map. Each part is a component, so that updating one leaves the others alone. */
export interface ChartView {
  Map: ComponentType<ChartMapProps>;
  Camera: ComponentType<CameraProps>;
  TileSource: ComponentType<TileSourceProps>;
  GeoJsonSource: ComponentType<GeoJsonSourceProps>;
}
