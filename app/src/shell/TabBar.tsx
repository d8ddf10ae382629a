import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';
import { fonts, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { createStyleHook, useTheme } from '../ui/useTheme';

export function TabBar({ state, descriptors, navigation }: MaterialTopTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { tabBarIcon, tabBarBadge } = descriptors[route.key]!.options;
        const focused = index === state.index;
        const color = focused ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            style={[styles.tab, focused && styles.focusedTab]}
            onPress={() => navigation.navigate(route.name)}
          >
            <View aria-hidden>{tabBarIcon?.({ focused, color: colors[color] })}</View>
            <Text
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {route.name}
            </Text>
            <View style={styles.badge}>{tabBarBadge?.()}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    maxWidth: 2 * sizes.largeTarget,
    minHeight: sizes.target + spacing.sm,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  focusedTab: { borderColor: colors.accent },
  label: { fontFamily: fonts.strong },
  badge: { position: 'absolute', top: 0, left: '55%' },
}));
