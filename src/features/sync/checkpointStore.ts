import { boolean, number, object, string } from 'yup';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DocumentStorage } from '@/shared/storage/documentStorage';
import { loadState, type PersistedState } from '@/shared/storage/persistedState';
import type { ReadonlyStore } from '@/shared/store/createStoreContext';

import { assertWritten } from './syncError';

/** How far this device has synced, and with which account. */
export interface Checkpoint {
  /** The account that the cursor and the records' dirty marks refer to. */
  accountId: string | null;
  epoch: string | null;
  cursor: string | null;
  /** The cursor has passed records that the app could not parse or could not overwrite. */
  hasSkippedRecords: boolean;
  lastSyncedAtMs: number | null;
}

export const EMPTY_CHECKPOINT: Checkpoint = {
  accountId: null,
  epoch: null,
  cursor: null,
  hasSkippedRecords: false,
  lastSyncedAtMs: null,
};

const PERSISTED_CHECKPOINT: PersistedState<Checkpoint> = {
  key: 'sync',
  schema: object({
    accountId: string().nullable().defined(),
    epoch: string().nullable().defined(),
    cursor: string().nullable().defined(),
    hasSkippedRecords: boolean().required(),
    lastSyncedAtMs: number().nullable().defined(),
  }),
  defaults: EMPTY_CHECKPOINT,
};

export interface CheckpointStore extends ReadonlyStore<Checkpoint> {
  /** Commits to disk before memory. Rejects with a `SyncError` when storage refuses. */
  updateCheckpoint: (changes: Partial<Checkpoint>) => Promise<void>;
}

export async function createCheckpointStore(storage: DocumentStorage): Promise<CheckpointStore> {
  const storedCheckpoint = await loadState(storage, PERSISTED_CHECKPOINT);
  const store = createStore(() => storedCheckpoint);
  return {
    ...store,
    async updateCheckpoint(changes) {
      const checkpoint = { ...store.getState(), ...changes };
      if (shallow(checkpoint, store.getState())) return;
      assertWritten(await storage.writeDocuments([[PERSISTED_CHECKPOINT.key, checkpoint]]));
      store.setState(checkpoint);
    },
  };
}
