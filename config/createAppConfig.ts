import type { ExpoConfig } from 'expo/config';

import { PRIVACY_MANIFEST } from './privacyManifest';
import { assertStoreIdentifiers, type Environment } from './storeIdentifiers';
import { version } from '../package.json';
import { LANGUAGES } from '../src/shared/i18n/languages';
import { DARK_COLORS, LIGHT_COLORS } from '../src/shared/theme/tokens';

const DEVELOPMENT_APPLICATION_ID = 'com.example.barline';

/** Google's published sample ids. The ad SDK crashes at launch without an app id, even unused. */
const SAMPLE_ADMOB_APP_IDS = {
  ios: 'ca-app-pub-3940256099942544~1458002511',
  android: 'ca-app-pub-3940256099942544~3347511713',
};

/** Permissions that Expo's template or a dependency may add, and that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
  'android.permission.ACCESS_WIFI_STATE',
  // A media notification is exempt from this permission.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
];

function listPlugins(environment: Environment, assetDirectory: string): ExpoConfig['plugins'] {
  const plugins: ExpoConfig['plugins'] = [
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        // Never shown. App Store Connect requires it, as the library links `requestRecordPermission`.
        iosMicrophonePermission: 'Barline does not use the microphone.',
        androidForegroundService: true,
        androidFSTypes: ['mediaPlayback'],
        // Android calls `onTaskRemoved`, which stops the click (see patches/), only when false.
        androidFSStopWithTask: false,
        // The app decodes no audio file, and with decoders the build downloads unchecked binaries.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        iosAppId: environment.ADMOB_IOS_APP_ID || SAMPLE_ADMOB_APP_IDS.ios,
        androidAppId: environment.ADMOB_ANDROID_APP_ID || SAMPLE_ADMOB_APP_IDS.android,
        delayAppMeasurementInit: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-light.png`,
        imageWidth: 200,
        backgroundColor: LIGHT_COLORS.background,
        dark: {
          image: `${assetDirectory}/splash-dark.png`,
          backgroundColor: DARK_COLORS.background,
        },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    // This plugin's Android backup rules would leave out AsyncStorage, and with it the setlists.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-iap',
  ];

  // This plugin only uploads source maps, and a failed upload fails the iOS build.
  if (environment.SENTRY_AUTH_TOKEN) {
    const { SENTRY_ORG: organization, SENTRY_PROJECT: project } = environment;
    plugins.push(['@sentry/react-native/expo', { organization, project }]);
  }
  return plugins;
}

export function createAppConfig(environment: Environment, assetDirectory: string): ExpoConfig {
  if (environment.REQUIRE_STORE_IDENTIFIERS === 'true') assertStoreIdentifiers(environment);

  return {
    name: 'Barline',
    slug: 'barline',
    version,
    scheme: 'barline',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: environment.APPLE_BUNDLE_ID || DEVELOPMENT_APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      // AsyncStorage holds the setlists, and by default it opts out of iCloud backups.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: environment.GOOGLE_PACKAGE_NAME || DEVELOPMENT_APPLICATION_ID,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        // Android tints a themed icon from its alpha channel alone.
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: DARK_COLORS.background,
      },
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png` },
    plugins: listPlugins(environment, assetDirectory),
    experiments: { reactCompiler: true },
    extra: { eas: { projectId: environment.EAS_PROJECT_ID || undefined } },
  };
}
