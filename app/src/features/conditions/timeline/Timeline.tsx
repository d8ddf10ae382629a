import { Canvas } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { spacing } from '../../../ui/theme';
import { useDataColors } from '../../../ui/useDataColors';
import { useCanvasFont } from '../../../ui/useCanvasFont';
import { createStyleHook, useTheme } from '../../../ui/useTheme';
import { ConditionReadout } from '../ConditionReadout';
import { formatHeight, formatWindSpeed, type ConditionName } from '../describeConditions';
import type { Outlook } from '../Outlook';
import { TimeScrubber, TRACK_INSET, type TimeScale } from '../TimeScrubber';
import { Backdrop } from './Backdrop';
import { BiteLane } from './BiteLane';
import { createLanes, READOUT_HEIGHT, type Lanes } from './lanes';
import { TideLane } from './TideLane';
import { RainLane, SwellLane, WindLane } from './WeatherLanes';

/** Does not read the selected time, so scrubbing never redraws it. */
const TimelineCanvas = observer(function TimelineCanvas({
  outlook,
  timeScale,
  lanes,
}: {
  outlook: Outlook;
  timeScale: TimeScale;
  lanes: Lanes;
}) {
  const { range } = useDeviceStores().conditions.time;
  const { maxWindKn, maxSwellM, speedUnit, depthUnit } = useAccountStores().preferences;
  const colors = { ...useTheme().colors, ...useDataColors() };
  const font = useCanvasFont('small');
  const dayFont = useCanvasFont('label');
  if (!font || !dayFont) return null;

  // Skia renders its children later, outside this observer, so every observable is read here.
  const { hours, tides, zone, days, daylight, windows, bitePeriods } = outlook;
  const drawing = { timeScale, lanes, font, colors };
  const units = { speedUnit, depthUnit };
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Backdrop
        drawing={{ ...drawing, font: dayFont }}
        zone={zone}
        days={days}
        daylight={daylight}
        windows={windows}
      />
      <WindLane
        drawing={drawing}
        hours={hours}
        limit={maxWindKn}
        formatPeak={(speedKn) => `gusts ${formatWindSpeed(speedKn, units)}`}
      />
      <SwellLane
        drawing={drawing}
        hours={hours}
        limit={maxSwellM}
        formatPeak={(heightM) => formatHeight(heightM, units)}
      />
      <RainLane drawing={drawing} hours={hours} />
      {tides && <TideLane drawing={drawing} table={tides.table} range={range} zone={zone} />}
      <BiteLane drawing={drawing} periods={bitePeriods} />
    </Canvas>
  );
});

/** Five days in one picture, with each lane's value at the cursor written above it. */
export const Timeline = observer(function Timeline({ outlook }: { outlook: Outlook }) {
  const styles = useStyles();
  const lanes = createLanes(outlook.hours.length > 0);
  return (
    <View>
      <TimeScrubber
        zone={outlook.zone}
        height={lanes.bite.bottom + spacing.xs}
        hasCursorLine
        renderTrack={(timeScale) => (
          <TimelineCanvas outlook={outlook} timeScale={timeScale} lanes={lanes} />
        )}
      />
      {(Object.keys(lanes) as ConditionName[]).map((name) => (
        <View key={name} style={[styles.readout, { top: lanes[name].top - READOUT_HEIGHT + 1 }]}>
          <ConditionReadout name={name} outlook={outlook} time="selected" />
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: READOUT_HEIGHT - 1,
    justifyContent: 'flex-end',
    paddingHorizontal: TRACK_INSET,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
