/** Generates both native projects in a temporary directory, and compares their permissions with those in use. */
import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from './support/paths';
import { runCommand, runScript } from './support/processes';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE up to API level 28',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // A build phase of expo-dev-client removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const PROJECT_FILES = ['app.config.ts', 'assets', 'package.json'];
const LIBRARY_MANIFEST_PATTERN = 'node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest.xml';

type PermissionAttributes = {
  'android:name': string;
  'android:maxSdkVersion'?: string;
  'tools:node'?: string;
};

async function generateProjects(projectDirectory: string): Promise<void> {
  for (const name of PROJECT_FILES) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await runCommand('expo', ['prebuild', projectDirectory, '--no-install'], { env: { CI: 'true' } });
}

async function readPermissions(manifestPath: string): Promise<PermissionAttributes[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest['uses-permission']?.map((permission) => permission.$) ?? [];
}

function describePermission(permission: PermissionAttributes): string {
  const name = permission['android:name'].replace('android.permission.', '');
  const maxSdkVersion = permission['android:maxSdkVersion'];
  return maxSdkVersion ? `${name} up to API level ${maxSdkVersion}` : name;
}

/** Merges the manifests as Gradle does: the app's entry for a permission overrides or removes a library's. */
async function listAndroidPermissions(projectDirectory: string): Promise<string[]> {
  const manifestPaths = [
    ...globSync(LIBRARY_MANIFEST_PATTERN, { cwd: ROOT_DIRECTORY }).map((file) =>
      path.join(ROOT_DIRECTORY, file),
    ),
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  ];
  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const permissionsByName = new Map(
    permissions.map((permission) => [permission['android:name'], permission]),
  );
  return [...permissionsByName.values()]
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map(describePermission)
    .sort();
}

async function listIosUsageKeys(projectDirectory: string): Promise<string[]> {
  const infoPlist = await readFile(path.join(projectDirectory, 'ios/Setfolk/Info.plist'), 'utf8');
  return (infoPlist.match(/(?<=<key>)(\w+UsageDescription\w*|UIBackgroundModes)/g) ?? []).sort();
}

runScript(async () => {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'setfolk-prebuild-'));
  try {
    await generateProjects(projectDirectory);
    assert.deepEqual(await listAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
    assert.deepEqual(await listIosUsageKeys(projectDirectory), EXPECTED_IOS_USAGE_KEYS);
    console.log(`android: ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`);
    console.log(`ios: ${EXPECTED_IOS_USAGE_KEYS.join(', ')}`);
  } finally {
    await rm(projectDirectory, { recursive: true, force: true });
  }
});
