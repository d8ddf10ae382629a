import { observable, runInAction } from 'mobx';
import { useEffect, useState } from 'react';
import { LiveQuery } from '../data/LiveQuery';
import { useDeviceStores } from './storeContexts';

/**
 * A `LiveQuery` that runs while its `observer` component is mounted and `isActive`. Wrap `load` in
 * `useCallback`: a new function runs the query again.
 */
export function useLiveQuery<Result>(
  load: () => Promise<Result>,
  isActive = true,
): LiveQuery<Result> {
  const { crashReporter } = useDeviceStores().device;
  const [latestLoad] = useState(() => observable.box(load, { deep: false }));
  const [query] = useState(() => new LiveQuery(() => latestLoad.get()(), crashReporter));
  useEffect(() => runInAction(() => latestLoad.set(load)), [latestLoad, load]);
  useEffect(() => (isActive ? query.start() : undefined), [query, isActive]);
  return query;
}
