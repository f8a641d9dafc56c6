import { PERSISTED_ENTITLEMENT } from '@/features/premium/entitlementCache';
import type { Billing } from '@/shared/services/billing';
import type { DocumentStorage } from '@/shared/storage/documentStorage';

import { setOrderStatus } from './standIns/standInState';
import { standInStore } from './standIns/standInStore';

export interface LaunchOptions {
  /** The host that serves the app, and so also the dev sync server. */
  devHost: string;
  grantsPremium: boolean;
  seedsSample: boolean;
  showsPanel: boolean;
  /** Null keeps the value of the previous launch. */
  account: string | null;
  /** Null keeps the value of the previous launch. */
  syncPort: number | null;
}

/** Leaves the install as a completed purchase does, so that the first frame is premium. */
async function grantPremium(billing: Billing, storage: DocumentStorage): Promise<void> {
  standInStore.setState({ isStoreOffline: false });
  setOrderStatus(standInStore, 'purchased');
  await storage.writeDocuments([[PERSISTED_ENTITLEMENT.key, await billing.restore()]]);
}

/** Applies the launch options that must be in storage before the app reads it. */
export async function prepareInstall(
  options: LaunchOptions,
  billing: Billing,
  storage: DocumentStorage,
): Promise<void> {
  if (options.grantsPremium) await grantPremium(billing, storage);
}
