import { Platform } from 'react-native';

import type { AppServices } from '@/shared/services/appServices';

import { createAdMobAdSlot } from './createAdMobAdSlot';
import { createSentryDiagnostics } from './createSentryDiagnostics';
import { createStoreBilling } from './createStoreBilling';
import { unavailableAdSlot, unavailableBilling } from './unavailableServices';

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles the app. */
export function createStoreServices(): Omit<AppServices, 'subscribeToInterruptions'> {
  const productId = process.env.EXPO_PUBLIC_UNLOCK_PRODUCT_ID;
  const bannerUnitId = Platform.select({
    ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
    android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
  });

  return {
    billing: productId ? createStoreBilling(productId) : unavailableBilling,
    adSlot: bannerUnitId ? createAdMobAdSlot(bannerUnitId) : unavailableAdSlot,
    diagnostics: createSentryDiagnostics(process.env.EXPO_PUBLIC_SENTRY_DSN),
    syncUrl: process.env.EXPO_PUBLIC_SYNC_URL || null,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || undefined,
  };
}
