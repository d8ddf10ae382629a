import { formatBearing, formatDistance } from '@fishing-chart/core/format/quantities';
import { getEnclosingBounds } from '@fishing-chart/core/geo/enclosingBounds';
import { formatPosition } from '@fishing-chart/core/format/position';
import { listLegs, type Leg } from '@fishing-chart/core/routing/guidance';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { observeDerived } from '../chart/observeDerived';
import { describeOverhead } from './routeText';

export const RouteLegsScreen = observer(function RouteLegsScreen() {
  const { route } = useAccountStores().activeRoute;
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={route ? listLegs(route) : []}
      renderItem={({ item, index }) => <LegRow leg={item} index={index} />}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
});

const LegRow = observer(function LegRow({ leg, index }: { leg: Leg; index: number }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { chartCamera } = useDeviceStores();
  const { activeRoute, preferences } = useAccountStores();
  const isCurrent = observeDerived(() => activeRoute.progress?.legIndex === index);
  const cautions = (activeRoute.route?.overheads ?? [])
    .filter((overhead) => overhead.legIndex === index)
    .map((overhead) => describeOverhead(overhead, preferences.depthUnit));
  if (leg.isStub) cautions.unshift('Unchecked: may be shallow');

  function showLeg() {
    chartCamera.fitBounds(getEnclosingBounds([leg.from, leg.to]));
    navigation.goBack();
  }

  return (
    <ListRow
      title={`${formatBearing(leg.bearingDeg).text} for ${formatDistance(leg.distanceM).text}`}
      subtitle={`To ${formatPosition(leg.to, preferences.positionFormat)}`}
      leading={
        <View style={[styles.number, isCurrent && styles.currentNumber]}>
          <Text variant="label" color={isCurrent ? 'onAccent' : 'text'}>
            {index + 1}
          </Text>
        </View>
      }
      trailing={
        isCurrent && (
          <Text variant="label" color="magenta">
            Now
          </Text>
        )
      }
      onPress={showLeg}
    >
      {cautions.length > 0 && (
        <Text variant="label" color="warning">
          {cautions.join('\n')}
        </Text>
      )}
    </ListRow>
  );
});

const useStyles = createStyleHook((colors) => ({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  currentNumber: { backgroundColor: colors.magenta },
}));
