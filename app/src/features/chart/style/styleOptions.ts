import type { TileLayerName } from '@fishing-chart/core/chart/tileSchema';
import type { DepthUnit } from '@fishing-chart/core/format/quantities';
import type { ChartLayer } from '../../../device/chartView';
import type { ChartPalette } from './palette';

export interface StyleOptions {
  palette: ChartPalette;
  safeDepthM: number;
  depthUnit: DepthUnit;
}

export type RegionLayer = ChartLayer & { 'source-layer': TileLayerName };
