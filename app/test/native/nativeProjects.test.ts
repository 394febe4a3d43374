import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { APP_DIRECTORY, createOutputDirectory, runReactNative } from './reactNativeCli';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const CROSS_PLATFORM_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const codegenDirectory = createOutputDirectory();

function readAppFile(filePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
}

function listFiles(directory: string): string[] {
  return readdirSync(path.resolve(APP_DIRECTORY, directory), { recursive: true, encoding: 'utf8' });
}

/** Returns the first group of each match, and fails if `pattern` no longer matches anything. */
function getMatches(text: string, pattern: RegExp): string[] {
  expect(text).toMatch(pattern);
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function findMissingPaths(baseDirectory: string, paths: string[]): string[] {
  return paths.filter((namedPath) => !existsSync(path.join(APP_DIRECTORY, baseDirectory, namedPath)));
}

it.each([
  ['android', CROSS_PLATFORM_LIBRARIES],
  ['ios', [...CROSS_PLATFORM_LIBRARIES, '@react-native-community/push-notification-ios']],
])('autolinks the native libraries on %s', async (platform, expectedNames) => {
  const { dependencies } = JSON.parse(await runReactNative(['config']));

  const linkedNames = Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);

  expect(linkedNames.toSorted()).toEqual(expectedNames.toSorted());
});

it.each([
  ['android', 'NativeLocationModuleSpec.java'],
  ['ios', 'RCTAppDependencyProvider.mm'],
])('generates the native interfaces for %s', async (platform, expectedFileName) => {
  await runReactNative(['codegen', '--platform', platform, '--outputPath', codegenDirectory]);

  expect(listFiles(codegenDirectory).map((filePath) => path.basename(filePath))).toContain(expectedFileName);
});

it.each([
  ['android/settings.gradle', /includeBuild\(["'](.+?)["']\)/g, 'android'],
  ['android/app/build.gradle', /file\("(.+?)"\)/g, 'android/app'],
  ['ios/Podfile', /^node_require\('(.+)'\)/gm, '../node_modules'],
  [`ios/${appName}/Info.plist`, /<string>(.+\.ttf)</g, 'assets/native/fonts'],
  [`ios/${appName}.xcodeproj/project.pbxproj`, /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g, 'ios'],
  ...['AppIcon.appiconset', 'Logo.imageset']
    .map((name) => `ios/${appName}/Images.xcassets/${name}`)
    .map((directory) => [`${directory}/Contents.json`, /"filename": "(.+?)"/g, directory] as const),
])('finds every path that %s names', (filePath, pattern, baseDirectory) => {
  expect(findMissingPaths(baseDirectory, getMatches(readAppFile(filePath), pattern))).toEqual([]);
});

it.each([
  [`${ANDROID_SOURCE_DIRECTORY}/java/be/publictransport/app/MainActivity.kt`, /ComponentName.* = "(.+)"/g],
  [`ios/${appName}/SceneDelegate.swift`, /withModuleName: "(.+)"/g],
])('starts the component that index.js registers in %s', (filePath, pattern) => {
  expect(getMatches(readAppFile(filePath), pattern)).toEqual([appName]);
});

it('finds every file of the Xcode project', () => {
  const project = xcode
    .project(path.join(APP_DIRECTORY, `ios/${appName}.xcodeproj/project.pbxproj`))
    .parseSync();

  const sourcePaths = Object.values(project.pbxFileReferenceSection())
    // CocoaPods generates the xcconfig files.
    .filter(
      ({ sourceTree, lastKnownFileType }) =>
        sourceTree === '"<group>"' && lastKnownFileType !== 'text.xcconfig',
    )
    .map((reference) => reference.path.replaceAll('"', ''));

  expect(sourcePaths).toContain(`${appName}/AppDelegate.swift`);
  expect(findMissingPaths('ios', sourcePaths)).toEqual([]);
});

describe('the Android project', () => {
  const sourcePaths = listFiles(ANDROID_SOURCE_DIRECTORY);
  const xmlText = sourcePaths
    .filter((filePath) => filePath.endsWith('.xml'))
    .map((filePath) => readAppFile(`${ANDROID_SOURCE_DIRECTORY}/${filePath}`))
    .join('\n');

  function isResourceDefined(reference: string): boolean {
    const [type, name] = reference.split('/');
    const isFile = sourcePaths.some(
      (filePath) => filePath.startsWith(`res/${type}`) && path.parse(filePath).name === name,
    );
    return isFile || xmlText.includes(`<${type} name="${name}"`);
  }

  it('defines every resource that it refers to', () => {
    // The abc_ resources belong to AppCompat.
    const references = getMatches(xmlText, /@(\w+\/(?!abc_)\w+)/g);

    expect(references.filter((reference) => !isResourceDefined(reference))).toEqual([]);
  });

  it('defines the icon that notifications name', () => {
    const payloadSource = readAppFile('src/platform/notifications/androidPayloads.ts');

    expect(isResourceDefined(`drawable/${getMatches(payloadSource, /smallIcon: '(\w+)'/g)[0]}`)).toBe(true);
  });

  it("has the manifest's classes in its namespace", () => {
    const [namespace] = getMatches(readAppFile('android/app/build.gradle'), /namespace "(.+)"/g);
    const fileNames = getMatches(xmlText, /android:name="\.(\w+)"/g).map((className) => `${className}.kt`);

    expect(
      findMissingPaths(`${ANDROID_SOURCE_DIRECTORY}/java/${namespace.replaceAll('.', '/')}`, fileNames),
    ).toEqual([]);
  });
});
