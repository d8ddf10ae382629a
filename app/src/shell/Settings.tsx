import { ExportEverythingRow } from '../features/export/ExportEverythingRow';
import { DownloadsSettingsRow } from '../features/downloads/DownloadsSettingsRow';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SyncSettingsRows } from '../features/sync/SyncSettingsRows';

export function Settings() {
  return (
    <SettingsScreen>
      <DownloadsSettingsRow />
      <SyncSettingsRows />
      <ExportEverythingRow />
    </SettingsScreen>
  );
}
