import { formatBearing, formatDistance } from '@fishing-chart/core/format/quantities';
import { formatDuration, formatTime } from '@fishing-chart/core/format/time';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { toMagneticDeg } from '@fishing-chart/core/geo/variation';
import { getTimeToGoMs } from '@fishing-chart/core/routing/guidance';
import type { Route } from '@fishing-chart/core/routing/route';
import { getTimeZone } from '@fishing-chart/core/time/zones';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/layout';
import { Readout } from '../../ui/Readout';

/** Less than this is GPS noise, and has no side worth naming. */
const MIN_SIDED_OFF_TRACK_M = 5;

export const SteeringReadouts = observer(function SteeringReadouts({
  route,
  spot,
}: {
  route: Route;
  spot: Position;
}) {
  const { currentFix: fix, variationDeg } = useDeviceStores().position;
  const { progress } = useAccountStores().activeRoute;
  // A bearing from an old position would steer the boat wrong.
  if (!fix || !progress || variationDeg === null) {
    return (
      <Banner tone="warning" message="Steering directions will return with your GPS position." />
    );
  }

  const { nextTurn, offTrackM, remainingM } = progress;
  const steerDeg = getBearingDeg(fix, nextTurn);
  const followingTurn = route.waypoints[progress.legIndex + 2];
  const timeToGoMs = getTimeToGoMs(remainingM, fix.speedKn);
  const eta = timeToGoMs === null ? null : formatTime(fix.timeMs + timeToGoMs, getTimeZone(spot));
  return (
    <Row gap="xs" style={styles.columns}>
      <Column gap="sm" style={styles.column}>
        <Readout
          label="Steer"
          quantity={formatBearing(steerDeg)}
          detail={`(${formatBearing(toMagneticDeg(steerDeg, variationDeg), 'M').text})`}
          color="magenta"
        />
        <Readout
          label="Spot"
          variant="heading"
          quantity={formatBearing(getBearingDeg(fix, spot))}
          detail={`${formatDistance(getDistanceM(fix, spot)).text} direct`}
        />
      </Column>
      <Column gap="sm" style={styles.column}>
        <Readout
          label={followingTurn ? 'Next turn' : 'Last leg'}
          quantity={formatDistance(getDistanceM(fix, nextTurn))}
          detail={
            followingTurn
              ? `then ${formatBearing(getBearingDeg(nextTurn, followingTurn)).text}`
              : 'to the spot'
          }
        />
        <Readout
          label="To go"
          variant="heading"
          quantity={formatDistance(remainingM)}
          detail={`leg ${progress.legIndex + 1} of ${route.waypoints.length - 1}`}
        />
      </Column>
      <Column gap="sm" style={styles.column}>
        <Readout
          label="Off track"
          quantity={formatDistance(offTrackM)}
          detail={
            offTrackM < MIN_SIDED_OFF_TRACK_M ? 'on the line' : `${progress.offTrackSide} of line`
          }
        />
        <Readout
          label="ETA"
          variant="heading"
          quantity={eta === null ? null : { value: eta, unit: '', text: eta }}
          detail={timeToGoMs === null ? undefined : formatDuration(timeToGoMs)}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  // Equal widths, so that the figures hold still as their text changes.
  column: { flex: 1 },
});
