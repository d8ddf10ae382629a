import { ExportEverythingRow } from '../features/export/ExportEverythingRow';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SyncSettingsRows } from '../features/sync/SyncSettingsRows';

export function Settings() {
  return (
    <SettingsScreen>
      <SyncSettingsRows />
      <ExportEverythingRow />
    </SettingsScreen>
  );
}
