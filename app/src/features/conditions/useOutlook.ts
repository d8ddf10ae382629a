import type { Position } from '@fishing-chart/core/geo/position';
import { useEffect, useMemo } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { Outlook } from './Outlook';

/** For an observer component. Loads the tide tables and keeps the place's forecast fresh. */
export function useOutlook({ lat, lon }: Position): Outlook {
  const { conditions, device, packs } = useDeviceStores();
  const { preferences } = useAccountStores();
  const tidesPath = packs.basePack?.paths.tides;

  useEffect(() => {
    conditions.tides.loadAtlas().catch((error: unknown) => device.crashReporter.reportError(error));
  }, [conditions, device, tidesPath]);
  useEffect(() => conditions.forecasts.watchBounds([lon, lat, lon, lat]), [conditions, lat, lon]);

  return useMemo(
    () => new Outlook(conditions, preferences, { lat, lon }),
    [conditions, preferences, lat, lon],
  );
}
