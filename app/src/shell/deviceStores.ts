import type { Database } from '../data/Database';
import { KeyValueStore } from '../data/KeyValueStore';
import type { Device } from '../device/device';
import { WakeLock } from '../device/WakeLock';
import { SessionStore } from '../features/account/SessionStore';
import { AnchorWatch } from '../features/anchorWatch/AnchorWatch';
import { WatchDiagnostics } from '../features/anchorWatch/WatchDiagnostics';
import { AppearanceStore } from '../features/appearance/AppearanceStore';
import { ChartCamera } from '../features/chart/ChartCamera';
import { ClosedAreaStore } from '../features/closedAreas/ClosedAreaStore';
import { watchClosedAreaEntries } from '../features/closedAreas/watchClosedAreaEntries';
import { openConditions } from '../features/conditions/openConditions';
import { BUNDLED_BASE_PACK } from '../features/downloads/bundledBasePack';
import { DownloadQueue } from '../features/downloads/DownloadQueue';
import { FirstRunStore } from '../features/downloads/FirstRunStore';
import { PackLibrary } from '../features/downloads/PackLibrary';
import { ManOverboardStore } from '../features/emergency/ManOverboardStore';
import { IncomingDocuments } from '../features/import/IncomingDocuments';
import { PlaceStore } from '../features/places/PlaceStore';
import { BackgroundLocation } from '../features/position/BackgroundLocation';
import { PositionFeed } from '../features/position/PositionFeed';
import { IncomingLinks } from '../features/sharing/IncomingLinks';
import { LinkVerifier } from '../features/sharing/LinkVerifier';

export type DeviceStores = Awaited<ReturnType<typeof openDeviceStores>>;

/** Opens what belongs to the phone, whoever is signed in. It lives as long as the process. */
export async function openDeviceStores(device: Device, database: Database) {
  const keyValues = await KeyValueStore.open(database);
  const session = await SessionStore.open(device);
  const appearance = await AppearanceStore.open(keyValues);
  const packs = await PackLibrary.open(device.files, keyValues);
  // On failure the chart shows plain water, and the next launch tries again.
  await packs
    .installBundledBasePack(BUNDLED_BASE_PACK)
    .catch((error: unknown) => device.crashReporter.reportError(error));
  const wakeLock = new WakeLock(device);
  const position = await PositionFeed.start(device);
  const backgroundLocation = new BackgroundLocation(device, position);
  const anchorWatch = await AnchorWatch.open(device, keyValues, position, backgroundLocation);

  const stores = {
    device,
    session,
    appearance,
    packs,
    downloads: await DownloadQueue.open(device, keyValues, packs),
    firstRun: await FirstRunStore.open(keyValues),
    wakeLock,
    position,
    backgroundLocation,
    anchorWatch,
    watchDiagnostics: new WatchDiagnostics(
      device,
      position,
      backgroundLocation,
      anchorWatch,
      wakeLock,
    ),
    manOverboard: await ManOverboardStore.open(device, keyValues, position, wakeLock),
    places: new PlaceStore(device, packs),
    closedAreas: new ClosedAreaStore(device, packs),
    incomingDocuments: new IncomingDocuments(device.links),
    incomingLinks: await IncomingLinks.open(device, keyValues, session),
    linkVerifier: new LinkVerifier(keyValues, session, device.crashReporter),
    conditions: await openConditions({
      api: session.publicApi,
      database,
      device,
      keyValues,
      packs,
    }),
    chartCamera: await ChartCamera.open(keyValues, position),
  };

  watchClosedAreaEntries(device, position, stores.closedAreas);
  // Last, so that a failure above never leaves a watch running that no screen can disarm.
  anchorWatch.start();
  return stores;
}
