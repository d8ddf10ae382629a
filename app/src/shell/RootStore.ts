import { action, makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { Database, DatabaseClosedError } from '../data/Database';
import { SerialQueue } from '../data/SerialQueue';
import type { Device } from '../device/device';
import { eraseAccountStorage, getAccountDatabaseName } from '../features/account/accountStorage';
import { openAccountStores, type AccountStores } from './accountStores';
import { openDeviceStores, type DeviceStores } from './deviceStores';

/** Opens the stores outside React, and keeps the open account in step with the session. */
export class RootStore {
  deviceStores: DeviceStores | null = null;
  accountStores: AccountStores | null = null;
  /** Stored data could not be opened. The app shows an error, never an empty state. */
  hasFailed = false;

  private readonly queue = new SerialQueue();

  private constructor(readonly device: Device) {
    makeObservable(this, {
      deviceStores: observableRef,
      accountStores: observableRef,
      hasFailed: observable,
    });
  }

  static start(device: Device): RootStore {
    // Work that a sign-out cuts short is cancelled, not crashed.
    function reportError(error: unknown): void {
      if (!(error instanceof DatabaseClosedError)) device.crashReporter.reportError(error);
    }
    const root = new RootStore({ ...device, crashReporter: { reportError } });
    reaction(
      () => root.deviceStores?.session.user?.id,
      () => void root.openStores(),
      { fireImmediately: true },
    );
    return root;
  }

  /** Opens whatever is not open yet, so it also retries after a failure. */
  openStores(): Promise<void> {
    return this.queue
      .enqueue(() => this.reconcileStores())
      .then(
        action(() => {
          this.hasFailed = false;
        }),
        action((error: unknown) => {
          this.hasFailed = true;
          this.device.crashReporter.reportError(error);
        }),
      );
  }

  private async reconcileStores(): Promise<void> {
    const deviceStores =
      this.deviceStores ??
      (await this.openOnDatabase('device.db', (database) =>
        openDeviceStores(this.device, database),
      ));
    runInAction(() => (this.deviceStores = deviceStores));

    const userId = deviceStores.session.user?.id;
    const previousStores = this.accountStores;
    if (previousStores && previousStores.userId === userId) return;

    runInAction(() => (this.accountStores = null));
    await previousStores?.close();
    await deviceStores.session.eraseDeletedAccounts((id) => eraseAccountStorage(this.device, id));
    if (userId === undefined) return;

    const accountStores = await this.openOnDatabase(getAccountDatabaseName(userId), (database) =>
      openAccountStores(deviceStores, database, userId),
    );
    runInAction(() => (this.accountStores = accountStores));
  }

  /** Closes the database if `open` rejects, so that a retry finds it unlocked. */
  private async openOnDatabase<Stores>(
    fileName: string,
    open: (database: Database) => Promise<Stores>,
  ): Promise<Stores> {
    const database = await Database.open(this.device.sql, fileName);
    try {
      return await open(database);
    } catch (error) {
      await database.close();
      throw error;
    }
  }
}
