export { AdBanner } from './AdBanner';
export { createPremiumStore, PremiumContext, useIsPremium } from './premiumStore';
export type { PremiumStore } from './premiumStore';
export { PurchaseSettings } from './PurchaseSettings';
export type { UnlockReason } from './unlockReason';
export { UnlockScreen } from './UnlockScreen';
export { useGuardedWrite } from './useGuardedWrite';
export { useRequestUnlock } from './useRequestUnlock';
