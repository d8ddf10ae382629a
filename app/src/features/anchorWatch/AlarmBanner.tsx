import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { compactFontScale, pinnedFontScale, sizes } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';
import { summarizeWatch } from './describeWatch';

/** Shown while an alarm sounds. Without notifications, it is the only alarm. */
export const AlarmBanner = observer(function AlarmBanner() {
  const { colors } = useTheme();
  const { anchorWatch } = useDeviceStores();
  if (!anchorWatch.soundingAlarm || !anchorWatch.state) return null;

  const { title, detail } = summarizeWatch(anchorWatch.state, []);
  return (
    <Row role="alert" padding="md" style={{ backgroundColor: colors.danger }}>
      <Icon icon={BellRing} color="onAccent" size={sizes.largeIcon} />
      <View style={{ flex: 1 }}>
        <Text variant="heading" color="onAccent" maxFontSizeMultiplier={compactFontScale}>
          {title}
        </Text>
        <Text variant="label" color="onAccent" maxFontSizeMultiplier={pinnedFontScale}>
          {detail}
        </Text>
      </View>
      <Button
        label="Silence"
        variant="dangerSecondary"
        size="large"
        onPress={() => anchorWatch.dismissAlarm()}
      />
    </Row>
  );
});
