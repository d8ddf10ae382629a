import { ManualClock } from '@fishing-chart/app/test-support/ManualClock';
import { createTemporaryDirectory } from '@fishing-chart/charts/test-support/temporaryDirectory';
import { HOUR_MS } from '@fishing-chart/core/time/durations';
import { executeStatement, provisionDatabase } from '@fishing-chart/server/database/provision';
import { reserveTestDatabase } from '@fishing-chart/server/test-support/testDatabase';
import { startTestServer } from '@fishing-chart/server/test-support/testServer';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { NodePhone } from '../support/NodePhone';
import { SNAPSHOT_SERVER_KEYS, SNAPSHOT_TIME_MS } from './snapshotSettings';

/** After the access token has expired, so that the stored refresh token is needed. */
const REOPEN_TIME_MS = SNAPSHOT_TIME_MS + 2 * HOUR_MS;

export function readSnapshotFile(snapshotName: string, path: string) {
  return readFile(join(import.meta.dirname, snapshotName, path), 'utf8');
}

async function copySnapshotDirectory(snapshotName: string, path: string) {
  const directory = createTemporaryDirectory();
  await cp(join(import.meta.dirname, snapshotName, path), directory, { recursive: true });
  return directory;
}

/** Launches the current app, with no signal, on a copy of the snapshot's phone. */
export async function launchSnapshotPhone(snapshotName: string) {
  const directory = await copySnapshotDirectory(snapshotName, 'phone');
  const phone = await NodePhone.launchApp(directory, new ManualClock(REOPEN_TIME_MS));
  onTestFinished(async () => {
    await phone.killApp();
    expect(phone.reportedErrors).toEqual([]);
  });
  return phone;
}

/** Restores and migrates the snapshot's dump. Returns the database's URL. */
export async function restoreSnapshotDatabase(snapshotName: string) {
  const database = reserveTestDatabase();
  onTestFinished(database.drop);
  await database.createEmpty();
  await executeStatement(database.url, await readSnapshotFile(snapshotName, 'server/dump.sql'));
  await provisionDatabase(database.url);
  return database.url;
}

export async function startSnapshotServer(snapshotName: string) {
  const server = await startTestServer({
    ...SNAPSHOT_SERVER_KEYS,
    now: () => REOPEN_TIME_MS,
    databaseUrl: await restoreSnapshotDatabase(snapshotName),
    mediaDirectory: await copySnapshotDirectory(snapshotName, 'server/media'),
  });
  onTestFinished(() => server.stop());
  return server;
}
