import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo, AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceStatus, DeviceStatusStore } from './deviceStatus';

/** Follows the app state, the network and reduced motion for the life of the process. */
export function createDeviceStatusStore(): DeviceStatusStore {
  // iOS reports `inactive` under Control Centre or a purchase sheet, with the app still visible.
  const store = createStore<DeviceStatus>(() => ({
    isForeground: AppState.currentState !== 'background',
    isOnline: true,
    prefersReducedMotion: false,
  }));
  AppState.addEventListener('change', (appState) =>
    store.setState({ isForeground: appState !== 'background' }),
  );
  addNetworkStateListener(({ isConnected }) => store.setState({ isOnline: isConnected !== false }));

  const setReducedMotion = (prefersReducedMotion: boolean): void =>
    store.setState({ prefersReducedMotion });
  void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  return store;
}
