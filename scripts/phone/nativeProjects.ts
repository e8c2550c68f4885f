import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { check, checkNone, checkSame, read, ROOT, run } from './tools';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'targets'];

const APP_GROUP = 'group.app.tideline.photos';

const IOS_PERMISSIONS = {
  NSPhotoLibraryUsageDescription: 'reading the library',
  NSPhotoLibraryAddUsageDescription: 'saving cards',
  NSLocationWhenInUseUsageDescription: 'never asked for, but expo-location links the API',
  NSMotionUsageDescription: 'never asked for, but expo-location links the API',
  NSLocalNetworkUsageDescription: 'finding the dev server; a release build strips it',
};

const ANDROID_PERMISSIONS = {
  READ_MEDIA_IMAGES: 'reading the library',
  READ_MEDIA_VISUAL_USER_SELECTED: 'limited access',
  READ_EXTERNAL_STORAGE: 'reading the library on Android 11 and 12',
  WRITE_EXTERNAL_STORAGE: 'without it expo-media-library lists no albums on Android 11 and 12',
  ACCESS_MEDIA_LOCATION: 'where photos were taken',
  ACCESS_COARSE_LOCATION: 'without it expo-location names no places',
  VIBRATE: 'haptics',
  INTERNET: "development builds, and Play's billing client",
};

/** Generates the projects in a copy, so a developer's own ios/ and android/ are never touched. */
export function checkNativeProjects(project: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(ROOT, input), join(project, input), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('cli', ['prebuild', '--no-install'], project);

  checkIos(project);
  checkAndroid(project);
}

function checkIos(project: string): void {
  const xcodeProject = read(project, 'ios/Tideline.xcodeproj/project.pbxproj');
  const info = read(project, 'ios/Tideline/Info.plist');
  const usersOfAppGroup = [
    join(project, 'ios/Tideline/Tideline.entitlements'),
    join(project, 'ios/.targets/TidelineWidget/generated.entitlements'),
    join(ROOT, 'targets/favorites/WidgetList.swift'),
    join(ROOT, 'src/platform/widgetStore.ts'),
  ];

  check('iOS embeds the widget target', xcodeProject.includes('TidelineWidget.appex in Embed'));
  checkNone(
    'iOS app and widget share the App Group',
    usersOfAppGroup.filter((file) => !findAll(/(group\.[\w.]+)/g, read(file)).includes(APP_GROUP)),
  );
  check('iOS opens tideline:// links', info.includes('<string>tideline</string>'));
  checkSame('iOS links our module', linkedModules(project, 'apple'), ['store-billing']);
  checkSame(
    'iOS declares the expected permissions',
    findAll(/<key>(\w+UsageDescription)</g, info),
    Object.keys(IOS_PERMISSIONS),
  );
}

function checkAndroid(project: string): void {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  // Gradle merges the manifest of each linked module into the app's.
  const widget = read(project, 'modules/favorites-widget/android/src/main/AndroidManifest.xml');
  const properties = read(project, 'android/gradle.properties');

  checkSame('Android links our modules', linkedModules(project, 'android'), [
    'favorites-widget',
    'store-billing',
    'system-trash',
  ]);
  check(
    'Android has the widget receiver, closed to other apps',
    /<receiver[^>]*FavoritesWidgetProvider"[^>]*android:exported="false"/.test(widget),
  );
  check('Android opens tideline:// links', manifest.includes('android:scheme="tideline"'));
  check('Android backup is off', manifest.includes('android:allowBackup="false"'));
  check('Android 11 is the minimum', properties.includes('android.minSdkVersion=30'));
  checkSame(
    'Android declares the expected permissions',
    findAll(/<uses-permission [^>]*permission\.(\w+)"(?![^>]*tools:node="remove")/g, manifest),
    Object.keys(ANDROID_PERMISSIONS),
  );
}

/** Those of modules/ that Expo's autolinking hands to the native build. */
function linkedModules(project: string, platform: 'apple' | 'android'): string[] {
  const output = run('autolinking', ['resolve', '--platform', platform, '--json'], project);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  const ours = readdirSync(join(project, 'modules'));
  return modules.map(({ packageName }) => packageName).filter((name) => ours.includes(name));
}

function findAll(pattern: RegExp, text: string): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
