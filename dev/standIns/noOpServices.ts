import type { Diagnostics } from '@/shared/services/diagnostics';
import type { Push } from '@/shared/services/push';

export const noOpPush: Push = { registerDevice: async () => {} };

/** Sends nothing. Errors go to the console, so that a developer still sees them. */
export const noOpDiagnostics: Diagnostics = {
  enableReporting: () => {},
  disableReporting: () => {},
  recordUsage: () => {},
  reportError: (error) => console.error(error),
};
