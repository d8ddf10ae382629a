import { isStubLeg } from '@fishing-chart/core/routing/route';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { ChartBanner } from '../chart/extensions/chartExtensions';
import { observeDerived } from '../chart/observeDerived';
import { describeOverhead } from './routeText';

/** What the skipper must know about the water ahead, shown above the chart. */
export const RouteWarning = observer(function RouteWarning() {
  const { activeRoute, preferences } = useAccountStores();
  const { route, isOffRoute, hasArrived } = activeRoute;
  const legIndex = observeDerived(() => activeRoute.progress?.legIndex);
  if (!route || legIndex === undefined || hasArrived) return null;

  const messages = route.overheads
    .filter((overhead) => overhead.legIndex === legIndex || overhead.legIndex === legIndex + 1)
    .map((overhead) => `Ahead: ${describeOverhead(overhead, preferences.depthUnit)}.`);
  if (isOffRoute) messages.unshift('Off route: the way back is unchecked.');
  else if (isStubLeg(route, legIndex)) messages.unshift('Unchecked leg: go slowly.');
  if (messages.length === 0) return null;
  return (
    <ChartBanner>
      <Banner tone={isOffRoute ? 'danger' : 'warning'} message={messages.join(' ')} />
    </ChartBanner>
  );
});
