export { AdBanner } from './AdBanner';
export { createPremiumStore, PremiumContext, useIsPremium, usePremium } from './premiumStore';
export type { PremiumStore } from './premiumStore';
export type { UnlockReason } from './unlockReason';
export { useGuardedWrite } from './useGuardedWrite';
export { useRequestUnlock } from './useRequestUnlock';
