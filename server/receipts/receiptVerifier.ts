import type { StoreReceipt } from '@/shared/records/syncProtocol';

import { ApiError } from '../apiError';

/** Shorter than the app's request timeout of 10 s, so that the app receives the 503. */
export const STORE_TIMEOUT_MS = 8000;

/**
 * Resolves to the purchase key, which is the same on every device of one store account. Rejects
 * with an `ApiError`: a `ReceiptErrorCode` for a refused receipt, otherwise `storeUnavailable`.
 */
export type ReceiptVerifier = (storeReceipt: StoreReceipt) => Promise<string>;

/** Resolves to the purchase key. Throws an `ApiError` only for a refused receipt. */
export type PlatformVerifier = (receipt: string) => Promise<string>;

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`timed out after ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createReceiptVerifier(
  verifierByPlatform: Record<StoreReceipt['platform'], PlatformVerifier>,
): ReceiptVerifier {
  return async ({ platform, receipt }) => {
    try {
      return await applyTimeout(verifierByPlatform[platform](receipt), STORE_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('storeUnavailable', `${platform} store is unavailable`, { cause: error });
    }
  };
}
