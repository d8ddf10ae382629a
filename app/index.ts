import 'react-native-get-random-values';

import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as backgroundDownloader from '@kesha-antonov/react-native-background-downloader';
import * as mapLibre from '@maplibre/maplibre-react-native';
import * as sqlite from '@op-engineering/op-sqlite';
import * as dateTimePicker from '@react-native-community/datetimepicker';
import netInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import * as sentry from '@sentry/react-native';
import { createElement } from 'react';
import { AppRegistry, AppState, Linking, Platform, Share } from 'react-native';
import compassHeading from 'react-native-compass-heading';
import geolocation from 'react-native-geolocation-service';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import * as notifyKit from 'react-native-notify-kit';
import * as permissions from 'react-native-permissions';
import fileShare from 'react-native-share';
import * as visionCamera from 'react-native-vision-camera';
import settings from './app.json';
import type { Device } from './src/device/device';
import { createCamera } from './src/phone/camera';
import { createChartView } from './src/phone/chartView';
import { systemClock } from './src/phone/clock';
import { createCompass, type CompassLibrary } from './src/phone/compass';
import { createCrashReporter } from './src/phone/crashReporter';
import { createDateTimeInput } from './src/phone/dateTimeInput';
import { createDocuments } from './src/phone/documents';
import { createDownloads } from './src/phone/downloads';
import { createFiles, getFilesDirectory } from './src/phone/files';
import { createKeychain } from './src/phone/keychain';
import { createLifecycle } from './src/phone/lifecycle';
import { createLinks } from './src/phone/links';
import { createLocation } from './src/phone/location';
import { createNetwork } from './src/phone/network';
import { createNotifier } from './src/phone/notifier';
import { createPermissions } from './src/phone/permissions';
import { createScreen } from './src/phone/screen';
import { createSharing } from './src/phone/sharing';
import { createSql } from './src/phone/sql';
import { App } from './src/shell/App';
import { RootStore } from './src/shell/RootStore';

// First, so that it reports a failure of the other adapters.
const crashReporter = createCrashReporter(sentry, settings);
const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const serverUrl = __DEV__ ? settings.debugServerUrl : `https://${settings.serverHost}`;

const device: Device = {
  camera: createCamera(visionCamera, imagePicker, fileSystem),
  chartView: createChartView(mapLibre, getFilesDirectory(fileSystem)),
  clock: systemClock,
  compass: createCompass(compassHeading as CompassLibrary),
  crashReporter,
  dateTimeInput: createDateTimeInput(dateTimePicker, platform),
  documents: createDocuments(documentPicker, fileSystem),
  downloads: createDownloads(backgroundDownloader, fileSystem, getFilesDirectory(fileSystem)),
  files: createFiles(fileSystem, platform),
  keychain: createKeychain(keychain),
  lifecycle: createLifecycle(AppState),
  links: createLinks(Linking),
  location: createLocation(geolocation, platform, systemClock),
  network: createNetwork(netInfo, serverUrl),
  notifier: createNotifier(notifyKit, platform, Linking),
  permissions: createPermissions(permissions, platform),
  screen: createScreen(keepAwake),
  sharing: createSharing(Share, fileShare, fileSystem),
  sql: createSql(sqlite, fileSystem),
};

const root = RootStore.start(device);

AppRegistry.registerComponent(settings.name, () => () => createElement(App, { root }));
