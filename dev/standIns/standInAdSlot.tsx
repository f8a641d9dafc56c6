import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { AdBannerProps, AdSlot } from '@/shared/services/adSlot';

import { standInStore } from './standInStore';

function StandInBanner({ onLoad, onError }: AdBannerProps): ReactElement | null {
  const isAdFailing = useStore(standInStore, (state) => state.isAdFailing);

  useEffect(() => {
    if (isAdFailing) onError();
    else onLoad();
  }, [isAdFailing, onError, onLoad]);

  if (isAdFailing) return null;
  return (
    <View style={styles.banner}>
      <Text>Advertisement</Text>
    </View>
  );
}

export const standInAdSlot: AdSlot = {
  Banner: StandInBanner,
  hasPrivacyOptions: async () => standInStore.getState().requiresAdConsent,
  showPrivacyOptions: async () => alert('A store build shows the ad vendor’s consent form here.'),
};

const styles = StyleSheet.create({
  banner: { height: 56, alignItems: 'center', justifyContent: 'center' },
});
