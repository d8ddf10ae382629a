import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { useFocusEffect } from '@react-navigation/native';
import { autorun, untracked } from 'mobx';
import { useCallback, useState } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';

const MIN_MOVE_M = 100;

/** The chart's center, updated only while the screen is focused, and not on every fix under way. */
export function useChartCenter(): Position {
  const { chartCamera } = useDeviceStores();
  const [position, setPosition] = useState(() => untracked(() => chartCamera.center));
  useFocusEffect(
    useCallback(
      () =>
        autorun(() => {
          const { center } = chartCamera;
          if (getDistanceM(position, center) > MIN_MOVE_M) setPosition(center);
        }),
      [chartCamera, position],
    ),
  );
  return position;
}
