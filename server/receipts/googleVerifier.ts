import type { androidpublisher_v3 } from '@googleapis/androidpublisher';

import type { ReceiptErrorCode } from '@/shared/records/syncProtocol';

import { STORE_TIMEOUT_MS, type PlatformVerifier } from './receiptVerifier';
import { ApiError } from '../apiError';

const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 };
const LICENSE_TESTER_PURCHASE_TYPE = 0;

/** The token becomes a URL path segment, where `.` or `..` would select another endpoint. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

/** Status 400 or 404 alone is no refusal: a wrong package name or service account causes both. */
const ERROR_CODE_BY_REASON = new Map<string | undefined, ReceiptErrorCode>([
  ['invalid', 'invalidReceipt'],
  ['purchaseTokenNotFound', 'invalidReceipt'],
  ['purchaseTokenNoLongerValid', 'invalidReceipt'],
  ['purchaseTokenDoesNotMatchPackageName', 'invalidReceipt'],
  ['purchaseTokenDoesNotMatchProductId', 'wrongProduct'],
]);

interface GoogleVerifierOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  packageName: string;
  productId: string;
}

/** The fields of a GaxiosError that are safe to log. Its message can quote the purchase token. */
interface RequestFailure {
  code?: string | number;
  response?: { status: number; data?: { error?: { errors?: { reason?: string }[] } } };
}

function throwRequestFailure({ code, response }: RequestFailure): never {
  const reason = response?.data?.error?.errors?.[0]?.reason;
  const errorCode = ERROR_CODE_BY_REASON.get(reason);
  if (errorCode) throw new ApiError(errorCode, `Google Play refused the receipt: ${reason}`);

  const details = JSON.stringify({ status: response?.status, code, reason });
  throw new Error(`purchases.products.get failed: ${details}`);
}

export function createGoogleVerifier({
  publisher,
  packageName,
  productId,
}: GoogleVerifierOptions): PlatformVerifier {
  return async (token) => {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new ApiError('invalidReceipt', 'receipt is not a Google Play purchase token');
    }
    const { data: purchase } = await publisher.purchases.products
      // The app retries, with backoff.
      .get({ packageName, productId, token }, { retry: false, timeout: STORE_TIMEOUT_MS })
      .catch(throwRequestFailure);

    if (purchase.productId && purchase.productId !== productId) {
      throw new ApiError('wrongProduct', `receipt is not for product ${productId}`);
    }
    switch (purchase.purchaseState) {
      case PURCHASE_STATE.purchased: {
        const isLicenseTester = purchase.purchaseType === LICENSE_TESTER_PURCHASE_TYPE;
        return `google:${isLicenseTester ? 'test' : 'production'}:${token}`;
      }
      case PURCHASE_STATE.cancelled:
        throw new ApiError('purchaseRevoked', 'purchase was refunded or cancelled');
      case PURCHASE_STATE.pending:
        throw new ApiError('purchasePending', 'purchase is awaiting payment');
      default:
        throw new Error(`unknown purchaseState ${purchase.purchaseState}`);
    }
  };
}
