import type { Links } from '@fishing-chart/app/device/links';
import type { Unsubscribe } from '@fishing-chart/app/device/subscription';
import type { Simulator } from '../Simulator';

export class SimulatedLinks implements Links {
  private readonly listeners = new Set<(url: string) => void>();

  constructor(private readonly simulator: Simulator) {}

  /** Delivers a URL to the app, as a tap on a link in another app would. */
  deliverUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }

  watchIncomingUrls(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openUrl(url: string): Promise<void> {
    return Promise.resolve(this.simulator.recordOutgoingText(url));
  }
}
