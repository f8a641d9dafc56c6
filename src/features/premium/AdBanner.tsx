import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/useMeasuredSize';
import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { useServices } from '@/shared/services/appServices';

import { useIsPremium } from './premiumStore';

/** The free tier's ad slot. It has no height until an ad loads, or after one fails. */
export function AdBanner(): ReactNode {
  return useIsPremium() ? null : <CollapsibleBanner />;
}

function CollapsibleBanner(): ReactNode {
  const { Banner } = useServices().adSlot;
  const isForeground = useDeviceStatus((status) => status.isForeground);
  const isOnline = useDeviceStatus((status) => status.isOnline);
  const [isLoaded, setIsLoaded] = useState(false);
  const { size, onLayout } = useMeasuredSize();
  // The height is kept in the background, so that Stop does not move as the user returns to it.
  const style = isLoaded ? { minHeight: size?.height } : styles.collapsed;

  return (
    <View aria-hidden={!isLoaded} style={style} onLayout={onLayout}>
      {isForeground && (
        <Banner
          // Remounting on reconnect requests a failed ad again.
          key={String(isOnline)}
          onLoad={() => setIsLoaded(true)}
          onError={() => setIsLoaded(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
});
