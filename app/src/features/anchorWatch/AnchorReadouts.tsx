import { formatBearing } from '@fishing-chart/core/format/quantities';
import { getBearingDeg, getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Row } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { formatMeters } from './describeWatch';

export const AnchorReadouts = observer(function AnchorReadouts({ anchor }: { anchor: Position }) {
  const fix = useDeviceStores().position.currentFix;
  // Within the fix's accuracy, a bearing would be noise.
  const hasBearing = fix !== null && getDistanceM(fix, anchor) > fix.accuracyM;
  return (
    <Row wrap style={styles.readouts}>
      <Readout label="From anchor" quantity={fix && formatMeters(getDistanceM(fix, anchor))} />
      <Readout
        label="Anchor bears"
        quantity={hasBearing ? formatBearing(getBearingDeg(fix, anchor)) : null}
      />
      <Readout label="Accuracy" quantity={fix && formatMeters(fix.accuracyM)} />
    </Row>
  );
});

const styles = StyleSheet.create({ readouts: { justifyContent: 'space-between' } });
