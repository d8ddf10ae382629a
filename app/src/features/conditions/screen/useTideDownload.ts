import { useEffect } from 'react';
import { UserFacingError } from '../../../data/UserFacingError';
import { useDeviceStores } from '../../../shell/storeContexts';

/** For an observer component. Fetches the server's base pack if the installed one has no tides. */
export function useTideDownload(): void {
  const { conditions, device, downloads, packs } = useDeviceStores();
  const isNeeded = conditions.tides.atlas === null;
  const isServerReachable = conditions.forecasts.failureMessage === null;

  useEffect(() => {
    if (!isNeeded || !isServerReachable) return;
    async function enqueueBasePack(): Promise<void> {
      const base = (await downloads.catalogueUpdater.refreshCatalogue()) && packs.catalogue?.base;
      if (base && base.files.tides && !packs.basePack?.paths.tides)
        await downloads.enqueuePack(base);
    }
    enqueueBasePack().catch((error: unknown) => {
      // A full disk is reported when the user asks for a download.
      if (!(error instanceof UserFacingError)) device.crashReporter.reportError(error);
    });
  }, [isNeeded, isServerReachable, device, downloads, packs]);
}
