import { formatCount } from '@fishing-chart/core/format/quantities';
import type { Route } from '@fishing-chart/core/routing/route';
import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { describeOverhead } from './routeText';

export const RouteSummary = observer(function RouteSummary({ route }: { route: Route }) {
  const navigation = useNavigation();
  const { depthUnit } = useAccountStores().preferences;
  const cautions = route.overheads.map((overhead) => `${describeOverhead(overhead, depthUnit)}.`);
  if (route.hasStartStub) cautions.push('The first leg is unchecked.');
  if (route.hasSpotStub) cautions.push('The last leg is unchecked.');
  return (
    <>
      {cautions.length > 0 && <Banner tone="warning" message={cautions.join('\n')} />}
      <Button
        label={`Show ${formatCount(route.waypoints.length - 1, 'leg')}`}
        icon={ListOrdered}
        variant="secondary"
        onPress={() => navigation.navigate('RouteLegs')}
      />
    </>
  );
});
