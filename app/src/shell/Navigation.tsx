import {
  createStaticNavigation,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { syncScreens } from '../features/sync/syncScreens';
import { fonts, textStyles, type Theme } from '../ui/theme';
import { useTheme } from '../ui/useTheme';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  screenOptions: {
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: {
      fontFamily: fonts.strong,
      fontSize: textStyles.heading.fontSize,
      fontWeight: 'normal',
    },
  },
  screens: {
    Tabs: { screen: Tabs, options: { headerShown: false } },
    ...syncScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the documented way to type useNavigation
  interface RootNavigator extends RootStackType {}
}

const RootNavigation = createStaticNavigation(RootStack);

function toNavigationTheme({ palette, colors }: Theme): NavigationTheme {
  return {
    dark: palette === 'night',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}

export function Navigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  return <RootNavigation theme={navigationTheme} />;
}
