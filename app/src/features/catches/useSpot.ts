import type { Spot } from '@fishing-chart/core/api/spot';
import { useCallback } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useLiveQuery } from '../../shell/useLiveQuery';

/** Null while loading, and if the spot has been deleted. For an `observer` component. */
export function useSpot(spotId: string | null | undefined): Spot | null {
  const { spots } = useAccountStores();
  const query = useLiveQuery(
    useCallback(() => spots.getSpots(spotId ? [spotId] : []), [spots, spotId]),
  );
  return query.result?.[0] ?? null;
}
