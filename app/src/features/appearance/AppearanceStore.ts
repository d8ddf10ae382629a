import { makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';

const STORAGE_KEY = 'paletteSetting';
const paletteSettingSchema = z.enum(['system', 'day', 'night']);

type PaletteSetting = z.infer<typeof paletteSettingSchema>;

/** Day or night belongs to the device: a helm phone and a tablet at home differ. */
export class AppearanceStore {
  private constructor(
    private readonly keyValues: KeyValueStore,
    public paletteSetting: PaletteSetting,
  ) {
    makeObservable(this, { paletteSetting: observable });
  }

  static async open(keyValues: KeyValueStore): Promise<AppearanceStore> {
    const storedSetting = await keyValues.get(STORAGE_KEY, paletteSettingSchema);
    return new AppearanceStore(keyValues, storedSetting ?? 'system');
  }

  async setPaletteSetting(setting: PaletteSetting): Promise<void> {
    runInAction(() => (this.paletteSetting = setting));
    await this.keyValues.set(STORAGE_KEY, setting);
  }
}
