import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';

import type { Billing, Entitlement, PurchaseOutcome } from '@/shared/services/billing';

import { isOwnedPurchase, isPendingPurchase, runPurchaseFlow } from './purchaseFlow';

/** Google refunds a purchase that is not acknowledged within three days. Repeating it is harmless. */
function acknowledgePurchase(purchase: Purchase): void {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  // A failure must not withhold the unlock. The next query of the purchases tries again.
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

/** Sells the one-time unlock `productId` through the App Store or Google Play. */
export function createStoreBilling(productId: string): Billing {
  const purchaseListeners = new Set<(entitlement: Entitlement) => void>();
  let connection: Promise<boolean> | null = null;

  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection returned false');
      return await operation();
    } catch (error) {
      // Google Play can drop the connection at any time, so the next call opens it again.
      connection = null;
      throw error;
    }
  }

  function createEntitlement(purchase: Purchase | undefined): Entitlement {
    return {
      premium: purchase !== undefined,
      productId,
      purchasedAt: purchase ? new Date(purchase.transactionDate).toISOString() : null,
      lastVerified: new Date().toISOString(),
    };
  }

  async function fetchPrice(): Promise<string> {
    const products = await fetchProducts({ skus: [productId], type: 'in-app' });
    const product = products?.[0];
    if (!product) throw new Error(`The store returned no product for productId "${productId}"`);
    return product.displayPrice;
  }

  async function findOwnedPurchase(): Promise<Purchase | undefined> {
    const purchases = await getAvailablePurchases();
    const ownedPurchase = purchases.find((purchase) => isOwnedPurchase(purchase, productId));
    if (ownedPurchase) acknowledgePurchase(ownedPurchase);
    else await assertStoreReachable();
    return ownedPurchase;
  }

  /** Offline, the stores answer from a cache that may be empty, which would look like a refund. */
  async function assertStoreReachable(): Promise<void> {
    const { isInternetReachable } = await getNetworkStateAsync();
    if (!isInternetReachable) throw new Error('An empty purchase list is unconfirmed offline');
    await fetchPrice();
  }

  async function restoreEntitlement(): Promise<Entitlement> {
    const knownPurchase = await findOwnedPurchase();
    if (knownPurchase) return createEntitlement(knownPurchase);
    // Only as a last resort, because on iOS this asks for the account's password.
    await restorePurchases();
    return createEntitlement(await findOwnedPurchase());
  }

  async function purchaseProduct(): Promise<PurchaseOutcome> {
    const result = await runPurchaseFlow(productId);
    if (result.status === 'purchased') {
      acknowledgePurchase(result.purchase);
      return { status: 'purchased', entitlement: createEntitlement(result.purchase) };
    }
    if (result.status !== 'alreadyOwned') return { status: result.status };

    // Google Play also reports already-owned while an earlier payment is pending.
    const purchases = await getAvailablePurchases();
    if (purchases.some((purchase) => isPendingPurchase(purchase, productId))) {
      return { status: 'pending' };
    }

    const entitlement = await restoreEntitlement();
    if (!entitlement.premium) throw new Error('The store reported already-owned, but no purchase');
    return { status: 'purchased', entitlement };
  }

  // Registered before connecting, when the store delivers what completed while the app was closed.
  purchaseUpdatedListener((purchase) => {
    if (!isOwnedPurchase(purchase, productId)) return;
    acknowledgePurchase(purchase);
    purchaseListeners.forEach((listener) => listener(createEntitlement(purchase)));
  });

  return {
    getPrice: () => runConnected(fetchPrice),
    purchase: () => runConnected(purchaseProduct),
    restore: () => runConnected(restoreEntitlement),
    currentEntitlement: async () => createEntitlement(await runConnected(findOwnedPurchase)),

    async getReceipt() {
      const purchase = await runConnected(findOwnedPurchase);
      if (!purchase?.purchaseToken) return null;
      const platform = purchase.store === 'apple' ? 'ios' : 'android';
      return { platform, receipt: purchase.purchaseToken };
    },

    subscribeToPurchases(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
  };
}
