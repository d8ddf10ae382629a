import { useEffect, useMemo } from 'react';
import { LiveQuery } from '../data/LiveQuery';
import { useDeviceStores } from './storeContexts';

/** Keeps `query` current while the calling observer is mounted. `query` must be memoized. */
export function useLiveQuery<Result>(query: () => Promise<Result>): LiveQuery<Result> {
  const { crashReporter } = useDeviceStores().device;
  const liveQuery = useMemo(() => new LiveQuery(query, crashReporter), [query, crashReporter]);
  useEffect(() => liveQuery.start(), [liveQuery]);
  return liveQuery;
}
