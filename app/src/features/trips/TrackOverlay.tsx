import type { TrackPoint } from '@fishing-chart/core/tracks/track';
import { memo } from 'react';
import { ChartOverlay, useChartPalette } from '../chart/extensions/chartExtensions';
import { createTrackFeatures, createTrackLayer } from './trackFeatures';

interface TrackOverlayProps {
  id: string;
  points: readonly TrackPoint[];
  isDashed?: boolean;
}

export const TrackOverlay = memo(function TrackOverlay({
  id,
  points,
  isDashed = false,
}: TrackOverlayProps) {
  const layer = createTrackLayer(id, useChartPalette(), isDashed);
  return <ChartOverlay id={id} tier="tracks" data={createTrackFeatures(points)} layers={[layer]} />;
});
