import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
} from 'react-native-google-mobile-ads';

import type { AdBannerProps, AdSlot } from '@/shared/services/adSlot';

/** The app asks for no tracking permission and blocks Android's advertising id. */
const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

async function gatherConsent(): Promise<void> {
  // When the consent service cannot be reached, the choice from an earlier launch still holds.
  const consent = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
  if (!consent.canRequestAds) throw new Error('Ad consent is missing: canRequestAds is false');
}

async function initializeAds(): Promise<void> {
  await gatherConsent();
  // Otherwise an ad may reconfigure the iOS audio session and stop the click.
  MobileAds().setAudioSessionIsApplicationManaged(true);
  await MobileAds().initialize();
  // Android accepts this call only after `initialize`.
  MobileAds().setAppMuted(true);
}

export function createAdMobAdSlot(unitId: string): AdSlot {
  let initialization: Promise<boolean> | null = null;

  /** Resolves to whether ads may be requested. After a failure the next call tries again. */
  function ensureInitialized(): Promise<boolean> {
    initialization ??= initializeAds().then(
      () => true,
      () => {
        initialization = null;
        return false;
      },
    );
    return initialization;
  }

  function Banner({ onLoad, onError }: AdBannerProps): ReactElement | null {
    const [isInitialized, setIsInitialized] = useState(false);
    const handleInitialization = useEffectEvent((hasSucceeded: boolean) => {
      if (hasSucceeded) setIsInitialized(true);
      else onError();
    });

    useEffect(() => {
      void ensureInitialized().then((hasSucceeded) => handleInitialization(hasSucceeded));
    }, []);

    if (!isInitialized) return null;
    return (
      <View style={styles.container}>
        <BannerAd
          unitId={unitId}
          size={BannerAdSize.BANNER}
          requestOptions={REQUEST_OPTIONS}
          onAdLoaded={onLoad}
          onAdFailedToLoad={onError}
        />
      </View>
    );
  }

  return {
    Banner,

    async hasPrivacyOptions() {
      const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },

    async showPrivacyOptions() {
      // The form needs this launch's consent information, and without a banner there is none yet.
      await AdsConsent.requestInfoUpdate();
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
