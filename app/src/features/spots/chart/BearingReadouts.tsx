import { formatBearing, formatDistance } from '@fishing-chart/core/format/quantities';
import { formatAge } from '@fishing-chart/core/format/time';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { toMagneticDeg } from '@fishing-chart/core/geo/variation';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { Row } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';

/** Live bearing and distance from the boat to `target`, or the reason that there are none. */
export const BearingReadouts = observer(function BearingReadouts({ target }: { target: Position }) {
  const { position } = useDeviceStores();
  const { lastFix, currentFix, variationDeg } = position;
  if (position.permission !== 'granted') {
    return (
      <Banner
        message="Bearing, distance and navigation need your location."
        action={{ label: 'Allow', onPress: () => position.requestPermission() }}
      />
    );
  }
  if (!lastFix || variationDeg === null) {
    return <Banner message="Waiting for GPS to give a bearing and distance." />;
  }

  const bearingDeg = getBearingDeg(lastFix, target);
  const color = currentFix ? 'text' : 'textMuted';
  return (
    <>
      <Row gap="xxl" style={styles.readouts}>
        <Readout
          label="Bearing"
          quantity={formatBearing(bearingDeg)}
          detail={`(${formatBearing(toMagneticDeg(bearingDeg, variationDeg), 'M').text})`}
          color={color}
        />
        <Readout
          label="Distance"
          quantity={formatDistance(getDistanceM(lastFix, target))}
          color={color}
        />
      </Row>
      {!currentFix && (
        <Banner
          tone="warning"
          message={`From your last GPS position, ${formatAge(position.fixAgeMs ?? 0)}.`}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ readouts: { alignItems: 'flex-start' } });
