import { HEARTBEAT_INTERVAL_MS, type ServerFrame } from '@fishing-chart/core/api/messages';
import type { Credentials } from '../../../data/ApiClient';
import { UnreachableError } from '../../../data/apiErrors';
import { RetryLoop } from '../../../data/sync/RetryLoop';
import type { Device } from '../../../device/device';

export type MessagesDevice = Pick<Device, 'clock' | 'crashReporter' | 'lifecycle' | 'network'>;

interface SocketListener {
  onFrame: (frame: ServerFrame) => void;
  /** An attempt ended before the server was ready. */
  onFailure: () => void;
}

/** Losing signal often leaves a socket open but silent. */
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

/** Keeps one socket open while the app is in the foreground. */
export class MessageSocket {
  private readonly loop: RetryLoop;
  private closeConnection: (() => void) | null = null;

  constructor(
    private readonly device: MessagesDevice,
    private readonly credentials: Credentials,
    private readonly listener: SocketListener,
  ) {
    this.loop = new RetryLoop(device, () => this.runAttempt());
  }

  /** Replaces any connection, skipping the backoff. In the background it only disconnects. */
  reconnect(): void {
    void this.loop.runNow();
    this.closeConnection?.();
  }

  stop(): void {
    this.loop.stop();
    this.closeConnection?.();
  }

  private async runAttempt(): Promise<void> {
    if (!this.device.lifecycle.isForeground()) return;
    const wasReady = await this.runConnection(this.credentials.getAccessToken());
    if (wasReady) return this.loop.requestRun();
    this.listener.onFailure();
    throw new UnreachableError();
  }

  /** Resolves when the connection ends, with whether the server had accepted it. */
  private runConnection(accessToken: string): Promise<boolean> {
    const { clock, network } = this.device;
    return new Promise((resolve) => {
      let wasReady = false;
      const isOpen = () => this.closeConnection === close;
      const close = () => {
        if (!isOpen()) return;
        this.closeConnection = null;
        cancelTimeout();
        socket.close();
        resolve(wasReady);
      };
      let cancelTimeout = clock.setTimeout(close, IDLE_TIMEOUT_MS);

      const socket = network.openSocket(`${network.serverUrl.replace(/^http/, 'ws')}/ws/messages`, {
        onOpen: () => socket.send(JSON.stringify({ accessToken })),
        onMessage: (text) => {
          if (!isOpen()) return;
          cancelTimeout();
          cancelTimeout = clock.setTimeout(close, IDLE_TIMEOUT_MS);
          const frame = JSON.parse(text) as ServerFrame;
          wasReady ||= frame.type === 'ready';
          this.listener.onFrame(frame);
        },
        onClose: close,
      });
      this.closeConnection = close;
    });
  }
}
