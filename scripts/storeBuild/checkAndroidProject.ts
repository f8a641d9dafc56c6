import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const PLAYBACK_SERVICE_NAME = 'com.swmansion.audioapi.system.CentralizedForegroundService';

/** docs/release.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

interface GradleProject {
  sourceDir: string;
}

interface LinkedExpoModules {
  modules: { projects?: GradleProject[] }[];
}

interface LinkedReactNativeModules {
  dependencies: Record<string, { platforms: { android: GradleProject | null } }>;
}

function runAutolinking<Output>(command: string): Output {
  const commandLine = `npx expo-modules-autolinking ${command} --platform android --json`;
  return JSON.parse(execSync(commandLine, { encoding: 'utf8' }));
}

function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<LinkedExpoModules>('resolve');
  const { dependencies } = runAutolinking<LinkedReactNativeModules>('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects.map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH)).filter(existsSync);
}

/** Follows Gradle's manifest merger: the union of all manifests, less what the app removes. */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifestPath = path.join(projectDirectory, 'android/app', MANIFEST_PATH);
  const appManifest = await readAndroidManifestAsync(appManifestPath);
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  const application = getMainApplicationOrThrow(appManifest);
  const service = application.service?.find(({ $ }) => $['android:name'] === PLAYBACK_SERVICE_NAME);

  assert.deepEqual(
    {
      playbackService: { ...service?.$ },
      permissions: mergePermissions([appManifest, ...libraryManifests]),
      allowBackup: application.$['android:allowBackup'],
      backupRules: application.$['android:dataExtractionRules'],
    },
    {
      playbackService: {
        'android:name': PLAYBACK_SERVICE_NAME,
        'android:foregroundServiceType': 'mediaPlayback',
        'android:stopWithTask': 'false',
      },
      permissions: EXPECTED_PERMISSIONS,
      allowBackup: 'true',
      backupRules: undefined,
    },
  );
}
