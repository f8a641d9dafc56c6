import type { AdSlot } from './adSlot';
import type { Billing } from './billing';
import type { Diagnostics } from './diagnostics';
import type { Push } from './push';
import { createRequiredContext } from '../store/createRequiredContext';

/** What an entry point hands to the app. */
export interface AppServices {
  billing: Billing;
  adSlot: AdSlot;
  diagnostics: Diagnostics;
  /** Absent when the build has no push vendor. */
  push?: Push;
  /** The sync server's base URL, or null when the build has none. */
  syncUrl: string | null;
  /** The publisher's privacy policy, which both app stores require the app to link to. */
  privacyPolicyUrl?: string;
  /** Reports a call or a lost output device. Returns the unsubscribe function. */
  subscribeToInterruptions: (listener: () => void) => () => void;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('Services');
