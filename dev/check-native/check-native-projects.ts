import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY, runExpo } from './run-expo';

const PROJECT_FILES = ['package.json', 'app.json', 'assets', 'locales'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
];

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

async function checkAndroidPermissions(androidDirectory: string): Promise<void> {
  const manifest = await readFile(
    join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const permissions = findCaptures(
    manifest,
    /<uses-permission(?![^>]*tools:node="remove") android:name="(?:android\.permission\.)?([^"]+)"/g,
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
