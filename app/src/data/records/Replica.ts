import type { ClockReading, EditTime } from '@fishing-chart/core/sync/editTimes';
import type { Clock } from '../../device/clock';
import type { SqlExecutor } from '../Database';

/** This database's identity among the account's devices, and its estimate of server time. */
export class Replica {
  private constructor(
    readonly id: string,
    private readonly clock: Clock,
    private reading: ClockReading | null,
  ) {}

  static async load(executor: SqlExecutor, clock: Clock): Promise<Replica> {
    const rows = await executor.execute<{ id: string; clock_reading: string | null }>(
      'SELECT id, clock_reading FROM replica',
    );
    const { id, clock_reading: json } = rows[0]!;
    return new Replica(id, clock, json === null ? null : (JSON.parse(json) as ClockReading));
  }

  /** Server time of the latest reply, or null before the first sync. */
  get lastContactAtMs(): number | null {
    return this.reading?.measuredAtMs ?? null;
  }

  async saveReading(executor: SqlExecutor, reading: ClockReading): Promise<void> {
    await executor.execute('UPDATE replica SET clock_reading = ?', [JSON.stringify(reading)]);
    this.reading = reading;
  }

  getEditTime(): EditTime {
    return { deviceTimeMs: this.clock.now(), reading: this.reading };
  }

  estimateServerTimeMs(): number {
    const { offsetMs = 0, measuredAtMs = 0 } = this.reading ?? {};
    return Math.max(this.clock.now() + offsetMs, measuredAtMs);
  }
}
