import { positionSchema } from '@fishing-chart/core/api/spot';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';
import { UserFacingError } from '../../data/UserFacingError';
import { WriteBehindValue } from '../../data/WriteBehindValue';
import type { Device } from '../../device/device';
import type { WakeLock } from '../../device/WakeLock';
import type { PositionFeed } from '../position/PositionFeed';

const markSchema = z.object({
  position: positionSchema,
  markedAtMs: z.number(),
  /** The age of the fix when it was marked. */
  fixAgeMs: z.number(),
});

export type ManOverboardMark = z.infer<typeof markSchema>;

type MarkDevice = Pick<Device, 'clock' | 'crashReporter'>;

/** The device's one man-overboard mark. It survives a restart, and is never sent anywhere. */
export class ManOverboardStore {
  private constructor(
    private readonly device: MarkDevice,
    private readonly position: PositionFeed,
    private readonly storedMark: WriteBehindValue<ManOverboardMark>,
  ) {}

  static async open(
    device: MarkDevice,
    keyValues: KeyValueStore,
    position: PositionFeed,
    wakeLock: WakeLock,
  ): Promise<ManOverboardStore> {
    const storedMark = await WriteBehindValue.open(device, keyValues, 'manOverboard', markSchema);
    wakeLock.holdWhile(() => storedMark.value !== null);
    return new ManOverboardStore(device, position, storedMark);
  }

  get mark(): ManOverboardMark | null {
    return this.storedMark.value;
  }

  get hasWriteFailed(): boolean {
    return this.storedMark.hasWriteFailed;
  }

  /** Accepts an old fix, which is better than none. A second call never moves the mark. */
  setMark(): void {
    if (this.mark) return;
    const fix = this.position.lastFix;
    if (!fix) {
      throw new UserFacingError(
        'No GPS position to mark. Keep your eyes on them, and call Mayday.',
      );
    }
    const markedAtMs = this.device.clock.now();
    this.storedMark.setValue({
      position: { lat: fix.lat, lon: fix.lon },
      markedAtMs,
      fixAgeMs: markedAtMs - fix.timeMs,
    });
  }

  clearMark(): void {
    this.storedMark.setValue(null);
  }
}
