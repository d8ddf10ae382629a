import { readdirSync } from 'node:fs';
import plist from 'plist';
import { expect, it } from 'vitest';
import xcode from 'xcode';
import settings from '../../app.json';
import { fonts } from '../../src/ui/theme';
import {
  extractAll,
  listMissingPaths,
  readAppFile,
  readConstant,
  resolveAppPath,
} from '../support/appFiles';

const PROJECT_PATH = 'ios/FishingChart.xcodeproj/project.pbxproj';
const CATALOG_DIRECTORY = 'ios/FishingChart/Images.xcassets';

const { objects } = xcode.project(resolveAppPath(PROJECT_PATH)).parseSync().hash.project;
const projectText = readAppFile(PROJECT_PATH);
const podfile = readAppFile('ios/Podfile');
const readPlist = (name: string) => plist.parse(readAppFile('ios/FishingChart', name));
const info = readPlist('Info.plist');

/** The parser keeps each object's comment beside it as a string, and a value's quotes. */
const listObjects = (type: string) => Object.values(objects[type]).filter((value) => value.isa);
const getPath = (fileReference) => fileReference.path.replaceAll('"', '');

function listPhasePaths(phaseType: string): string[] {
  return listObjects(phaseType)[0].files.map(({ value }) =>
    getPath(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]),
  );
}

it('defines every object that the project refers to', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);
  expect(definedIds).toEqual(expect.arrayContaining(extractAll(projectText, /\b([\dA-F]{24})\b/g)));
});

it('finds every file of the project that CocoaPods does not generate', () => {
  const paths = listObjects('PBXFileReference')
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(getPath)
    .filter((path) => !path.startsWith('Target Support Files/'));
  expect(paths).toContain('FishingChart/Info.plist');
  expect(listMissingPaths('ios', paths)).toEqual([]);
});

it.each([
  ['build settings', projectText, /_(?:FILE|ENTITLEMENTS|HEADER) = "?(\w+\/.+?)"?;/g, 'ios'],
  ['scripts', projectText, /\$SRCROOT\/([\w./-]+)/g, 'ios'],
  [
    "React Native's scripts",
    projectText,
    /NATIVE_PATH\/([\w./-]+)/g,
    '../node_modules/react-native',
  ],
  ["the Podfile's imports", podfile, /require_from_node\('(.+)'\)/g, '../node_modules'],
  ["the Podfile's settings", podfile, /File\.join\(__dir__, '(.+?)'/g, 'ios'],
  ['.xcode.env', readAppFile('ios/.xcode.env'), /ENTRY_FILE=(.+)/g, '.'],
])('finds every path in %s', (_, text, pattern, directory) => {
  expect(listMissingPaths(directory, extractAll(text, pattern))).toEqual([]);
});

it.each(['AppIcon.appiconset', 'SplashLogo.imageset'])('finds every image of %s', (setName) => {
  const directory = `${CATALOG_DIRECTORY}/${setName}`;
  const fileNames = extractAll(readAppFile(directory, 'Contents.json'), /"filename": "(.+)"/g);
  expect(listMissingPaths(directory, fileNames)).toEqual([]);
});

it('finds every field of app.json that the Podfile reads', () => {
  const fields = extractAll(podfile, /app_settings\.fetch\('(\w+)'\)/g);
  expect(Object.keys(settings)).toEqual(expect.arrayContaining(fields));
});

it('compiles every Swift file', () => {
  const swiftPaths = readdirSync(resolveAppPath('ios/FishingChart'))
    .filter((name) => name.endsWith('.swift'))
    .map((name) => `FishingChart/${name}`);
  expect(listPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(swiftPaths.sort());
});

it('bundles the resources that are loaded by name', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...readdirSync(resolveAppPath('assets'), { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map(({ name }) => `../assets/${name}`),
      `FishingChart/${readConstant('src/phone/notifier.ts', 'ALARM_SOUND_NAME')}.wav`,
      `FishingChart/${info.UILaunchStoryboardName}.storyboard`,
      'FishingChart/PrivacyInfo.xcprivacy',
    ]),
  );
});

it("registers the theme's fonts", () => {
  expect(info.UIAppFonts).toEqual(Object.values(fonts).map((name) => `fonts/${name}.ttf`));
});

it('starts the component that the entry registers', () => {
  const source = readAppFile('ios/FishingChart/SceneDelegate.swift');
  expect(source).toContain(`withModuleName: "${settings.name}"`);
});

it("has the usage description that each of the Podfile's permission handlers requires", () => {
  const [handlerNames] = extractAll(podfile, /setup_permissions\(%w\[(.+)]/g);
  const handlerSource = handlerNames
    .split(' ')
    .map((name) =>
      readAppFile(
        `../node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
      ),
    )
    .join('\n');
  const requiredKeys = extractAll(handlerSource, /@"(NS\w+UsageDescription\w*)"/g);
  expect(Object.keys(info)).toEqual(expect.arrayContaining(requiredKeys));
});

it('runs in the background for location only', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

it('allows no cleartext traffic to the internet', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it("is entitled to the server's links and to time-sensitive alarms", () => {
  expect(readPlist('FishingChart.entitlements')).toEqual({
    'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

it('declares no tracking in the privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  const trackingFlags = manifest.NSPrivacyCollectedDataTypes.map(
    (type) => type.NSPrivacyCollectedDataTypeTracking,
  );
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(new Set(trackingFlags)).toEqual(new Set([false]));
});
