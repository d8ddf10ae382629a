import { createContext, useContext } from 'react';
import type { AccountStores } from './accountStores';
import type { DeviceStores } from './deviceStores';

export const DeviceStoresContext = createContext<DeviceStores | null>(null);
export const AccountStoresContext = createContext<AccountStores | null>(null);

export function useDeviceStores(): DeviceStores {
  const stores = useContext(DeviceStoresContext);
  if (!stores) throw new Error('useDeviceStores was called before the device stores opened.');
  return stores;
}

export function useAccountStores(): AccountStores {
  const stores = useContext(AccountStoresContext);
  if (!stores) throw new Error('useAccountStores was called while no account is open.');
  return stores;
}
