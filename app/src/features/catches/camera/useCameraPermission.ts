import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../../device/permissions';
import { useDeviceStores } from '../../../shell/storeContexts';

/** `status` is null until it has been checked. */
export function useCameraPermission() {
  const { lifecycle, permissions } = useDeviceStores().device;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function refreshStatus() {
      setStatus(await permissions.checkPermission('camera'));
    }
    void refreshStatus();
    // The user may have changed it in the system settings.
    return lifecycle.watchForeground(() => void refreshStatus());
  }, [lifecycle, permissions]);

  async function requestPermission(): Promise<void> {
    if (status === 'blocked') await permissions.openSettings();
    else setStatus(await permissions.requestPermission('camera'));
  }

  return { status, requestPermission };
}
