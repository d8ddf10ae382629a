import { action, makeObservable, observable, reaction } from 'mobx';
import { SerialQueue } from '../../data/SerialQueue';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import type { PositionFeed } from './PositionFeed';

/** The one owner of background fixes and the service. Both run while any holder needs them. */
export class BackgroundLocation {
  /** The system refused the service, so fixes arrive only while the app is open. */
  isRefused = false;

  private readonly holderLabels = new Set<string>();
  private readonly queue = new SerialQueue();
  /** Empty while the service is stopped. */
  private serviceTitle = '';

  constructor(
    private readonly device: Pick<Device, 'lifecycle' | 'notifier'>,
    private readonly position: PositionFeed,
  ) {
    makeObservable(this, { isRefused: observable });
    device.lifecycle.watchForeground(() => this.requestUpdate());
    reaction(
      () => position.permission,
      () => this.requestUpdate(),
    );
  }

  /** `label` identifies the holder, and is shown in the service's notification. */
  acquireHold(label: string): Unsubscribe {
    const releaseFixes = this.position.holdInBackground();
    this.holderLabels.add(label);
    this.requestUpdate();
    return () => {
      releaseFixes();
      this.holderLabels.delete(label);
      this.requestUpdate();
    };
  }

  private requestUpdate(): void {
    this.queue
      .enqueue(() => this.updateService())
      .then(
        action(() => (this.isRefused = false)),
        action(() => (this.isRefused = true)),
      );
  }

  private async updateService(): Promise<void> {
    const { lifecycle, notifier } = this.device;
    const title = this.position.permission === 'granted' ? [...this.holderLabels].join(' · ') : '';
    if (title === this.serviceTitle) return;
    // A start waits for the foreground; see `Notifier.startService`.
    if (this.serviceTitle === '' && !lifecycle.isForeground()) return;
    await (title === '' ? notifier.stopService() : notifier.startService(title));
    this.serviceTitle = title;
  }
}
