import type { StoreReceipt } from '@/shared/records/syncProtocol';

import { ApiError } from '../../server/apiError';

/** Accepts `dev-receipt:<name>` from either platform, with one account for each name. */
export async function verifyDevReceipt({ receipt }: StoreReceipt): Promise<string> {
  if (!/^dev-receipt:.+$/.test(receipt)) {
    throw new ApiError('invalidReceipt', 'receipt must have the form dev-receipt:<name>');
  }
  return receipt;
}
