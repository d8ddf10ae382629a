import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { ChartOverlay, useChartPalette } from '../chart/extensions/chartExtensions';
import { observeDerived } from '../chart/observeDerived';
import { createDirectLine, createRouteFeatures } from './routeFeatures';
import { createRouteLayers } from './routeLayers';

export const RouteOverlay = observer(function RouteOverlay() {
  const { position } = useDeviceStores();
  const { activeRoute } = useAccountStores();
  const palette = useChartPalette();
  const { plan, outcome, isGuiding } = activeRoute;
  if (!plan || !outcome) return null;

  const data =
    outcome.status === 'ok'
      ? createRouteFeatures(
          outcome,
          observeDerived(() => activeRoute.progress?.legIndex ?? 0),
        )
      : createDirectLine((isGuiding && position.lastFix) || plan.from, plan.to);
  return <ChartOverlay id="route" tier="routes" data={data} layers={createRouteLayers(palette)} />;
});
