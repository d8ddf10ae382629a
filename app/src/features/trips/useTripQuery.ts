import { useEffect, useMemo } from 'react';
import { LiveQuery } from '../../data/LiveQuery';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';

/** Its result is null while loading, and `{ trip: null }` once the trip is deleted. */
export function useTripQuery(tripId: string) {
  const { crashReporter } = useDeviceStores().device;
  const { trips } = useAccountStores();
  const query = useMemo(
    () => new LiveQuery(async () => ({ trip: await trips.findTrip(tripId) }), crashReporter),
    [trips, tripId, crashReporter],
  );
  useEffect(() => query.start(), [query]);
  return query;
}
