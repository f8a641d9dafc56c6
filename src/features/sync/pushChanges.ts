import type { LibraryStore } from '@/shared/library/libraryStore';
import { getRecordKey } from '@/shared/records/recordKey';
import type { LibraryRecord } from '@/shared/records/records';

import { applyPushResult, isQueued, requeueRecords } from './mergeRules';
import type { SyncSession } from './syncApi';
import { assertWritten } from './syncError';

/** About 80 kB, which a slow mobile link uploads within the request timeout. */
const PUSH_BATCH_LENGTH = 200;

/**
 * Resolves to the current versions of `keys`. They stop being `new` before they are sent, because
 * the server may keep a record even when its response is lost.
 */
async function prepareBatch(library: LibraryStore, keys: string[]): Promise<LibraryRecord[]> {
  let batch: LibraryRecord[] = [];
  assertWritten(
    await library.updateStoredRecords((records) => {
      const storedRecords = keys.flatMap((key) => records.get(key) ?? []);
      batch = storedRecords.map(({ record }) => record);
      return requeueRecords(storedRecords.filter(({ syncStatus }) => syncStatus === 'new'));
    }),
  );
  return batch;
}

/** Sends each queued record once. One that is restamped, or edited meanwhile, stays queued. */
export async function pushChanges(
  session: SyncSession,
  library: LibraryStore,
  serverTimeMs: number,
): Promise<void> {
  const queuedKeys = [...library.getStoredRecords().values()]
    .filter(isQueued)
    .map(({ record }) => getRecordKey(record));

  while (queuedKeys.length > 0) {
    const batch = await prepareBatch(library, queuedKeys.splice(0, PUSH_BATCH_LENGTH));
    const { results } = await session.pushRecords(batch);
    assertWritten(
      await library.updateStoredRecords((records) =>
        batch.flatMap((sent, index) => {
          const result = results[index];
          const local = records.get(getRecordKey(sent));
          const isUnchanged = local?.record === sent;
          return result && isUnchanged ? applyPushResult(local, result, serverTimeMs) : [];
        }),
      ),
    );
  }
}
