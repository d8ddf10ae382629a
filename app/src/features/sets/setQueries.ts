import { useCallback } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';

export function useSetListQuery() {
  const { sets } = useAccountStores();
  return useLiveQuery(useCallback(() => sets.listSets(), [sets]));
}

/** The result's `set` is null if the set has been deleted. */
export function useSetQuery(setId: string) {
  const { sets } = useAccountStores();
  return useLiveQuery(useCallback(async () => ({ set: await sets.getSet(setId) }), [sets, setId]));
}
