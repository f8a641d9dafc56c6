import { createStore } from 'zustand/vanilla';

import type { DeviceStatusStore } from '@/shared/device/deviceStatus';
import type { Billing, Entitlement } from '@/shared/services/billing';
import type { DocumentStorage } from '@/shared/storage/documentStorage';
import { loadState, persistState } from '@/shared/storage/persistedState';
import { createStoreContext, type ReadonlyStore } from '@/shared/store/createStoreContext';

import { PERSISTED_ENTITLEMENT } from './entitlementCache';

interface PremiumState {
  isPremium: boolean;
  entitlement: Entitlement;
}

export type PurchaseResult = 'unlocked' | 'pending' | 'cancelled' | 'unavailable';
export type RestoreResult = 'unlocked' | 'nothingToRestore' | 'unavailable';

/** No action rejects, and an unreachable app store never changes the entitlement. */
export interface PremiumStore extends ReadonlyStore<PremiumState> {
  purchaseUnlock: () => Promise<PurchaseResult>;
  restorePurchase: () => Promise<RestoreResult>;
  /** Queries the app store, which is the only way to learn of a refund. */
  refreshEntitlement: () => Promise<void>;
}

interface PremiumDependencies {
  billing: Billing;
  storage: DocumentStorage;
  deviceStatus: DeviceStatusStore;
}

function createState(entitlement: Entitlement): PremiumState {
  return { isPremium: entitlement.premium, entitlement };
}

/** Resolves with the cached entitlement, without waiting for the app store. */
export async function createPremiumStore({
  billing,
  storage,
  deviceStatus,
}: PremiumDependencies): Promise<PremiumStore> {
  const cachedEntitlement = await loadState(storage, PERSISTED_ENTITLEMENT);
  const store = createStore(() => createState(cachedEntitlement));
  persistState(storage, PERSISTED_ENTITLEMENT, store, (state) => state.entitlement);

  function setEntitlement(entitlement: Entitlement): void {
    store.setState(createState(entitlement));
  }

  async function purchaseUnlock(): Promise<PurchaseResult> {
    const outcome = await billing.purchase().catch(() => null);
    if (outcome === null) return 'unavailable';
    if (outcome.status !== 'purchased') return outcome.status;
    setEntitlement(outcome.entitlement);
    return 'unlocked';
  }

  async function restorePurchase(): Promise<RestoreResult> {
    const entitlement = await billing.restore().catch(() => null);
    if (entitlement === null) return 'unavailable';
    setEntitlement(entitlement);
    return entitlement.premium ? 'unlocked' : 'nothingToRestore';
  }

  async function refreshEntitlement(): Promise<void> {
    const stateBeforeQuery = store.getState();
    const entitlement = await billing.currentEntitlement().catch(() => null);
    // Closing Android's purchase sheet foregrounds the app, so this query can race the purchase.
    const isStale = store.getState() !== stateBeforeQuery;
    if (entitlement !== null && !isStale) setEntitlement(entitlement);
  }

  billing.subscribeToPurchases(setEntitlement);
  deviceStatus.subscribe((status, previous) => {
    const canQuery = status.isForeground && status.isOnline;
    const couldQuery = previous.isForeground && previous.isOnline;
    if (canQuery && !couldQuery) void refreshEntitlement();
  });
  void refreshEntitlement();

  return { ...store, purchaseUnlock, restorePurchase, refreshEntitlement };
}

export const [PremiumContext, usePremium, usePremiumState] =
  createStoreContext<PremiumStore>('Premium');

export function useIsPremium(): boolean {
  return usePremiumState((state) => state.isPremium);
}
