import type { Unsubscribe } from './subscription';

export interface Links {
  /** Reports the URL that launched the app, if any, and each one opened later. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
  /** Opens a web page or a `tel:` number outside the app. */
  openUrl(url: string): Promise<void>;
}
