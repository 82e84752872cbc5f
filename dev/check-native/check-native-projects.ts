import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY, runExpo } from './run-expo';

const PROJECT_FILES = ['package.json', 'app.json', 'assets', 'locales'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // expo-notifications restores its notifications after a reboot.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const ANDROID_PERMISSION =
  /<uses-permission\s[^>]*?android:name="(?:android\.permission\.)?([^"]+)"/g;
const REMOVED_ANDROID_PERMISSION =
  /android:name="(?:android\.permission\.)?([^"]+)"[^>]*tools:node="remove"/g;

const EXPECTED_IOS_PERMISSIONS = [
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key for Metro, and its build phase removes it from release builds. */
const DEBUG_ONLY_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1)).sort();
}

async function readLibraryManifests(): Promise<string[]> {
  const { dependencies } = JSON.parse(
    await readFile(join(MOBILE_DIRECTORY, 'package.json'), 'utf8'),
  );
  const paths = Object.keys(dependencies).map((name) =>
    join(NODE_MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'),
  );
  return Promise.all(paths.filter(existsSync).map((path) => readFile(path, 'utf8')));
}

/** Gradle merges the libraries' permissions into the app's, except those that the app removes. */
async function checkAndroidPermissions(androidDirectory: string): Promise<void> {
  const manifest = await readFile(
    join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const allManifests = [manifest, ...(await readLibraryManifests())].join('\n');
  const removedPermissions = findCaptures(manifest, REMOVED_ANDROID_PERMISSION);
  const permissions = [...new Set(findCaptures(allManifests, ANDROID_PERMISSION))].filter(
    (permission) => !removedPermissions.includes(permission),
  );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  console.log(`android: ${permissions.join(', ')}`);
}

async function checkIosPermissions(targetDirectory: string): Promise<void> {
  const infoPlist = await readFile(join(targetDirectory, 'Info.plist'), 'utf8');
  const permissions = findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g).filter(
    (permission) => permission !== DEBUG_ONLY_IOS_PERMISSION,
  );
  assert.deepEqual(permissions, EXPECTED_IOS_PERMISSIONS);

  for (const language of ['de', 'en']) {
    const stringsPath = join(targetDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
    const strings = await readFile(stringsPath, 'utf8');
    const explainedPermissions = findCaptures(strings, /^"?(\w+UsageDescription)"? = ".+";$/gm);
    assert.deepEqual(explainedPermissions, permissions, `${stringsPath} lacks an explanation`);
  }
  console.log(`ios: ${permissions.join(', ')}`);
}

export async function checkNativeProjects(projectDirectory: string): Promise<void> {
  // `expo prebuild` writes into its project and edits package.json, so it runs on a copy.
  for (const name of PROJECT_FILES) {
    await cp(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await symlink(NODE_MODULES_DIRECTORY, join(projectDirectory, 'node_modules'));
  const templatePath = join(NODE_MODULES_DIRECTORY, 'expo/template.tgz');
  await runExpo(projectDirectory, ['prebuild', '--no-install', '--template', templatePath]);

  await checkAndroidPermissions(join(projectDirectory, 'android'));
  await checkIosPermissions(join(projectDirectory, 'ios/Einkehr'));
}
