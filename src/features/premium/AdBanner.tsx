import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { useServices } from '@/shared/services/appServices';

import { useIsPremium } from './premiumStore';

/** The free tier's ad slot. A failed ad is requested again on reconnect or foreground. */
export function AdBanner(): ReactNode {
  const isPremium = useIsPremium();
  const isForeground = useDeviceStatus((status) => status.isForeground);
  const isOnline = useDeviceStatus((status) => status.isOnline);

  return !isPremium && isForeground && isOnline ? <CollapsibleBanner /> : null;
}

function CollapsibleBanner(): ReactNode {
  const { Banner } = useServices().adSlot;
  const [isLoaded, setIsLoaded] = useState(false);

  // The banner stays mounted after an error, so that the vendor's own refresh can fill it.
  return (
    <View aria-hidden={!isLoaded} style={!isLoaded && styles.collapsed}>
      <Banner onLoad={() => setIsLoaded(true)} onError={() => setIsLoaded(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
});
