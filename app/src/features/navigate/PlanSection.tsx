import { formatDistance } from '@fishing-chart/core/format/quantities';
import type { Route } from '@fishing-chart/core/routing/route';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Readout } from '../../ui/Readout';

/** A route planned from a spot, waiting for the day. */
export function PlanSection({ route }: { route: Route }) {
  const { chartCamera } = useDeviceStores();
  const { activeRoute } = useAccountStores();

  function startGuiding() {
    chartCamera.followBoat();
    return activeRoute.startGuiding();
  }

  return (
    <Row gap="xl">
      <Readout label="Route" quantity={formatDistance(route.distanceM)} />
      <Button
        label="Start"
        icon={Navigation}
        size="large"
        style={styles.start}
        onPress={startGuiding}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ start: { flex: 1 } });
