import { formatDepth } from '@fishing-chart/core/format/quantities';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { BearingReadouts } from '../spots/chart/BearingReadouts';
import type { RoutePlan, SearchFailure } from './routePlan';
import { describeFailure } from './routeText';

/** Why there is no route, what to do about it, and the direct bearing with its warning. */
export const NoRouteSection = observer(function NoRouteSection({
  plan,
  failure,
}: {
  plan: RoutePlan;
  failure: SearchFailure;
}) {
  const navigation = useNavigation();
  const { packs } = useDeviceStores();
  const { activeRoute, preferences } = useAccountStores();
  const missingRegions = (packs.catalogue?.regions ?? []).filter(
    ({ id }) => !packs.regions.some((region) => region.id === id),
  );

  function getRemedy() {
    if (failure.status === 'outside_chart' || failure.status === 'chart_unreadable') {
      return { label: 'Get charts', onPress: () => navigation.navigate('AreaDownload') };
    }
    if (failure.status === 'too_far' || failure.greatestDepthM === null) return undefined;
    // For this route only: a one-off compromise must not become the default safe depth.
    const safeDepthM = failure.greatestDepthM;
    return {
      label: `Use ${formatDepth(safeDepthM, preferences.depthUnit).text}`,
      onPress: () => activeRoute.setPlan({ ...plan, safeDepthM }),
    };
  }

  return (
    <>
      <Banner
        tone="danger"
        action={getRemedy()}
        {...describeFailure(failure, plan, preferences.depthUnit, missingRegions)}
      />
      <Text variant="label" color="warning">
        The direct bearing may cross land or rocks.
      </Text>
      {activeRoute.isGuiding && <BearingReadouts target={plan.to} />}
    </>
  );
});
