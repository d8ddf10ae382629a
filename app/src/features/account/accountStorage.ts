import type { Device } from '../../device/device';

export function getAccountDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

/** Every file that belongs to the account, such as a photo, is kept under this directory. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

/** The account's database must be closed. */
export async function eraseAccountStorage(
  device: Pick<Device, 'files' | 'sql'>,
  userId: string,
): Promise<void> {
  await device.sql.deleteDatabase(getAccountDatabaseName(userId));
  await device.files.remove(getAccountDirectory(userId));
}
