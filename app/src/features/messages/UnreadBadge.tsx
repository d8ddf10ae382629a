import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAccountStores } from '../../shell/storeContexts';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';

const MAX_SHOWN_COUNT = 99;

export function UnreadBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={`${count} unread`} style={styles.badge}>
      <Text variant="label" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

export const MessagesTabBadge = observer(function MessagesTabBadge() {
  return <UnreadBadge count={useAccountStores().messages.unreadCount} />;
});

const useStyles = createStyleHook((colors) => ({
  badge: {
    justifyContent: 'center',
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
