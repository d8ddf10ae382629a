import { useEffect } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useToaster } from '../../ui/Toast';
import type { SyncSummary } from './SyncStatusStore';

/** The calling component must be an `observer`. */
export function useSyncSummary(): SyncSummary | null {
  const { syncStatus } = useAccountStores();
  const { showError } = useToaster();
  useEffect(() => syncStatus.watchSummary(showError), [syncStatus, showError]);
  return syncStatus.summary;
}
