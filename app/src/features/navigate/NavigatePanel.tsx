import { formatDepth } from '@fishing-chart/core/format/quantities';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { compactFontScale } from '../../ui/theme';
import { ChartPanel } from '../chart/extensions/chartExtensions';
import { BearingReadouts } from '../spots/chart/BearingReadouts';
import { NoRouteSection } from './NoRouteSection';
import { PlanSection } from './PlanSection';
import { RouteCautions } from './RouteCautions';
import { RouteLegsButton } from './RouteLegsButton';
import type { RoutePlan } from './routePlan';
import { SteeringReadouts } from './SteeringReadouts';

export const NavigatePanel = observer(function NavigatePanel({ plan }: { plan: RoutePlan }) {
  const { activeRoute, preferences } = useAccountStores();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const safeDepth = `Safe depth ${formatDepth(plan.safeDepthM, preferences.depthUnit).text}`;

  function handleClose() {
    const isRouteInUse = activeRoute.route && !activeRoute.hasArrived;
    return isRouteInUse ? setIsConfirmingEnd(true) : activeRoute.endRoute();
  }

  return (
    <>
      <ChartPanel
        title={`To ${plan.spotName}`}
        subtitle={plan.originName === null ? safeDepth : `From ${plan.originName} · ${safeDepth}`}
        headerAction={<RouteLegsButton />}
        closeLabel="End route"
        onClose={handleClose}
        footer={
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={compactFontScale}>
            This route is not for navigation. Keep watch at all times.
          </Text>
        }
      >
        <PanelContent plan={plan} />
      </ChartPanel>
      {isConfirmingEnd && (
        <ConfirmDialog
          title="End this route?"
          message={`The route to ${plan.spotName} will be taken off the chart.`}
          confirmLabel="End"
          cancelLabel="Keep going"
          onConfirm={() => activeRoute.endRoute()}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
});

const PanelContent = observer(function PanelContent({ plan }: { plan: RoutePlan }) {
  const { activeRoute } = useAccountStores();
  const { outcome } = activeRoute;
  if (activeRoute.hasArrived) {
    return (
      <>
        <Banner
          tone="success"
          title="Arrived"
          message={`You’re at ${plan.spotName}.`}
          action={{ label: 'Done', onPress: () => activeRoute.endRoute() }}
        />
        <BearingReadouts target={plan.to} />
      </>
    );
  }
  if (!outcome) return <LoadingState message="Finding a route…" />;
  if (outcome.status !== 'ok') return <NoRouteSection plan={plan} failure={outcome} />;
  return (
    <>
      {activeRoute.isGuiding ? (
        <SteeringReadouts route={outcome} spot={plan.to} />
      ) : (
        <PlanSection route={outcome} />
      )}
      <RouteCautions route={outcome} />
    </>
  );
});
