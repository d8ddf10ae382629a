import { useEffect, useState } from 'react';
import { useAccountStores, useDeviceStores } from '../../shell/storeContexts';
import { SpotListStore, type SpotOrder } from './list/SpotListStore';

/** A list that matches text as the Spots tab does, with a filter of its own. Use it in an observer. */
export function useSpotSearch(order: SpotOrder): SpotListStore {
  const { closedAreas, device, position } = useDeviceStores();
  const { spots } = useAccountStores();
  const [spotList] = useState(() => {
    const list = new SpotListStore(spots, closedAreas, device.crashReporter);
    list.setOrigin(position.lastFix);
    list.setOrder(order);
    return list;
  });
  useEffect(() => spotList.page.start(), [spotList]);
  return spotList;
}
