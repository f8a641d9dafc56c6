import { parseRecord } from '../records/parseRecord';
import type { LibraryRecord } from '../records/records';
import type { RejectionReason } from '../records/syncProtocol';

const SYNC_STATUSES = ['new', 'changed', 'synced'] as const;

/** A record and its dirty mark. They share one storage value, so they cannot disagree. */
export interface StoredRecord {
  record: LibraryRecord;
  /** `new`: never sent. `changed`: the server may have another version. `synced`: it has this one. */
  syncStatus: (typeof SYNC_STATUSES)[number];
  /** Why the server refused this version. */
  rejection?: RejectionReason;
  /** When the record was restored from a backup. Until it has synced, it beats earlier deletes. */
  restoredAtMs?: number;
}

/** Every record on the device, tombstones included, by `getRecordKey`. */
export type StoredRecords = ReadonlyMap<string, StoredRecord>;

export function markDirty(record: LibraryRecord, previous: StoredRecord | undefined): StoredRecord {
  const syncStatus = !previous || previous.syncStatus === 'new' ? 'new' : 'changed';
  return { record, syncStatus, restoredAtMs: previous?.restoredAtMs };
}

export function parseStoredRecord(value: unknown): StoredRecord {
  const stored = value as StoredRecord;
  if (!SYNC_STATUSES.includes(stored.syncStatus)) {
    throw new Error(`syncStatus must be one of: ${SYNC_STATUSES.join(', ')}`);
  }
  return { ...stored, record: parseRecord(stored.record) };
}
