import type { StoreReceipt } from '@/shared/records/syncProtocol';

/**
 * Resolves to the purchase key, which is the same on every device of one store account. Rejects
 * with an `ApiError`: a `ReceiptErrorCode` for a verdict, or `storeUnavailable` when there is none.
 */
export type ReceiptVerifier = (storeReceipt: StoreReceipt) => Promise<string>;
