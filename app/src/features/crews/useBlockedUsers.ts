import type { Person } from '@fishing-chart/core/api/conversations';
import { useCallback } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';

/** For an observer. */
export function useBlockedUsers(): Person[] {
  const { cache } = useAccountStores().messages;
  return useLiveQuery(useCallback(() => cache.listBlockedUsers(), [cache])).result ?? [];
}
