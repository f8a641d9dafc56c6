import { boolean, object, string } from 'yup';

import type { Entitlement } from '@/shared/services/billing';
import type { PersistedState } from '@/shared/storage/persistedState';

/** The app store's last confirmed answer. It decides the tier at launch and while offline. */
export const PERSISTED_ENTITLEMENT: PersistedState<Entitlement> = {
  key: 'entitlement',
  schema: object({
    premium: boolean().required(),
    productId: string().defined(),
    purchasedAt: string().defined().nullable(),
    lastVerified: string().defined(),
  }),
  defaults: {
    premium: false,
    productId: '',
    purchasedAt: null,
    lastVerified: new Date(0).toISOString(),
  },
};
