import type { StoreReceipt } from '../records/syncProtocol';

export interface Entitlement {
  premium: boolean;
  productId: string;
  purchasedAt: string | null;
  lastVerified: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/**
 * The app store's billing for the one-time unlock. Every call rejects when the store cannot
 * answer, so `premium: false` is always a confirmed result.
 */
export interface Billing {
  /** Resolves to the price as the store formats it. */
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  /** Resolves to the proof of purchase for the sync server, or null when nothing is owned. */
  getReceipt(): Promise<StoreReceipt | null>;
  /** Reports a purchase that completes outside `purchase()`. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (entitlement: Entitlement) => void): () => void;
}
