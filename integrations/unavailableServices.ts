// What a build gets for a service whose identifier it lacks. See docs/release.md.
import type { AdSlot } from '@/shared/services/adSlot';
import type { Billing } from '@/shared/services/billing';

const rejectBillingCall = (): Promise<never> =>
  Promise.reject(new Error('Billing is unavailable: EXPO_PUBLIC_UNLOCK_PRODUCT_ID is not set'));

export const unavailableBilling: Billing = {
  getPrice: rejectBillingCall,
  purchase: rejectBillingCall,
  restore: rejectBillingCall,
  currentEntitlement: rejectBillingCall,
  getReceipt: rejectBillingCall,
  subscribeToPurchases: () => () => undefined,
};

export const unavailableAdSlot: AdSlot = {
  Banner: () => null,
  hasPrivacyOptions: () => Promise.resolve(false),
  showPrivacyOptions: () => Promise.resolve(),
};
