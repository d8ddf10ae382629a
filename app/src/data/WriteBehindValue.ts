import { SECOND_MS } from '@fishing-chart/core/time/durations';
import { action, compareStructural, makeObservable, observable, observableRef } from 'mobx';
import type { ZodType } from 'zod';
import type { CancelTimer } from '../device/clock';
import type { Device } from '../device/device';
import type { KeyValueStore } from './KeyValueStore';

type WriteBehindDevice = Pick<Device, 'clock' | 'crashReporter'>;

const RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * A stored value that changes at once and is written afterwards, with retries. It is for safety
 * features, which must work on a full disk.
 */
export class WriteBehindValue<Value> {
  /** True while a restart would lose `value`. */
  hasWriteFailed = false;

  private cancelRetry: CancelTimer | null = null;

  private constructor(
    private readonly device: WriteBehindDevice,
    private readonly keyValues: KeyValueStore,
    private readonly key: string,
    public value: Value | null,
  ) {
    makeObservable(this, { value: observableRef, hasWriteFailed: observable, setValue: action });
  }

  static async open<Value>(
    device: WriteBehindDevice,
    keyValues: KeyValueStore,
    key: string,
    schema: ZodType<Value>,
  ): Promise<WriteBehindValue<Value>> {
    const value = await keyValues.get(key, schema.nullable());
    return new WriteBehindValue<Value>(device, keyValues, key, value);
  }

  /** An equal value is not written again. */
  setValue(value: Value | null): void {
    if (compareStructural(value, this.value)) return;
    this.value = value;
    this.writeValue();
  }

  private writeValue(): void {
    this.cancelRetry?.();
    this.keyValues.set(this.key, this.value).then(
      action(() => (this.hasWriteFailed = false)),
      action((error: unknown) => {
        if (!this.hasWriteFailed) this.device.crashReporter.reportError(error);
        this.hasWriteFailed = true;
        this.cancelRetry?.();
        this.cancelRetry = this.device.clock.setTimeout(() => this.writeValue(), RETRY_DELAY_MS);
      }),
    );
  }
}
