import type { Device } from '@fishing-chart/app/device/device';
import { systemClock } from '@fishing-chart/app/phone/clock';
import type { PhoneStorage } from '../PhoneStorage';
import type { Simulator } from '../Simulator';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserDocuments } from './BrowserDocuments';
import { BrowserFiles } from './BrowserFiles';
import { createBrowserChartView } from './chartView';
import { createBrowserDownloads } from './downloads';
import { createBrowserKeychain } from './keychain';
import { createSimulatedLifecycle } from './lifecycle';
import { createBrowserNetwork } from './network';
import { createSimulatedPermissions } from './permissions';
import { createSimulatedCompass, createSimulatedLocation } from './sensors';
import { createBrowserSharing } from './sharing';
import { SimulatedCamera } from './SimulatedCamera';
import { SimulatedLinks } from './SimulatedLinks';
import { SimulatedNotifier } from './SimulatedNotifier';
import { createBrowserSql } from './sql';

export type BrowserDevice = ReturnType<typeof createBrowserDevice>;

export function createBrowserDevice(storage: PhoneStorage, simulator: Simulator) {
  const documents = new BrowserDocuments();
  const files = new BrowserFiles(storage, simulator);
  const network = createBrowserNetwork(simulator);

  return {
    camera: new SimulatedCamera(documents),
    chartView: createBrowserChartView(files),
    clock: systemClock,
    compass: createSimulatedCompass(simulator),
    crashReporter: { reportError: (error) => reportError(error) },
    dateTimeInput: BrowserDateTimeInput,
    documents,
    downloads: createBrowserDownloads(files, network),
    files,
    keychain: createBrowserKeychain(storage),
    lifecycle: createSimulatedLifecycle(simulator),
    links: new SimulatedLinks(simulator),
    location: createSimulatedLocation(simulator),
    network,
    notifier: new SimulatedNotifier(simulator),
    permissions: createSimulatedPermissions(simulator),
    screen: { setKeepAwake: (isKeptAwake) => simulator.update({ isKeptAwake }) },
    sharing: createBrowserSharing(simulator, files),
    sql: createBrowserSql(storage),
  } satisfies Device;
}
