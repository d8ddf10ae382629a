import type { Network } from '@fishing-chart/app/device/network';
import { reaction } from 'mobx';
import type { Simulator } from '../Simulator';

const ABNORMAL_CLOSURE_CODE = 1006;

/** The real network, cut off while the simulated phone has no signal. */
export function createBrowserNetwork({ state }: Simulator): Network {
  let connection = new AbortController();
  reaction(
    () => state.hasSignal,
    (hasSignal) => {
      if (hasSignal) connection = new AbortController();
      else connection.abort(new TypeError('Network request failed'));
    },
    { fireImmediately: true },
  );

  return {
    serverUrl: location.origin,

    fetch(url, init) {
      const signals = init.signal ? [connection.signal, init.signal] : [connection.signal];
      return fetch(url, { ...init, signal: AbortSignal.any(signals) });
    },

    openSocket(url, { onOpen, onMessage, onClose }) {
      if (!state.hasSignal) {
        setTimeout(() => onClose(ABNORMAL_CLOSURE_CODE));
        return { send() {}, close() {} };
      }
      const socket = new WebSocket(url);
      socket.onopen = onOpen;
      socket.onmessage = (event: MessageEvent<string>) => onMessage(event.data);
      socket.onclose = (event) => onClose(event.code);
      connection.signal.addEventListener('abort', () => socket.close());
      return socket;
    },

    watchConnectivity: (listener) =>
      reaction(
        () => state.hasSignal,
        (hasSignal) => listener(hasSignal),
      ),
  };
}
