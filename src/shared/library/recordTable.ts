import { processInSlices } from './slices';
import { parseStoredRecord, type StoredRecord, type StoredRecords } from './storedRecord';
import { compareStrings } from '../records/compareStrings';
import { getKeyPrefix, getRecordKey } from '../records/recordKey';
import type { RecordKind } from '../records/records';
import type { DocumentStorage } from '../storage/documentStorage';

/** Recent tombstones let an undo beat its delete, and repeat deletes after a server restore. */
export const RETAINED_TOMBSTONE_COUNT = 500;

/** The stored records and their copy in memory, which changes only after the disk has. */
interface RecordTable {
  records: StoredRecords;
  /** Resolves to the number of records that could not be read. */
  loadKind: (kind: RecordKind) => Promise<number>;
  /** Resolves to false when a slice failed. Earlier slices stay written. */
  writeRecords: (
    changes: readonly StoredRecord[],
    onProgress?: (writtenCount: number) => void,
  ) => Promise<boolean>;
}

/**
 * A `changed` tombstone has yet to reach the server. A setlist's tombstone names the setlist if
 * another device adds a preset to it.
 */
function isDisposable({ record, syncStatus }: StoredRecord): boolean {
  return record.deleted && record.kind !== 'setlist' && syncStatus !== 'changed';
}

export function createRecordTable(storage: DocumentStorage): RecordTable {
  const records = new Map<string, StoredRecord>();

  function cacheRecords(storedRecords: StoredRecord[]): void {
    for (const stored of storedRecords) records.set(getRecordKey(stored.record), stored);
  }

  async function pruneTombstones(): Promise<void> {
    const keys = [...records.values()]
      .filter(isDisposable)
      .sort((first, second) => compareStrings(second.record.updatedAt, first.record.updatedAt))
      .slice(RETAINED_TOMBSTONE_COUNT)
      .map(({ record }) => getRecordKey(record));
    if (keys.length === 0 || !(await storage.removeDocuments(keys))) return;
    for (const key of keys) records.delete(key);
  }

  return {
    records,

    async loadKind(kind) {
      const keys = await storage.listKeys(getKeyPrefix(kind));
      await processInSlices(keys, async (slice) =>
        cacheRecords(await storage.readDocuments(slice, parseStoredRecord)),
      );
      return keys.filter((key) => !records.has(key)).length;
    },

    async writeRecords(changes, onProgress) {
      let writtenCount = 0;
      const isComplete = await processInSlices(changes, async (slice) => {
        const isWritten = await storage.writeDocuments(
          slice.map((stored) => [getRecordKey(stored.record), stored]),
        );
        if (!isWritten) return false;
        cacheRecords(slice);
        writtenCount += slice.length;
        onProgress?.(writtenCount);
        return true;
      });
      if (changes.some(isDisposable)) await pruneTombstones();
      return isComplete;
    },
  };
}
