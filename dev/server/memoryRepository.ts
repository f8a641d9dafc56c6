import { randomUUID } from 'node:crypto';

import { getRecordKey } from '@/shared/records/recordKey';

import { type StampedRecord, type SyncRepository } from '../../server/sync/syncRepository';

interface Account {
  id: string;
  purchaseHash: string;
  clockMs: number;
  recordsByKey: Map<string, StampedRecord>;
}

/** The stand-in for PostgreSQL. No method awaits, so each is atomic without a lock. */
export function createMemoryRepository(): SyncRepository {
  const epoch = randomUUID();
  const accountsById = new Map<string, Account>();

  return {
    async findOrCreateAccount(purchaseHash) {
      const existing = [...accountsById.values()].find(
        (account) => account.purchaseHash === purchaseHash,
      );
      if (existing) return existing.id;

      const id = randomUUID();
      accountsById.set(id, { id, purchaseHash, clockMs: 0, recordsByKey: new Map() });
      return id;
    },

    deleteAccount: async (accountId) => accountsById.delete(accountId),

    async readChanges(accountId, { sinceMs, limit }) {
      const account = accountsById.get(accountId);
      if (!account) return null;

      const changes = [...account.recordsByKey.values()]
        .filter(({ stampMs }) => stampMs > sinceMs)
        .sort((first, second) => first.stampMs - second.stampMs)
        .slice(0, limit);
      return { epoch, changes };
    },

    async updateAccount(accountId, refs, computeUpdate) {
      const account = accountsById.get(accountId);
      if (!account) return null;

      const { clockMs, recordsByKey } = account;
      const records = refs.flatMap((ref) => recordsByKey.get(getRecordKey(ref))?.record ?? []);
      const update = computeUpdate({ clockMs, recordCount: recordsByKey.size, records });
      for (const write of update.writes) recordsByKey.set(getRecordKey(write.record), write);
      account.clockMs = update.clockMs;
      return update;
    },

    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
