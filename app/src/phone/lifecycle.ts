import type { AppState } from 'react-native';
import type { Lifecycle } from '../device/lifecycle';

export function createLifecycle(appState: typeof AppState): Lifecycle {
  // iOS is `inactive` under a system prompt, with the app still on screen.
  const isForeground = () => appState.currentState !== 'background';
  return {
    isForeground,
    watchForeground(listener) {
      const subscription = appState.addEventListener('change', () => listener(isForeground()));
      return () => subscription.remove();
    },
  };
}
