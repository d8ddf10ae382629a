import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { NavigatePanel } from './NavigatePanel';
import { RouteOverlay } from './RouteOverlay';
import { RouteWarning } from './RouteWarning';

/** Everything that the active route adds to the Chart screen. */
export const NavigateOverlay = observer(function NavigateOverlay() {
  const { chartCamera, position } = useDeviceStores();
  const { activeRoute } = useAccountStores();

  useEffect(
    () =>
      reaction(
        () => activeRoute.outcome,
        (_outcome, previousOutcome) => {
          const { plan, route, isGuiding } = activeRoute;
          // A route recomputed under way must not take the camera off the boat.
          if (!plan || previousOutcome) return;
          const bounds = getEnclosingBounds(route?.waypoints ?? [plan.from, plan.to]);
          if (!isGuiding) chartCamera.fitBounds(bounds);
          else if (position.lastFix) chartCamera.showOverview(bounds);
        },
      ),
    [activeRoute, chartCamera, position],
  );

  if (!activeRoute.plan) return null;
  return (
    <>
      <RouteOverlay />
      <RouteWarning />
      <NavigatePanel plan={activeRoute.plan} />
    </>
  );
});
