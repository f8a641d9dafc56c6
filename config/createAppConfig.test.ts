import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, test } from 'vitest';

import { createAppConfig } from './createAppConfig';
import { STORE_IDENTIFIERS } from './storeIdentifiers';
import easConfig from '../eas.json';

const VALID_IDENTIFIERS = {
  EAS_PROJECT_ID: '0b6f4c1e-5a52-4a43-9d0c-1f0f6f0e2a11',
  APPLE_BUNDLE_ID: 'org.example.barline-ios',
  GOOGLE_PACKAGE_NAME: 'org.example.barline',
  EXPO_PUBLIC_UNLOCK_PRODUCT_ID: 'barline.unlock',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~1111111111',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~2222222222',
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: 'ca-app-pub-1111111111111111/3333333333',
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/4444444444',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.org/1',
  SENTRY_ORG: 'example',
  SENTRY_PROJECT: 'barline',
  SENTRY_AUTH_TOKEN: 'secret-upload-token',
  EXPO_PUBLIC_SYNC_URL: 'https://sync.example.org',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.org/privacy',
};

const createProfileConfig = (profile, identifiers) =>
  createAppConfig({ ...easConfig.build[profile].env, ...identifiers }, './assets');

const createStoreConfig = (overrides = {}) =>
  createProfileConfig('store', { ...VALID_IDENTIFIERS, ...overrides });

describe('the store profile', () => {
  test('uses the given identifiers', () => {
    const config = createStoreConfig();

    expect(config.ios.bundleIdentifier).toBe('org.example.barline-ios');
    expect(config.android.package).toBe('org.example.barline');
    expect(config.plugins).toContainEqual([
      'react-native-google-mobile-ads',
      expect.objectContaining({
        iosAppId: VALID_IDENTIFIERS.ADMOB_IOS_APP_ID,
        androidAppId: VALID_IDENTIFIERS.ADMOB_ANDROID_APP_ID,
      }),
    ]);
  });

  test.each(Object.keys(VALID_IDENTIFIERS))('fails without %s, and names it', (name) => {
    expect(() => createStoreConfig({ [name]: undefined })).toThrow(`- ${name} is not set`);
  });

  test('names every empty identifier in one error', () => {
    expect(() => createStoreConfig({ APPLE_BUNDLE_ID: '', SENTRY_ORG: '' })).toThrow(
      '- APPLE_BUNDLE_ID is not set\n- SENTRY_ORG is not set',
    );
  });

  test.each([
    ['ADMOB_IOS_APP_ID', VALID_IDENTIFIERS.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID, 'an app id'],
    ['EXPO_PUBLIC_SYNC_URL', 'http://sync.example.org', 'an https:// URL'],
  ])('refuses %s=%s', (name, value, expectedFormat) => {
    expect(() => createStoreConfig({ [name]: value })).toThrow(`${name} must be ${expectedFormat}`);
  });

  test('keeps the Sentry token out of the config, which ships with the app', () => {
    expect(JSON.stringify(createStoreConfig())).not.toContain(VALID_IDENTIFIERS.SENTRY_AUTH_TOKEN);
  });
});

test('the development profile needs no identifier', () => {
  expect(createProfileConfig('development', {}).android.package).toBe('com.example.barline');
});

test('.env.example lists exactly the identifiers of a store build', () => {
  const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

  expect(Object.keys(example).sort()).toEqual(Object.keys(STORE_IDENTIFIERS).sort());
});
