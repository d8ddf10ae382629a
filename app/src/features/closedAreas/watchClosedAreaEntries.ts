import { MINUTE_MS } from '@fishing-chart/core/time/durations';
import type { Device } from '../../device/device';
import type { PositionFeed } from '../position/PositionFeed';
import type { ClosedAreaStore } from './ClosedAreaStore';
import { describeEntry } from './describeClosedArea';

/** A boat that swings on a boundary would otherwise enter the area all night. */
const MIN_TIME_OUTSIDE_MS = 10 * MINUTE_MS;

/** Posts a notification when the boat enters a closed area while the app is in the background. */
export function watchClosedAreaEntries(
  {
    clock,
    crashReporter,
    lifecycle,
    notifier,
  }: Pick<Device, 'clock' | 'crashReporter' | 'lifecycle' | 'notifier'>,
  position: Pick<PositionFeed, 'watchFixes'>,
  closedAreas: Pick<ClosedAreaStore, 'findAreasAt'>,
): void {
  const lastInsideMsByName = new Map<string, number>();
  position.watchFixes((fix) => {
    const nowMs = clock.getMonotonicMs();
    for (const area of closedAreas.findAreasAt(fix)) {
      const timeOutsideMs = nowMs - (lastInsideMsByName.get(area.name) ?? -Infinity);
      lastInsideMsByName.set(area.name, nowMs);
      if (timeOutsideMs < MIN_TIME_OUTSIDE_MS || lifecycle.isForeground()) continue;
      notifier
        .showWarning({ id: `closed-area:${area.name}`, ...describeEntry(area) })
        .catch((error: unknown) => crashReporter.reportError(error));
    }
  });
}
