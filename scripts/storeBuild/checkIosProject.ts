import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { LANGUAGES } from '@/shared/i18n/languages';

export function checkIosProject(projectDirectory: string): void {
  const readPlist = (fileName: string): Record<string, unknown> =>
    plist.parse(readFileSync(path.join(projectDirectory, 'ios/Barline', fileName), 'utf8'));

  const info = readPlist('Info.plist');
  assert.deepEqual(
    {
      backgroundModes: info.UIBackgroundModes,
      purposeStrings: Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
      entitlements: Object.keys(readPlist('Barline.entitlements')),
      excludesStorageFromBackup: info.RCTAsyncStorageExcludeFromBackup,
      delaysAdMeasurement: info.GADDelayAppMeasurementInit,
      tracksUsers: readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking,
      languages: info.CFBundleLocalizations,
    },
    {
      backgroundModes: ['audio'],
      purposeStrings: [
        // expo-dev-client adds this one, and a build phase that strips it from release builds.
        'NSLocalNetworkUsageDescription',
        // Required for the upload, although the app never requests the microphone.
        'NSMicrophoneUsageDescription',
      ],
      entitlements: [],
      excludesStorageFromBackup: false,
      delaysAdMeasurement: true,
      tracksUsers: false,
      languages: LANGUAGES,
    },
  );
}
