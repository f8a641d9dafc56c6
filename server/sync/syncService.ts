import { createHash } from 'node:crypto';

import type { PullResponse, PushResponse } from '@/shared/records/syncProtocol';

import { mergeBatch } from './mergeBatch';
import type { SyncRepository } from './syncRepository';
import { validatePushedRecord } from './validatePushedRecord';
import { ApiError } from '../apiError';
import { PULL_PAGE_SIZE } from '../limits';

/** The sync protocol, independent of HTTP and of the repository's implementation. */
export interface SyncService {
  /** Resolves to the id of the purchase's account, which is created on first use. */
  openAccount(purchaseKey: string): Promise<string>;
  deleteAccount(accountId: string): Promise<void>;
  pullRecords(accountId: string, sinceMs: number): Promise<PullResponse>;
  pushRecords(accountId: string, values: readonly unknown[]): Promise<PushResponse>;
}

function createMissingAccountError(): ApiError {
  return new ApiError('invalidToken', 'token belongs to an account that does not exist');
}

export function createSyncService(repository: SyncRepository, getNowMs: () => number): SyncService {
  return {
    openAccount(purchaseKey) {
      // A purchase key can contain the receipt, which is a credential.
      return repository.findOrCreateAccount(createHash('sha256').update(purchaseKey).digest('hex'));
    },

    async deleteAccount(accountId) {
      const wasDeleted = await repository.deleteAccount(accountId);
      if (!wasDeleted) throw createMissingAccountError();
    },

    async pullRecords(accountId, sinceMs) {
      const page = await repository.readChanges(accountId, { sinceMs, limit: PULL_PAGE_SIZE + 1 });
      if (!page) throw createMissingAccountError();

      const changes = page.changes.slice(0, PULL_PAGE_SIZE);
      return {
        records: changes.map(({ record }) => record),
        cursor: new Date(changes.at(-1)?.stampMs ?? sinceMs).toISOString(),
        hasMore: page.changes.length > PULL_PAGE_SIZE,
        epoch: page.epoch,
        serverTime: new Date(getNowMs()).toISOString(),
      };
    },

    async pushRecords(accountId, values) {
      const batch = values.map(validatePushedRecord);
      const refs = batch.flatMap((entry) => (entry.status === 'valid' ? [entry.record] : []));
      const update = await repository.updateAccount(accountId, refs, (snapshot) =>
        mergeBatch(snapshot, batch, getNowMs()),
      );
      if (!update) throw createMissingAccountError();
      return { results: update.results };
    },
  };
}
