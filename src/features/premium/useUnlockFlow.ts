import { useEffect, useState } from 'react';

import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { useServices } from '@/shared/services/appServices';

import { usePremium, type PurchaseResult, type RestoreResult } from './premiumStore';

type Price = { status: 'loading' } | { status: 'loaded'; text: string } | { status: 'unavailable' };
type UnlockAction = 'purchaseUnlock' | 'restorePurchase';

interface UnlockFlow {
  price: Price;
  runningAction: UnlockAction | null;
  /** The result of the last action, or `unavailable` when the price could not be loaded. */
  result: PurchaseResult | RestoreResult | null;
  reloadPrice: () => void;
  runAction: (action: UnlockAction) => Promise<void>;
}

/** The state of the Unlock screen. The price loads on mount, and again on reconnect. */
export function useUnlockFlow(): UnlockFlow {
  const { billing } = useServices();
  const premium = usePremium();
  const isOnline = useDeviceStatus((status) => status.isOnline);
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const [runningAction, setRunningAction] = useState<UnlockAction | null>(null);
  const [actionResult, setActionResult] = useState<UnlockFlow['result']>(null);

  useEffect(() => {
    let isCurrent = true;
    billing.getPrice().then(
      (text) => isCurrent && setPrice({ status: 'loaded', text }),
      () => isCurrent && setPrice({ status: 'unavailable' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, retryCount]);

  return {
    price,
    runningAction,
    result: actionResult ?? (price.status === 'unavailable' ? 'unavailable' : null),

    reloadPrice() {
      setActionResult(null);
      setPrice({ status: 'loading' });
      setRetryCount(retryCount + 1);
    },

    async runAction(action) {
      setActionResult(null);
      setRunningAction(action);
      setActionResult(await premium[action]());
      setRunningAction(null);
    },
  };
}
