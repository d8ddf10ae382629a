import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { UserFacingError } from '../../data/UserFacingError';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { pinnedFontScale, spacing } from '../../ui/theme';
import { ManOverboardCard } from './ManOverboardCard';
import { MaydayCard } from './MaydayCard';
import { PositionCard } from './PositionCard';

/** About 750 m across a phone. */
const SEARCH_ZOOM = 15;

export const EmergencyScreen = observer(function EmergencyScreen() {
  const navigation = useNavigation();
  const { chartCamera, device, manOverboard } = useDeviceStores();
  const { activeRoute } = useAccountStores();
  const { mark } = manOverboard;

  function dialEmergencyNumber() {
    return device.links.openUrl('tel:111').catch((cause: unknown) => {
      throw new UserFacingError('This device can’t make calls. Use VHF 16 or a phone.', { cause });
    });
  }

  /** Ends the route, so that the chart gives one bearing to steer. */
  async function markManOverboard() {
    manOverboard.setMark();
    await activeRoute.endRoute();
  }

  function showMarkOnChart() {
    chartCamera.flyTo(chartCamera.center, SEARCH_ZOOM);
    chartCamera.followBoat();
    navigation.navigate('Tabs', { screen: 'Chart' }, { pop: true });
  }

  const markButtonProps = mark
    ? { label: 'Steer to mark', onPress: showMarkOnChart }
    : { label: 'Man overboard', onPress: markManOverboard };
  const footer = (
    <>
      <Text variant="label" align="center" maxFontSizeMultiplier={pinnedFontScale}>
        This app alerts no one. You must make the call.
      </Text>
      <Row wrap gap="sm">
        <Button
          {...markButtonProps}
          icon={LifeBuoy}
          variant="danger"
          size="large"
          style={styles.button}
        />
        <Button
          label="Call 111"
          icon={Phone}
          size="large"
          style={styles.button}
          onPress={dialEmergencyNumber}
        />
      </Row>
    </>
  );
  return (
    // The key scrolls a new mark into view.
    <Screen key={mark?.markedAtMs} footer={footer}>
      {mark && <ManOverboardCard mark={mark} />}
      <PositionCard />
      <MaydayCard />
    </Screen>
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
