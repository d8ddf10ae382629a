import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { SignInBanner } from '../account/SignInBanner';

export const ConnectionNotice = observer(function ConnectionNotice() {
  const styles = useStyles();
  const { session } = useDeviceStores();
  const { catchUpLoop } = useAccountStores().messages;
  if (session.isConnected && session.needsSignIn) {
    return (
      <Column padding="sm">
        <SignInBanner />
      </Column>
    );
  }
  if (session.isConnected && !catchUpLoop.lastError) return null;
  return (
    <Row role="status" style={styles.notice}>
      <Icon icon={CloudOff} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        Offline. Messages go when you have signal.
      </Text>
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
