import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';

type PurchaseFlowResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The outcomes that expo-iap reports as errors although nothing failed. */
const RESULT_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseFlowResult>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
  [ErrorCode.AlreadyOwned]: { status: 'alreadyOwned' },
  [ErrorCode.DuplicatePurchase]: { status: 'alreadyOwned' },
};

/** True for a purchase of `productId` that is paid for and not refunded. */
export function isOwnedPurchase(purchase: Purchase, productId: string): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === productId && purchase.purchaseState === 'purchased' && !isRevoked;
}

export function isPendingPurchase(purchase: Purchase, productId: string): boolean {
  return purchase.productId === productId && purchase.purchaseState === 'pending';
}

/** Shows the store's purchase sheet, and settles with the first event that gives its outcome. */
export function runPurchaseFlow(productId: string): Promise<PurchaseFlowResult> {
  const subscriptions: { remove: () => void }[] = [];

  return new Promise<PurchaseFlowResult>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      if (isPendingPurchase(purchase, productId)) resolve({ status: 'pending' });
      else if (isOwnedPurchase(purchase, productId)) resolve({ status: 'purchased', purchase });
    }

    function handleError(error: ExpoPurchaseError): void {
      const result = error.code && RESULT_BY_ERROR_CODE[error.code];
      if (result) resolve(result);
      else reject(error);
    }

    subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(handleError));
    // On iOS, buying an owned product again returns its transaction without a second event.
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then((returned) => [returned ?? []].flat().forEach(handlePurchase), handleError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}
