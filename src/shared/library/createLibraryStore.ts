import { createStore } from 'zustand/vanilla';

import { buildRecords, countAddedRecords } from './drafts';
import type { LibraryState, LibraryStore, LoadResult, WriteResult } from './libraryStore';
import { deriveView, EMPTY_VIEW } from './libraryView';
import { findLimitViolation } from './limits';
import { planMove } from './ordering';
import { createRecordTable } from './recordTable';
import { createEditStamp } from './stamps';
import { markDirty, type StoredRecord } from './storedRecord';
import { getRecordKey } from '../records/recordKey';
import type { LibraryRecord, Preset, RecordKind, RecordRef } from '../records/records';
import type { DocumentStorage } from '../storage/documentStorage';
import { createTaskQueue } from '../storage/taskQueue';

interface LibraryServices {
  storage: DocumentStorage;
  isPremium: () => boolean;
  createId: () => string;
  getNowMs: () => number;
}

/** Returns at once and loads in the background. */
export function createLibraryStore(services: LibraryServices): LibraryStore {
  const { storage, isPremium, createId, getNowMs } = services;
  const table = createRecordTable(storage);
  const store = createStore<LibraryState>(() => ({ ...EMPTY_VIEW, isLoaded: false }));
  // Each mutation sees the result of the one before, so a double tap cannot pass a limit.
  const enqueueTask = createTaskQueue();

  function publishRecords(isLoaded: boolean): void {
    store.setState((state) => ({ ...deriveView(table.records, state), isLoaded }));
  }

  async function loadRecords(): Promise<LoadResult> {
    // The working click may use a custom kit, so kits do not wait for thousands of presets.
    let unreadableCount = await table.loadKind('kit');
    publishRecords(false);
    unreadableCount += await table.loadKind('setlist');
    unreadableCount += await table.loadKind('preset');
    publishRecords(true);
    return { unreadableCount };
  }

  async function commitChanges(
    changes: readonly StoredRecord[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<boolean> {
    if (changes.length === 0) return true;
    const isWritten = await table.writeRecords(changes, onProgress);
    publishRecords(true);
    return isWritten;
  }

  async function commitEdits(records: readonly LibraryRecord[]): Promise<WriteResult> {
    const changes = records.map((record) =>
      markDirty(record, table.records.get(getRecordKey(record))),
    );
    return { status: (await commitChanges(changes)) ? 'saved' : 'failed' };
  }

  function findRecord<Kind extends RecordKind>(
    ref: RecordRef<Kind>,
  ): Extract<LibraryRecord, { kind: Kind }> | undefined;
  function findRecord(ref: RecordRef): LibraryRecord | undefined {
    if (ref.kind === 'setlist') return store.getState().setlists.find(({ id }) => id === ref.id);
    const record = table.records.get(getRecordKey(ref))?.record;
    return record?.deleted ? undefined : record;
  }

  function listPresets(setlistId: string): readonly Preset[] {
    return store.getState().presetsBySetlistId.get(setlistId) ?? [];
  }

  return {
    ...store,
    loadResult: enqueueTask(loadRecords),
    createRecordId: createId,
    findRecord,

    saveRecords: (drafts, onProgress) =>
      enqueueTask(async () => {
        const view = store.getState();
        const addedCounts = countAddedRecords(drafts, table.records, view);
        const violation = findLimitViolation(view.liveCounts, addedCounts, isPremium());
        if (violation) return violation;

        // Each draft takes two steps: validation, then the write.
        const reportSteps = (stepCount: number): void =>
          onProgress?.(stepCount / (2 * drafts.length));
        const changes = await buildRecords(drafts, table.records, view, getNowMs(), reportSteps);
        const isWritten = await commitChanges(changes, (writtenCount) =>
          reportSteps(drafts.length + writtenCount),
        );
        return { status: isWritten ? 'saved' : 'failed' };
      }),

    deleteRecord: (ref) =>
      enqueueTask(() => {
        const presets = ref.kind === 'setlist' ? listPresets(ref.id) : [];
        const tombstones = [...presets, findRecord(ref)]
          .filter((record) => record !== undefined)
          .map((record) => ({
            ...record,
            deleted: true,
            updatedAt: createEditStamp(record, getNowMs()),
          }));
        return commitEdits(tombstones);
      }),

    moveRecord: (ref, toIndex) =>
      enqueueTask(() => {
        const record = findRecord(ref);
        const rows =
          record?.kind === 'preset' ? listPresets(record.setlistId) : store.getState().setlists;
        return commitEdits(record ? planMove(rows, record.id, toIndex) : []);
      }),

    getStoredRecords: () => table.records,
    isRecordWritable: (ref) => storage.isWritable(getRecordKey(ref)),

    updateStoredRecords: (planChanges) =>
      enqueueTask(() => commitChanges(planChanges(table.records))),
  };
}
