import { createStore } from 'zustand/vanilla';

import type { PremiumStore } from '@/features/premium';
import type { DeviceStatusStore } from '@/shared/device/deviceStatus';
import type { LibraryStore } from '@/shared/library/libraryStore';
import type { StoredRecord, StoredRecords } from '@/shared/library/storedRecord';
import type { Billing } from '@/shared/services/billing';
import type { SettingsStore } from '@/shared/settings/settingsStore';
import type { DocumentStorage } from '@/shared/storage/documentStorage';
import { createTaskQueue } from '@/shared/storage/taskQueue';

import { createCheckpointStore, EMPTY_CHECKPOINT } from './checkpointStore';
import { isQueued, requeueRecords } from './mergeRules';
import { createSessionCache } from './sessionCache';
import type { SyncSession } from './syncApi';
import { catchSyncError, SyncError } from './syncError';
import { syncRecords } from './syncRecords';
import { createSyncScheduler } from './syncScheduler';
import type { SyncState, SyncStore } from './syncStore';

interface SyncDependencies {
  syncUrl: string | null;
  billing: Billing;
  library: LibraryStore;
  storage: DocumentStorage;
  settings: SettingsStore;
  premium: PremiumStore;
  deviceStatus: DeviceStatusStore;
}

function listRejectedRecords(records: StoredRecords): StoredRecord[] {
  return [...records.values()].filter(({ rejection }) => rejection);
}

export async function createSyncStore(dependencies: SyncDependencies): Promise<SyncStore> {
  const { syncUrl, billing, library, storage, settings, premium, deviceStatus } = dependencies;
  const checkpoint = await createCheckpointStore(storage);
  const { runWithSession, closeSession } = createSessionCache(syncUrl, billing);
  // Everything that calls the server or changes the checkpoint runs in this queue.
  const enqueueTask = createTaskQueue();
  const store = createStore<SyncState>(() => ({
    isAvailable: syncUrl !== null,
    isActive: false,
    isSyncing: false,
    failure: null,
    queuedCount: 0,
    rejectedRecords: [],
    checkpoint: checkpoint.getState(),
  }));
  const scheduler = createSyncScheduler({
    deviceStatus,
    enqueueTask,
    attemptSync,
    canSync: () => store.getState().isActive,
    hasQueuedRecords: () => store.getState().queuedCount > 0,
  });

  async function attemptSync(): Promise<SyncError | null> {
    store.setState({ isSyncing: true });
    const error = await catchSyncError(
      runWithSession((session) => syncRecords(session, library, checkpoint)),
    ).finally(() => store.setState({ isSyncing: false }));
    store.setState({ failure: error && store.getState().isActive ? error.failure : null });
    if (error?.failure === 'receiptRefused') void premium.refreshEntitlement();
    return error;
  }

  /** The server may hold a record that was corrupt here, or that an older app had to skip. */
  async function prepareFirstSync(): Promise<void> {
    const { unreadableCount } = await library.loadResult;
    if (unreadableCount === 0 && !checkpoint.getState().hasSkippedRecords) return;
    await catchSyncError(checkpoint.updateCheckpoint({ cursor: null, hasSkippedRecords: false }));
  }

  async function resetCheckpoint(): Promise<void> {
    await catchSyncError(checkpoint.updateCheckpoint(EMPTY_CHECKPOINT));
  }

  async function deleteSyncedAccount(session: SyncSession): Promise<void> {
    if (session.accountId !== checkpoint.getState().accountId) {
      throw new SyncError('accountChanged');
    }
    await session.deleteAccount();
  }

  function updateIsActive(): void {
    const isActive =
      syncUrl !== null && premium.getState().isPremium && settings.getState().syncEnabled;
    if (isActive === store.getState().isActive) return;
    store.setState({ isActive, failure: null });
    closeSession();
    if (!isActive) return;
    updateQueue();
    scheduler.requestAutomaticSync();
  }

  function updateQueue(): void {
    if (!store.getState().isActive) return;
    const records = library.getStoredRecords();
    const queuedCount = [...records.values()].filter(isQueued).length;
    const rejectedRecords = listRejectedRecords(records).filter(({ record }) => !record.deleted);
    store.setState({ queuedCount, rejectedRecords });
    if (queuedCount > 0) scheduler.requestSyncAfterEdit();
  }

  void enqueueTask(prepareFirstSync);
  checkpoint.subscribe((state) => store.setState({ checkpoint: state }));
  library.subscribe(updateQueue);
  settings.subscribe(updateIsActive);
  premium.subscribe(updateIsActive);
  updateIsActive();

  return {
    ...store,

    async syncNow() {
      await library.updateStoredRecords((records) => requeueRecords(listRejectedRecords(records)));
      await scheduler.requestSync();
    },

    async mergeWithNewAccount() {
      await enqueueTask(resetCheckpoint);
      await scheduler.requestSync();
    },

    deleteCloudData: () =>
      enqueueTask(async () => {
        const error = await catchSyncError(runWithSession(deleteSyncedAccount));
        // The user may switch store accounts before trying again.
        closeSession();
        if (error) return error.failure;
        settings.updateSettings({ syncEnabled: false });
        await resetCheckpoint();
        return null;
      }),
  };
}
