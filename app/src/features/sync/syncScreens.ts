import { HistoryBatchScreen } from './HistoryBatchScreen';
import { HistoryScreen } from './HistoryScreen';
import { SyncScreen } from './SyncScreen';

export const syncScreens = {
  Sync: { screen: SyncScreen, options: { title: 'Sync' } },
  History: { screen: HistoryScreen, options: { title: 'Restore' } },
  HistoryBatch: { screen: HistoryBatchScreen, options: { title: 'Restore' } },
};
