import { formatAge } from '@fishing-chart/core/format/time';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { ChartBanner } from '../extensions/chartExtensions';
import { observeDerived } from '../observeDerived';

const PositionProblem = observer(function PositionProblem() {
  const { position } = useDeviceStores();
  if (position.permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        message="Location is off. Long-press the chart to save a spot."
        action={{ label: 'Turn on', onPress: () => position.requestPermission() }}
      />
    );
  }
  if (position.fixAgeMs === null) return <Banner message="Waiting for GPS…" />;
  return (
    <Banner
      tone="warning"
      message={`No GPS signal. Last position ${formatAge(position.fixAgeMs)}.`}
    />
  );
});

/** Says why the boat is missing or out of date. */
export const PositionBanner = observer(function PositionBanner() {
  const { position } = useDeviceStores();
  if (observeDerived(() => position.currentFix !== null)) return null;
  return (
    <ChartBanner>
      <PositionProblem />
    </ChartBanner>
  );
});
