import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AnchorWatchFrame } from '../features/anchorWatch/AnchorWatchFrame';
import { LoadingState } from '../ui/LoadingState';
import { themes } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import { ThemeContext } from '../ui/useTheme';
import { ErrorBoundary, FailureScreen } from './ErrorBoundary';
import { Navigation, openAnchorWatchScreen } from './Navigation';
import type { RootStore } from './RootStore';
import { AccountStoresContext, DeviceStoresContext } from './storeContexts';

const COLOR_SCHEMES = { system: 'auto', day: 'light', night: 'dark' } as const;

const Content = observer(function Content({ root }: { root: RootStore }) {
  const { deviceStores, accountStores } = root;
  if (root.hasFailed) {
    return (
      <FailureScreen
        title="Couldn’t open your data"
        message="Nothing has been erased. Check the phone has free space and the app is up to date, then try again."
        onRetry={() => root.openStores()}
      />
    );
  }
  if (deviceStores && !deviceStores.session.user) return <Navigation isSignedIn={false} />;
  if (!accountStores || accountStores.userId !== deviceStores?.session.user?.id) {
    return <LoadingState message="Opening your chart…" />;
  }
  return (
    <AccountStoresContext value={accountStores}>
      <Navigation isSignedIn />
    </AccountStoresContext>
  );
});

export const App = observer(function App({ root }: { root: RootStore }) {
  const systemPalette = useColorScheme() === 'dark' ? 'night' : 'day';
  const setting = root.deviceStores?.appearance.paletteSetting ?? 'system';
  const theme = themes[setting === 'system' ? systemPalette : setting];
  const reportError = useCallback(
    (error: unknown) => root.device.crashReporter.reportError(error),
    [root],
  );
  // Date pickers, share sheets and system bars would otherwise stay bright at night.
  useEffect(() => Appearance.setColorScheme(COLOR_SCHEMES[setting]), [setting]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.palette === 'night' ? 'light-content' : 'dark-content'} />
        <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <ToastProvider onUnexpectedError={reportError}>
            <DeviceStoresContext value={root.deviceStores}>
              <AnchorWatchFrame onOpen={root.accountStores && openAnchorWatchScreen}>
                <ErrorBoundary onError={reportError}>
                  <Content root={root} />
                </ErrorBoundary>
              </AnchorWatchFrame>
            </DeviceStoresContext>
          </ToastProvider>
        </View>
      </ThemeContext>
    </SafeAreaProvider>
  );
});
