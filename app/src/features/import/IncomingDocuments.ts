import { action, makeObservable, observable } from 'mobx';
import type { Links } from '../../device/links';

/** Holds a file that another app sent with "Open with" until an account is there to take it. */
export class IncomingDocuments {
  pendingUrl: string | null = null;

  constructor(links: Pick<Links, 'watchIncomingUrls'>) {
    makeObservable(this, { pendingUrl: observable, setPendingUrl: action });
    links.watchIncomingUrls((url) => {
      if (/^(?:file|content):/.test(url)) this.setPendingUrl(url);
    });
  }

  setPendingUrl(url: string | null): void {
    this.pendingUrl = url;
  }
}
