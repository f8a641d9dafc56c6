import type { StoredRecord } from '@/shared/library/storedRecord';
import { createStoreContext, type ReadonlyStore } from '@/shared/store/createStoreContext';

import type { Checkpoint } from './checkpointStore';
import type { SyncFailure } from './syncError';

export interface SyncState {
  /** False when the build has no sync server. */
  isAvailable: boolean;
  /** Sync is available, unlocked and turned on. */
  isActive: boolean;
  isSyncing: boolean;
  /** Why the last sync failed. */
  failure: SyncFailure | null;
  queuedCount: number;
  /** Live records that the server refused. They stay on the device. */
  rejectedRecords: readonly StoredRecord[];
  checkpoint: Checkpoint;
}

export interface SyncStore extends ReadonlyStore<SyncState> {
  /** Syncs without waiting for a poll or a backoff, and sends rejected records again. */
  syncNow: () => Promise<void>;
  /** Answers `accountChanged` by merging this device's records with the new account's. */
  mergeWithNewAccount: () => Promise<void>;
  /** Also turns sync off. Keeps the device's records. Resolves to null after a success. */
  deleteCloudData: () => Promise<SyncFailure | null>;
}

export function selectHasProblem({ failure, rejectedRecords }: SyncState): boolean {
  return failure !== null || rejectedRecords.length > 0;
}

export function selectIsPending(state: SyncState): boolean {
  return state.isActive && (state.queuedCount > 0 || selectHasProblem(state));
}

export const [SyncContext, useSync, useSyncState] = createStoreContext<SyncStore>('Sync');
