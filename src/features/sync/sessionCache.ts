import type { Billing } from '@/shared/services/billing';

import { openSession, type SyncSession } from './syncApi';
import { SyncError } from './syncError';

interface SessionCache {
  /**
   * After a 401, opens one new session and repeats the whole operation. Repeating only the failed
   * request could send records to another account.
   */
  runWithSession: (operation: (session: SyncSession) => Promise<void>) => Promise<void>;
  /** Forgets the token and aborts the running operation's requests. */
  closeSession: () => void;
}

export function createSessionCache(syncUrl: string | null, billing: Billing): SessionCache {
  let controller = new AbortController();
  let cachedSession: SyncSession | null = null;

  async function renewSession(signal: AbortSignal): Promise<SyncSession> {
    if (syncUrl === null) throw new SyncError('unreachable');
    cachedSession = null;
    const receipt = await billing.getReceipt().catch(() => {
      throw new SyncError('storeUnavailable');
    });
    if (!receipt) throw new SyncError('receiptRefused');
    const session = await openSession(syncUrl, receipt, signal);
    if (!signal.aborted) cachedSession = session;
    return session;
  }

  return {
    async runWithSession(operation) {
      const { signal } = controller;
      try {
        await operation(cachedSession ?? (await renewSession(signal)));
      } catch (error) {
        if (!(error instanceof SyncError) || error.failure !== 'unauthorized') throw error;
        await operation(await renewSession(signal));
      }
    },

    closeSession() {
      controller.abort();
      controller = new AbortController();
      cachedSession = null;
    },
  };
}
