import type { ExpoConfig } from 'expo/config';

const APP_FUNCTIONALITY = 'NSPrivacyCollectedDataTypePurposeAppFunctionality';
const ANALYTICS = 'NSPrivacyCollectedDataTypePurposeAnalytics';

/** What the app itself collects. The ad and Sentry SDKs carry manifests of their own. */
const COLLECTED_DATA = [
  // Diagnostics. Apple counts data as linked when it is stored under an id, even a random one.
  { type: 'NSPrivacyCollectedDataTypeDeviceID', purpose: ANALYTICS },
  { type: 'NSPrivacyCollectedDataTypeProductInteraction', purpose: ANALYTICS },
  { type: 'NSPrivacyCollectedDataTypeCrashData', purpose: APP_FUNCTIONALITY },
  { type: 'NSPrivacyCollectedDataTypeOtherDiagnosticData', purpose: APP_FUNCTIONALITY },
  // Sync: the account made from the receipt, and the synced records.
  { type: 'NSPrivacyCollectedDataTypeUserID', purpose: APP_FUNCTIONALITY },
  { type: 'NSPrivacyCollectedDataTypePurchaseHistory', purpose: APP_FUNCTIONALITY },
  { type: 'NSPrivacyCollectedDataTypeOtherUserContent', purpose: APP_FUNCTIONALITY },
];

/** The reason codes that React Native and the Expo modules give for their use of each API. */
const REASONS_BY_API = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose }) => ({
    NSPrivacyCollectedDataType: type,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [purpose],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([api, reasons]) => ({
    NSPrivacyAccessedAPIType: api,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
