import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';

const STORAGE_KEY = 'first_run_complete';

/** Whether Area Download has yet to open by itself, which it does after the first sign-in. */
export class FirstRunStore {
  private constructor(
    private readonly keyValues: KeyValueStore,
    public isFirstRun: boolean,
  ) {}

  static async open(keyValues: KeyValueStore): Promise<FirstRunStore> {
    return new FirstRunStore(keyValues, !(await keyValues.get(STORAGE_KEY, z.boolean())));
  }

  completeFirstRun(): Promise<void> {
    this.isFirstRun = false;
    return this.keyValues.set(STORAGE_KEY, true);
  }
}
