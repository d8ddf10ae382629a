import type { Route } from '@fishing-chart/core/routing/route';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { describeOverhead } from './routeText';

export const RouteCautions = observer(function RouteCautions({ route }: { route: Route }) {
  const { depthUnit } = useAccountStores().preferences;
  const cautions = route.overheads.map((overhead) => `${describeOverhead(overhead, depthUnit)}.`);
  if (route.hasStartStub) cautions.push('The first leg is unchecked.');
  if (route.hasSpotStub) cautions.push('The last leg is unchecked.');
  return cautions.length > 0 ? <Banner tone="warning" message={cautions.join('\n')} /> : null;
});
