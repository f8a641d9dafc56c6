import { createStoreContext, type ReadonlyStore } from '../store/createStoreContext';

export interface DeviceStatus {
  isForeground: boolean;
  isOnline: boolean;
  prefersReducedMotion: boolean;
}

export type DeviceStatusStore = ReadonlyStore<DeviceStatus>;

export const [DeviceStatusContext, , useDeviceStatus] =
  createStoreContext<DeviceStatusStore>('DeviceStatus');
