import type { Fix } from '@fishing-chart/core/geo/fix';
import type { Unsubscribe } from './subscription';

export interface Location {
  /**
   * Delivers about one fix a second. Only `PositionFeed` calls this: the native library supports
   * one watch. After `onError`, the watch may deliver nothing until it is restarted.
   */
  watchFixes(onFix: (fix: Fix) => void, onError: () => void): Unsubscribe;
}
