import { useCallback } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';

/** Its result is null while loading, and `{ trip: null }` once the trip is deleted. */
export function useTripQuery(tripId: string) {
  const { trips } = useAccountStores();
  return useLiveQuery(
    useCallback(async () => ({ trip: await trips.findTrip(tripId) }), [trips, tripId]),
  );
}
