import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import type { Position } from '@fishing-chart/core/geo/position';
import { compareStructural } from 'mobx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CameraMove, CameraTarget } from '../../device/chartView';
import { useDeviceStores } from '../../shell/storeContexts';
import { radii, spacing } from '../../ui/theme';
import { createBoundsTarget } from './cameraTarget';
import { ChartCredit } from './controls/ChartCredit';
import { ChartProvider } from './extensions/ChartProvider';
import { ChartMap } from './map/ChartMap';

/** The top leaves room for a pin that stands on the edge of the bounds. */
const PADDING = { top: spacing.xxl, right: spacing.xl, bottom: spacing.lg, left: spacing.xl };

interface ChartPreviewProps {
  /** Compared by value. */
  target: CameraTarget;
  /** Of the map, without the credit below it. */
  height: number;
  /** The accessible name. */
  label: string;
  /** Allows panning and zooming. Taps work either way. */
  isInteractive?: boolean;
  /** Receives a tap that no overlay took. */
  onPress?: (position: Position) => void;
  /** `ChartOverlay` elements, or components that render them. */
  children?: ReactNode;
}

/** Returns the same object until `target` changes in value. */
function useCameraMove(target: CameraTarget): CameraMove {
  const nextMove: CameraMove = {
    target: 'bounds' in target ? createBoundsTarget(target.bounds) : target,
    bearingDeg: 0,
    padding: PADDING,
    animation: 'ease',
  };
  const [move, setMove] = useState(nextMove);
  if (!compareStructural(move, nextMove)) setMove(nextMove);
  return move;
}

/** A small chart for use inside another screen. */
export function ChartPreview(props: ChartPreviewProps) {
  const { Camera } = useDeviceStores().device.chartView;
  const { target } = props;
  const move = useCameraMove(target);
  return (
    <View style={{ borderRadius: radii.control, overflow: 'hidden' }}>
      <View style={{ height: props.height }}>
        <ChartProvider>
          <ChartMap
            accessibilityLabel={props.label}
            isInteractive={props.isInteractive ?? false}
            camera={<Camera move={move} />}
            onBackgroundPress={({ position }) => props.onPress?.(position)}
          />
          {props.children}
        </ChartProvider>
      </View>
      <ChartCredit
        bounds={'bounds' in target ? target.bounds : getEnclosingBounds([target.center])}
      />
    </View>
  );
}
