import type { Database } from '../data/Database';
import { RecordStore } from '../data/records/RecordStore';
import { PreferencesStore } from '../features/preferences/PreferencesStore';
import type { DeviceStores } from './deviceStores';

export type AccountStores = Awaited<ReturnType<typeof openAccountStores>>;

/** Opens what belongs to one account, on that account's own database file. */
export async function openAccountStores(
  deviceStores: DeviceStores,
  database: Database,
  userId: string,
) {
  const { device } = deviceStores;
  const records = await RecordStore.open(database, device.clock);
  const preferences = await PreferencesStore.open(records);

  return {
    userId,
    records,
    preferences,

    async close() {
      await database.close();
    },
  };
}
