import type { SpotSnapshot } from '@fishing-chart/core/api/snapshots';
import { useCallback } from 'react';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { useLiveQuery } from '../../../shell/useLiveQuery';
import { findSavedSpotIds, saveSpotCopies } from '../spotCopies';

/** For an observer. `snapshots` must be memoized; `savedIds` is null until it has been read. */
export function useSpotCopies(snapshots: SpotSnapshot[]) {
  const { clock } = useDeviceStores().device;
  const stores = useAccountStores();
  const query = useLiveQuery(
    useCallback(() => findSavedSpotIds(stores.spots, snapshots), [stores, snapshots]),
  );
  return {
    savedIds: query.result,
    saveCopies: (selection: SpotSnapshot[]) => saveSpotCopies(stores, selection, clock.now()),
  };
}
