import {
  incomingLinkSchema,
  parseIncomingLink,
  type IncomingLink,
} from '@fishing-chart/core/links/incomingLink';
import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { KeyValueStore } from '../../data/KeyValueStore';
import type { Device } from '../../device/device';
import type { SessionStore } from '../account/SessionStore';

type LinksDevice = Pick<Device, 'crashReporter' | 'links'>;

const STORAGE_KEY = 'pending_link';

/** Holds the latest spot or invite link, through sign-in and restarts, until it is dismissed. */
export class IncomingLinks {
  private constructor(
    private readonly device: LinksDevice,
    private readonly keyValues: KeyValueStore,
    public pendingLink: IncomingLink | null,
  ) {
    makeObservable<this, 'setPendingLink'>(this, {
      pendingLink: observableRef,
      setPendingLink: action,
    });
  }

  static async open(
    device: LinksDevice,
    keyValues: KeyValueStore,
    session: Pick<SessionStore, 'user'>,
  ): Promise<IncomingLinks> {
    const storedLink = await keyValues.get(STORAGE_KEY, incomingLinkSchema.nullable());
    const store = new IncomingLinks(device, keyValues, storedLink);
    device.links.watchIncomingUrls((url) => {
      const link = parseIncomingLink(url);
      if (link) store.setPendingLink(link);
    });
    // A spot that was sent to one user must not open for the next user of the device.
    reaction(
      () => session.user?.id,
      (_userId, previousUserId) => {
        if (previousUserId) store.dismissLink();
      },
    );
    return store;
  }

  dismissLink(): void {
    this.setPendingLink(null);
  }

  private setPendingLink(link: IncomingLink | null): void {
    this.pendingLink = link;
    this.keyValues
      .set(STORAGE_KEY, link)
      .catch((error: unknown) => this.device.crashReporter.reportError(error));
  }
}
