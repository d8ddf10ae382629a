import type { Unsubscribe } from './subscription';

export interface Compass {
  watchHeading(listener: (magneticDeg: number) => void): Unsubscribe;
}
