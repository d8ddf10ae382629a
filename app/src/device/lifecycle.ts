import type { Unsubscribe } from './subscription';

export interface Lifecycle {
  isForeground(): boolean;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
