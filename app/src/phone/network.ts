import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device/network';

export function createNetwork(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
  serverUrl: string,
): Network {
  // By default NetInfo tests reachability by polling a Google host.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = onOpen;
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = (event) => onClose(event.code ?? 0);
      return socket;
    },
    watchConnectivity: (listener) =>
      netInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
