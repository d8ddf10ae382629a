import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { compactFontScale, sizes, spacing } from './theme';
import { createStyleHook } from './useTheme';

interface TabScreenProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab other than the chart. Its content does its own scrolling. */
export function TabScreen({ title, actions, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safePadding]}>
      <View style={styles.column}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={compactFontScale}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.largeTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
}));
