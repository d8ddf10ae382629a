import { INVITE_PATH } from '@fishing-chart/core/api/invites';
import { SPOT_LINK_PATH } from '@fishing-chart/core/api/links';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import settings from '../../app.json';
import { dependencies } from '../../package.json';
import { fonts } from '../../src/ui/theme';
import {
  extractAll,
  listMissingPaths,
  readAppFile,
  readConstant,
  resolveAppPath,
} from '../support/appFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/nz/fishingchart/app';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function readManifest(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name) => name === 'uses-permission',
  });
  return parser.parse(readAppFile(path)).manifest;
}

const manifest = readManifest(MANIFEST_PATH);
const appGradle = readAppFile('android/app/build.gradle');
const resourcePaths = readdirSync(resolveAppPath(RESOURCE_DIRECTORY), {
  recursive: true,
  encoding: 'utf8',
});
const xmlFiles = resourcePaths
  .filter((path) => path.endsWith('.xml'))
  .map((path) => readAppFile(RESOURCE_DIRECTORY, path))
  .concat(readAppFile(MANIFEST_PATH));

it("finds every path in the app's Gradle file", () => {
  const [nodeModules] = extractAll(appGradle, /nodeModules = file\("(.+)"\)/g);
  const paths = extractAll(appGradle, /(?:file\(|hermesCommand = )"(.+?)"/g).map((path) =>
    path.replace('$nodeModules', nodeModules).replace('%OS-BIN%', 'osx-bin'),
  );
  expect(listMissingPaths('android/app', paths)).toEqual([]);
});

it('finds every path in settings.gradle', () => {
  const paths = extractAll(readAppFile('android/settings.gradle'), /includeBuild\(.(.+?).\)/g);
  expect(listMissingPaths('android', paths)).toEqual([]);
});

it('finds every field of app.json that Gradle reads', () => {
  const fields = extractAll(appGradle, /appSettings\.(\w+)/g);
  expect(Object.keys(settings)).toEqual(expect.arrayContaining(fields));
});

it("finds the theme's fonts among the assets", () => {
  const [assetDirectory] = extractAll(appGradle, /assets\.srcDir\(file\("(.+)"/g);
  const paths = Object.values(fonts).map((name) => `${assetDirectory}/fonts/${name}.ttf`);
  expect(listMissingPaths('android/app', paths)).toEqual([]);
});

it('has only well-formed XML', () => {
  expect(xmlFiles.filter((xml) => XMLValidator.validate(xml) !== true)).toEqual([]);
});

it('defines every resource that the XML or the notifier names', () => {
  const xml = xmlFiles.join('\n');
  const definedNames = [
    ...resourcePaths.map((path) => path.replace(/^([a-z]+).*[/\\](\w+)\..+/, '$1/$2')),
    ...[...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`),
  ];
  expect(definedNames).toEqual(
    expect.arrayContaining([
      // AppCompat defines those that begin with abc_.
      ...extractAll(xml, /@(\w+\/(?!abc_)\w+)/g),
      `raw/${readConstant('src/phone/notifier.ts', 'ALARM_SOUND_NAME')}`,
      `drawable/${readConstant('src/phone/notifier.ts', 'SMALL_ICON_NAME')}`,
    ]),
  );
});

it('starts the component that the entry registers', () => {
  expect(readAppFile(SOURCE_DIRECTORY, 'MainActivity.kt')).toContain(`= "${settings.name}"`);
});

it('creates the alarm channel that the notifier uses', () => {
  expect(readConstant(`${SOURCE_DIRECTORY}/MainApplication.kt`, 'ALARM_CHANNEL_ID')).toBe(
    readConstant('src/phone/notifier.ts', 'ALARM_CHANNEL_ID'),
  );
});

it('registers the wake lock that keeps timers running with the screen off', () => {
  expect(readAppFile(SOURCE_DIRECTORY, 'MainApplication.kt')).toContain(
    'addReactInstanceEventListener(HeadlessTaskWakeLock(this))',
  );
});

it("claims spot links and invites on the server's host", () => {
  const filter = manifest.application.activity['intent-filter'].find((each) => each.autoVerify);
  expect(filter.data).toEqual([
    { scheme: 'https' },
    { host: '${serverHost}' },
    { pathPrefix: SPOT_LINK_PATH },
    { pathPrefix: INVITE_PATH },
  ]);
});

it("has only the expected permissions once the npm libraries' manifests are merged", () => {
  const entries = Object.keys(dependencies)
    .map((name) => resolveAppPath('../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map(readManifest)
    .concat(manifest)
    .flatMap((each) => each['uses-permission'] ?? []);
  const permissions = new Set<string>();
  for (const { name, node } of entries) {
    if (node === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RUN_USER_INITIATED_JOBS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});
