import {
  CATALOGUE_FILE_NAME,
  CATALOGUE_FORMAT_VERSION,
  catalogueSchema,
} from '@fishing-chart/core/api/catalogue';
import { action, makeObservable, observable } from 'mobx';
import { z } from 'zod';
import { ApiClient } from '../../data/ApiClient';
import { describeApiError } from '../../data/apiErrors';
import type { Device } from '../../device/device';
import { getUrlPath } from './packFiles';
import type { PackLibrary } from './PackLibrary';

const versionedSchema = z.looseObject({ formatVersion: z.number() });

/** Fetches the server's catalogue into the library. */
export class CatalogueUpdater {
  /** Why the last refresh failed, for the user; null after a success. */
  errorMessage: string | null = null;

  private readonly api: ApiClient;
  private pendingRefresh: Promise<boolean> | null = null;

  constructor(
    device: Pick<Device, 'clock' | 'network'>,
    private readonly packs: PackLibrary,
  ) {
    this.api = new ApiClient(device);
    makeObservable<this, 'setErrorMessage'>(this, {
      errorMessage: observable,
      setErrorMessage: action,
    });
    device.network.watchConnectivity((isConnected) => {
      if (isConnected && this.errorMessage) void this.refreshCatalogue();
    });
  }

  /** Resolves to whether it succeeded. Concurrent calls share one request. */
  refreshCatalogue(): Promise<boolean> {
    this.pendingRefresh ??= this.fetchCatalogue().finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  private async fetchCatalogue(): Promise<boolean> {
    try {
      const path = getUrlPath(CATALOGUE_FILE_NAME);
      const reply = await this.api.requestJson({ method: 'GET', path }, versionedSchema);
      if (reply.formatVersion > CATALOGUE_FORMAT_VERSION) {
        this.setErrorMessage('Update the app to download the latest charts.');
        return false;
      }
      await this.packs.saveCatalogue(catalogueSchema.parse(reply));
      this.setErrorMessage(null);
      return true;
    } catch (error) {
      this.setErrorMessage(describeApiError(error, 'Downloading charts needs signal.'));
      return false;
    }
  }

  private setErrorMessage(message: string | null): void {
    this.errorMessage = message;
  }
}
