import { HOUR_MS } from '@fishing-chart/core/time/durations';
import type { TimeZone } from '@fishing-chart/core/time/zones';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { radii, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { formatDayTime } from './describeConditions';

/** From epoch milliseconds to x. */
export type TimeScale = ScaleLinear<number, number>;

interface TimeScrubberProps {
  zone: TimeZone;
  height: number;
  hasCursorLine?: boolean;
  /** Draws the track. It should return an observer, which a step of the cursor does not re-render. */
  renderTrack: (timeScale: TimeScale) => ReactNode;
}

/** The margin on each side of the track. It also keeps drags clear of the system's edge gestures. */
export const TRACK_INSET = spacing.lg;
/** Where a track draws its daylight and windows. The knob is centered on it. */
export const TRACK_BAR = { top: 24, height: 8 };

const DRAG_THRESHOLD = 6;
const KNOB_SIZE = 18;

/** A slider over the five days. Tap or drag sideways anywhere on it; a vertical drag still scrolls. */
export const TimeScrubber = observer(function TimeScrubber({
  zone,
  height,
  hasCursorLine,
  renderTrack,
}: TimeScrubberProps) {
  const styles = useStyles();
  const { time } = useDeviceStores().conditions;
  const { startMs, endMs } = time.range;
  const [width, setWidth] = useState(0);
  const timeScale = useMemo(
    () => scaleLinear([startMs, endMs], [TRACK_INSET, width - TRACK_INSET]).clamp(true),
    [startMs, endMs, width],
  );

  const { drag, tap } = useMemo(() => {
    const selectAt = (x: number) =>
      time.selectTime(Math.round(timeScale.invert(x) / HOUR_MS) * HOUR_MS);
    let grantX = 0;
    return {
      drag: PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(DRAG_THRESHOLD, Math.abs(dy)),
        onPanResponderGrant({ nativeEvent }) {
          grantX = nativeEvent.locationX;
          selectAt(grantX);
        },
        onPanResponderMove: (_, { dx }) => selectAt(grantX + dx),
        onPanResponderTerminationRequest: () => false,
      }),
      tap: PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onShouldBlockNativeResponder: () => false,
        onPanResponderRelease: ({ nativeEvent }) => selectAt(nativeEvent.locationX),
      }),
    };
  }, [time, timeScale]);

  return (
    <View
      accessible
      role="slider"
      aria-label="Forecast time"
      aria-valuemin={0}
      aria-valuemax={(endMs - startMs) / HOUR_MS}
      aria-valuenow={Math.floor((time.timeMs - startMs) / HOUR_MS)}
      aria-valuetext={formatDayTime(time.timeMs, zone)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        time.stepHour(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={{ height }}
      // A covered screen reports a width of 0, which would discard the track's canvas.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      {...drag.panHandlers}
    >
      {width > 0 && renderTrack(timeScale)}
      <View style={[styles.cursor, { transform: [{ translateX: timeScale(time.timeMs) }] }]}>
        <View style={styles.knob} />
        {hasCursorLine && <View style={styles.cursorLine} />}
      </View>
      <View style={StyleSheet.absoluteFill} {...tap.panHandlers} />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  cursor: {
    position: 'absolute',
    top: TRACK_BAR.top + (TRACK_BAR.height - KNOB_SIZE) / 2,
    bottom: 0,
    left: -KNOB_SIZE / 2,
    alignItems: 'center',
  },
  cursorLine: { flex: 1, width: 2, backgroundColor: colors.accent },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
