import type { LibraryStore } from '@/shared/library/libraryStore';
import { processInSlices } from '@/shared/library/slices';
import { type StoredRecord, type StoredRecords } from '@/shared/library/storedRecord';
import { getRecordKey } from '@/shared/records/recordKey';
import type { LibraryRecord } from '@/shared/records/records';

import type { CheckpointStore } from './checkpointStore';
import { mergePulledRecord, parseRemoteRecord, requeueRecords } from './mergeRules';
import type { SyncSession } from './syncApi';
import { assertWritten } from './syncError';

function requeueSyncedRecords(records: StoredRecords): StoredRecord[] {
  return requeueRecords([...records.values()].filter(({ syncStatus }) => syncStatus === 'synced'));
}

/** Resolves to the number of `values` that were skipped: unparseable, or with a read-only key. */
async function mergePage(library: LibraryStore, values: readonly unknown[]): Promise<number> {
  const remoteRecords: LibraryRecord[] = [];
  await processInSlices(values, (slice) => {
    const parsedRecords = slice.flatMap((value) => parseRemoteRecord(value) ?? []);
    remoteRecords.push(...parsedRecords.filter(library.isRecordWritable));
  });
  assertWritten(
    await library.updateStoredRecords((records) =>
      remoteRecords.flatMap(
        (remote) => mergePulledRecord(records.get(getRecordKey(remote)), remote) ?? [],
      ),
    ),
  );
  return values.length - remoteRecords.length;
}

/** Merges every page after the stored cursor. Resolves to the server's time in milliseconds. */
export async function pullChanges(
  session: SyncSession,
  library: LibraryStore,
  checkpoint: CheckpointStore,
): Promise<number> {
  for (;;) {
    const { cursor, epoch, hasSkippedRecords } = checkpoint.getState();
    const page = await session.pullRecords(cursor);

    // A new account or a restored database may lack any record, and invalidates the cursor.
    if (page.epoch !== epoch) {
      assertWritten(await library.updateStoredRecords(requeueSyncedRecords));
      await checkpoint.updateCheckpoint({ epoch: page.epoch, cursor: null });
      if (cursor !== null) continue;
    }

    const skippedCount = await mergePage(library, page.records);
    // Stored after the records, so that a crash in between only repeats the page.
    await checkpoint.updateCheckpoint({
      cursor: page.cursor,
      hasSkippedRecords: hasSkippedRecords || skippedCount > 0,
    });
    if (!page.hasMore) return Date.parse(page.serverTime);
  }
}
