import { reaction } from 'mobx';
import type { Device } from './device';
import type { Unsubscribe } from './subscription';

/** The one owner of the screen's keep-awake flag, which is set while any holder needs it. */
export class WakeLock {
  private readonly activeHolders = new Set<symbol>();

  constructor(private readonly device: Pick<Device, 'lifecycle' | 'screen'>) {
    // Android keeps the flag on the activity, which it can recreate while the process lives on.
    device.lifecycle.watchForeground((isForeground) => {
      if (isForeground && this.isHeld) device.screen.setKeepAwake(true);
    });
  }

  private get isHeld(): boolean {
    return this.activeHolders.size > 0;
  }

  /** Holds the lock whenever the observable `isNeeded` is true, until unsubscribed. */
  holdWhile(isNeeded: () => boolean): Unsubscribe {
    const holder = Symbol();
    const disposeReaction = reaction(isNeeded, (isActive) => this.updateHolder(holder, isActive), {
      fireImmediately: true,
    });
    return () => {
      disposeReaction();
      this.updateHolder(holder, false);
    };
  }

  private updateHolder(holder: symbol, isActive: boolean): void {
    const wasHeld = this.isHeld;
    if (isActive) this.activeHolders.add(holder);
    else this.activeHolders.delete(holder);
    if (this.isHeld !== wasHeld) this.device.screen.setKeepAwake(this.isHeld);
  }
}
