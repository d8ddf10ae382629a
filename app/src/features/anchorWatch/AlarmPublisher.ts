import type { AlarmKind } from '@fishing-chart/core/alarm/watchState';
import { MINUTE_MS, SECOND_MS } from '@fishing-chart/core/time/durations';
import { SerialQueue } from '../../data/SerialQueue';
import type { Device } from '../../device/device';
import { ALARM_TEXTS } from './alarmText';

type WatchStatus = 'disarmed' | 'armed' | AlarmKind;

const ALARM_ID = 'anchor-alarm';
const FALLBACK_IDS = [0, 1, 2, 3, 4].map((index) => `anchor-fallback-${index}`);

const REPEAT_INTERVAL_MS = MINUTE_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;
const ARMED_TIMING = { renewalMs: 30 * SECOND_MS, fallbackDelayMs: 2 * MINUTE_MS };
const SOUNDING_TIMING = {
  renewalMs: REPEAT_INTERVAL_MS,
  fallbackDelayMs: REPEAT_INTERVAL_MS + 5 * SECOND_MS,
};

interface Publication {
  status: WatchStatus;
  /** Wall-clock time, like the system's schedule, so that a jump in the clock forces a renewal. */
  timeMs: number;
  renewalMs: number;
}

function getTiming(status: WatchStatus) {
  return status === 'armed' ? ARMED_TIMING : SOUNDING_TIMING;
}

/**
 * Keeps the notifications in step with the watch. While it is armed, fallback alarms are scheduled
 * with the system and continually postponed, so they sound only if this process stops running.
 */
export class AlarmPublisher {
  private readonly queue = new SerialQueue();
  private latest: Publication | null = null;
  private hasFailed = false;

  constructor(private readonly device: Pick<Device, 'clock' | 'crashReporter' | 'notifier'>) {}

  /** Call it about once a second while armed: it acts when `status` changes or a renewal is due. */
  publishStatus(status: WatchStatus): void {
    const { latest } = this;
    const timeMs = this.device.clock.now();
    if (latest?.status === status && Math.abs(timeMs - latest.timeMs) < latest.renewalMs) return;

    const publication = { status, timeMs, renewalMs: getTiming(status).renewalMs };
    this.latest = publication;
    this.queue
      .enqueue(() => this.updateNotifications(status))
      .then(
        () => (this.hasFailed = false),
        (error: unknown) => this.handleFailure(publication, error),
      );
  }

  private handleFailure(publication: Publication, error: unknown): void {
    if (!this.hasFailed) this.device.crashReporter.reportError(error);
    this.hasFailed = true;
    this.device.clock.setTimeout(() => {
      if (this.latest !== publication) return;
      this.latest = null;
      this.publishStatus(publication.status);
    }, RETRY_DELAY_MS);
  }

  /** The calls are concurrent, so that the failure of one does not prevent the others. */
  private async updateNotifications(status: WatchStatus): Promise<void> {
    const { notifier } = this.device;
    await Promise.all([
      status === 'disarmed' || status === 'armed'
        ? notifier.cancelShownAlarms([ALARM_ID])
        : notifier.showAlarm({ id: ALARM_ID, ...ALARM_TEXTS[status], hasDismissAction: true }),
      status === 'disarmed'
        ? notifier.cancelScheduledAlarms(FALLBACK_IDS)
        : this.scheduleFallbacks(status),
      notifier.cancelShownAlarms(FALLBACK_IDS),
    ]);
  }

  private async scheduleFallbacks(status: 'armed' | AlarmKind): Promise<void> {
    const { clock, notifier } = this.device;
    const { stopped } = ALARM_TEXTS;
    const text =
      status === 'armed'
        ? stopped
        : { title: ALARM_TEXTS[status].title, body: `${stopped.title}. ${stopped.body}` };
    const firstTimeMs = clock.now() + getTiming(status).fallbackDelayMs;
    await Promise.all(
      FALLBACK_IDS.map((id, index) =>
        notifier.scheduleAlarm(
          { id, ...text, hasDismissAction: false },
          firstTimeMs + index * REPEAT_INTERVAL_MS,
        ),
      ),
    );
  }
}
