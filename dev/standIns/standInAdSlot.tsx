import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import type { AdBannerProps, AdSlot } from '@/shared/services/adSlot';
import { createThemedStyles } from '@/shared/theme/theme';

import { standInStore } from './standInStore';

function StandInBanner({ onLoad, onError }: AdBannerProps): ReactNode {
  const styles = useStyles();
  const isAdFailing = useStore(standInStore, (state) => state.isAdFailing);

  useEffect(() => {
    if (isAdFailing) onError();
    else onLoad();
  }, [isAdFailing, onError, onLoad]);

  if (isAdFailing) return null;
  return (
    <View style={styles.banner}>
      <Text variant="caption" color="muted">
        Advertisement
      </Text>
    </View>
  );
}

export const standInAdSlot: AdSlot = {
  Banner: StandInBanner,
  hasPrivacyOptions: async () => standInStore.getState().requiresAdConsent,
  showPrivacyOptions: async () => alert('A store build shows the ad vendor’s consent form here.'),
};

const useStyles = createThemedStyles((colors) => ({
  banner: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
}));
