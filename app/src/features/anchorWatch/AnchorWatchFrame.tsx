import Anchor from 'lucide-react-native/icons/anchor';
import { observer } from 'mobx-react-lite';
import { useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { DeviceStoresContext, useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { SheetAlertContext } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { pinnedFontScale, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';
import { AlarmBanner } from './AlarmBanner';
import { ALARM_TEXTS } from './alarmText';
import { summarizeWatch } from './describeWatch';
import { DisarmDialog } from './DisarmDialog';

interface WatchBarProps {
  insets: EdgeInsets;
  /** Opens the Anchor watch screen. Null while signed out. */
  onOpen: (() => void) | null;
}

const WatchBar = observer(function WatchBar({ insets, onOpen }: WatchBarProps) {
  const { colors } = useTheme();
  const { bottom, left, right } = insets;
  const { anchorWatch, watchDiagnostics } = useDeviceStores();
  const { state, soundingAlarm } = anchorWatch;
  const [isConfirmingDisarm, setIsConfirmingDisarm] = useState(false);
  const confirmDisarm = () => setIsConfirmingDisarm(true);

  useEffect(() => {
    if (!soundingAlarm) return;
    // The keyboard would cover the banner.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(ALARM_TEXTS[soundingAlarm].title);
  }, [soundingAlarm]);

  if (!state) return null;
  const { tone, title, detail } = summarizeWatch(state, watchDiagnostics.problems);
  const backgroundColor = soundingAlarm ? colors.danger : colors[`${tone}Surface`];
  return (
    <View
      role="region"
      aria-label="Anchor watch status"
      style={{ backgroundColor, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <AlarmBanner />
      {!soundingAlarm && (
        <Row gap="xs">
          <Touchable style={styles.status} onPress={onOpen ?? confirmDisarm}>
            <Icon icon={Anchor} color={tone} />
            <View style={styles.fill}>
              <Text variant="label" color={tone} maxFontSizeMultiplier={pinnedFontScale}>
                {title}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={pinnedFontScale}>
                {detail}
              </Text>
            </View>
          </Touchable>
          <Button label="Disarm" variant="plain" onPress={confirmDisarm} />
        </Row>
      )}
      {isConfirmingDisarm && <DisarmDialog onClose={() => setIsConfirmingDisarm(false)} />}
    </View>
  );
});

/** Shows an armed watch beneath every screen, and its alarm in every sheet, signed in or not. */
export const AnchorWatchFrame = observer(function AnchorWatchFrame({
  onOpen,
  children,
}: Pick<WatchBarProps, 'onOpen'> & { children: ReactNode }) {
  const isArmed = !!useContext(DeviceStoresContext)?.anchorWatch.circle;
  const insets = useSafeAreaInsets();
  // The bar takes over the bottom inset.
  const contentInsets = useMemo(
    () => (isArmed ? { ...insets, bottom: 0 } : insets),
    [insets, isArmed],
  );
  // A sheet covers the bar, so it needs that inset back.
  const sheetAlert = isArmed && (
    <View style={{ paddingBottom: insets.bottom }}>
      <AlarmBanner />
    </View>
  );
  return (
    <SheetAlertContext value={sheetAlert}>
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.fill}>{children}</View>
        {isArmed && <WatchBar insets={insets} onOpen={onOpen} />}
      </SafeAreaInsetsContext>
    </SheetAlertContext>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
