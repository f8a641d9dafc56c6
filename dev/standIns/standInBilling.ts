import type { Billing, Entitlement } from '@/shared/services/billing';
import type { DocumentStorage } from '@/shared/storage/documentStorage';

import { selectOrder, setOrderStatus, type StandInStore } from './standInState';

const PRICE = '$4.99';
const PRODUCT_ID = 'barline.premium';
/** Marks an install that has bought or restored. Without it, the account's order is not visible. */
const RECEIPT_KEY = 'dev:receipt';

/** An app store that keeps its orders in `store`, and this install's receipt in `storage`. */
export function createStandInBilling(store: StandInStore, storage: DocumentStorage): Billing {
  function assertOnline(): void {
    if (store.getState().isStoreOffline) throw new Error('Stand-in billing: isStoreOffline is set');
  }

  function createEntitlement(hasReceipt: boolean): Entitlement {
    const order = selectOrder(store.getState());
    const purchasedAt = hasReceipt && order?.status === 'purchased' ? order.orderedAt : null;
    const lastVerified = new Date().toISOString();
    return { premium: purchasedAt !== null, productId: PRODUCT_ID, purchasedAt, lastVerified };
  }

  async function readEntitlement(): Promise<Entitlement> {
    assertOnline();
    const [hasReceipt = false] = await storage.readDocuments([RECEIPT_KEY], Boolean);
    return createEntitlement(hasReceipt);
  }

  async function restoreEntitlement(): Promise<Entitlement> {
    assertOnline();
    await storage.writeDocuments([[RECEIPT_KEY, true]]);
    return createEntitlement(true);
  }

  return {
    currentEntitlement: readEntitlement,
    restore: restoreEntitlement,

    async getPrice() {
      assertOnline();
      return PRICE;
    },

    async purchase() {
      const ownedEntitlement = await restoreEntitlement();
      if (ownedEntitlement.premium) return { status: 'purchased', entitlement: ownedEntitlement };

      const status = store.getState().nextPurchaseOutcome;
      store.setState({ nextPurchaseOutcome: 'purchased' });
      if (status === 'cancelled') return { status };
      setOrderStatus(store, status);
      return status === 'pending' ? { status } : { status, entitlement: createEntitlement(true) };
    },

    async getReceipt() {
      const { premium } = await readEntitlement();
      return premium
        ? { platform: 'ios', receipt: `dev-receipt:${store.getState().account}` }
        : null;
    },

    subscribeToPurchases: (listener) =>
      store.subscribe((state, previous) => {
        const wasPending = selectOrder(previous)?.status === 'pending';
        const isPurchased = selectOrder(state)?.status === 'purchased';
        if (wasPending && isPurchased) listener(createEntitlement(true));
      }),
  };
}
