import type { StoreApi } from 'zustand/vanilla';

import type { PurchaseOutcome } from '@/shared/services/billing';

interface Order {
  status: 'purchased' | 'pending' | 'refunded';
  orderedAt: string;
}

/** The state of the simulated services. It belongs to no install, so a reinstall keeps it. */
export interface StandInState {
  /** The signed-in app store account, which is also the sync account. */
  account: string;
  ordersByAccount: Record<string, Order>;
  nextPurchaseOutcome: PurchaseOutcome['status'];
  isStoreOffline: boolean;
  isAdFailing: boolean;
  requiresAdConsent: boolean;
  syncPort: number;
}

export type StandInStore = StoreApi<StandInState>;

export const DEFAULT_STAND_IN_STATE: StandInState = {
  account: 'musician',
  ordersByAccount: {},
  nextPurchaseOutcome: 'purchased',
  isStoreOffline: false,
  isAdFailing: false,
  requiresAdConsent: false,
  syncPort: 8787,
};

export function selectOrder(state: StandInState): Order | undefined {
  return state.ordersByAccount[state.account];
}

export function setOrderStatus(store: StandInStore, status: Order['status']): void {
  const { account, ordersByAccount } = store.getState();
  const order: Order = { status, orderedAt: new Date().toISOString() };
  store.setState({ ordersByAccount: { ...ordersByAccount, [account]: order } });
}
