import {
  createNavigationContainerRef,
  createStaticNavigation,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { anchorWatchScreens } from '../features/anchorWatch/anchorWatchScreens';
import { emergencyScreens } from '../features/emergency/emergencyScreens';
import { tripScreens } from '../features/trips/tripScreens';
import { importScreens } from '../features/import/importScreens';
import { downloadScreens } from '../features/downloads/downloadScreens';
import { messageScreens } from '../features/messages/messageScreens';
import { navigateScreens } from '../features/navigate/navigateScreens';
import { setScreens } from '../features/sets/setScreens';
import { syncScreens } from '../features/sync/syncScreens';
import { signInScreens, useNeedsSignIn } from '../features/account/signIn/signInScreens';
import { fonts, textStyles, type Theme } from '../ui/theme';
import { useTheme } from '../ui/useTheme';
import { catchScreens } from './catchScreens';
import { Settings } from './Settings';
import { Tabs } from './Tabs';

function getScreenOptions({ theme }: { theme: NavigationTheme }): NativeStackNavigationOptions {
  return {
    // On iOS a native stack controls the status bar, and ignores the StatusBar component.
    statusBarStyle: theme.dark ? 'light' : 'dark',
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: {
      fontFamily: fonts.strong,
      fontSize: textStyles.heading.fontSize,
      fontWeight: 'normal',
    },
  };
}

const SignedOutNavigation = createStaticNavigation(
  createNativeStackNavigator({ screenOptions: getScreenOptions, screens: signInScreens }),
);

const RootStack = createNativeStackNavigator({
  screenOptions: getScreenOptions,
  screens: {
    Tabs: { screen: Tabs, options: { headerShown: false } },
    ...anchorWatchScreens,
    ...emergencyScreens,
    ...tripScreens,
    ...catchScreens,
    ...importScreens,
    ...downloadScreens,
    ...messageScreens,
    ...navigateScreens,
    ...setScreens,
    ...syncScreens,
    Settings,
  },
  groups: { SignInAgain: { if: useNeedsSignIn, screens: signInScreens } },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the documented way to type useNavigation
  interface RootNavigator extends RootStackType {}
}

const RootNavigation = createStaticNavigation(RootStack);
const navigationRef = createNavigationContainerRef();

/** For the anchor watch's bar, which is outside the navigator. */
export function openAnchorWatchScreen(): void {
  if (navigationRef.isReady()) navigationRef.navigate('AnchorWatch', undefined, { pop: true });
}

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

export function Navigation({ isSignedIn }: { isSignedIn: boolean }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  if (!isSignedIn) return <SignedOutNavigation theme={navigationTheme} />;
  return <RootNavigation ref={navigationRef} theme={navigationTheme} />;
}
