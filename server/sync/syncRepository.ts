import type { LibraryRecord, RecordRef } from '@/shared/records/records';

export interface StampedRecord {
  record: LibraryRecord;
  /** The position in the account's change feed: unique, and increasing in commit order. */
  stampMs: number;
}

export interface ChangeQuery {
  sinceMs: number;
  limit: number;
}

export interface ChangePage {
  epoch: string;
  /** In ascending order of `stampMs`. */
  changes: StampedRecord[];
}

interface AccountCounters {
  /** The highest `stampMs` in the account. */
  clockMs: number;
  /** Includes tombstones. */
  recordCount: number;
}

export interface AccountSnapshot extends AccountCounters {
  /** The stored versions of the requested records. */
  records: LibraryRecord[];
}

export interface AccountUpdate extends AccountCounters {
  writes: StampedRecord[];
}

/** Persistence without merge rules. A null result means that `accountId` does not exist. */
export interface SyncRepository {
  /** Resolves to the account id. */
  findOrCreateAccount(purchaseHash: string): Promise<string>;
  /** Resolves to false when the account does not exist. */
  deleteAccount(accountId: string): Promise<boolean>;
  readChanges(accountId: string, query: ChangeQuery): Promise<ChangePage | null>;
  /** Reads `refs` and commits the result of `computeUpdate` atomically, under the account's lock. */
  updateAccount<Update extends AccountUpdate>(
    accountId: string,
    refs: readonly RecordRef[],
    computeUpdate: (snapshot: AccountSnapshot) => Update,
  ): Promise<Update | null>;
  /** Rejects when the repository cannot serve requests. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
