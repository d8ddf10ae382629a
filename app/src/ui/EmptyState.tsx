import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing } from './theme';
import { createStyleHook } from './useTheme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons for that next step. */
  children?: ReactNode;
}

/** Fills a list or a screen that is empty or failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon icon={icon} color="accent" size={sizes.largeIcon} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  disc: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: colors.accentSurface },
}));
