import type { Linking } from 'react-native';
import type { Links } from '../device/links';

export function createLinks(linking: typeof Linking): Links {
  return {
    watchIncomingUrls(listener) {
      void linking.getInitialURL().then((url) => url && listener(url));
      const subscription = linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: (url) => linking.openURL(url),
  };
}
