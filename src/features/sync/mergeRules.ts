import { createEditStamp } from '@/shared/library/stamps';
import type { StoredRecord } from '@/shared/library/storedRecord';
import { compareVersions } from '@/shared/records/compareVersions';
import { parseRecord } from '@/shared/records/parseRecord';
import type { LibraryRecord } from '@/shared/records/records';
import type { PushResult } from '@/shared/records/syncProtocol';

export function isQueued({ syncStatus, rejection }: StoredRecord): boolean {
  return syncStatus !== 'synced' && !rejection;
}

export function requeueRecords(storedRecords: readonly StoredRecord[]): StoredRecord[] {
  return storedRecords.map(({ record }) => ({ record, syncStatus: 'changed' }));
}

/** Returns null for a record that only a newer app can read. */
export function parseRemoteRecord(value: unknown): LibraryRecord | null {
  try {
    return parseRecord(value);
  } catch {
    return null;
  }
}

/** Returns what to store after pulling `remote`, or null when nothing changes. */
export function mergePulledRecord(
  local: StoredRecord | undefined,
  remote: LibraryRecord,
): StoredRecord | null {
  const accepted: StoredRecord = { record: remote, syncStatus: 'synced' };
  // Of the tombstones for records that this device never had, only a setlist's can become visible.
  if (!local) return remote.deleted && remote.kind !== 'setlist' ? null : accepted;

  const comparison = compareVersions(remote, local.record);
  if (comparison > 0) return accepted;
  const syncStatus = comparison === 0 ? 'synced' : 'changed';
  return syncStatus === local.syncStatus ? null : { record: local.record, syncStatus };
}

/** Returns what to store for a `sent` record that has not changed on the device since. */
export function applyPushResult(
  sent: LibraryRecord,
  result: PushResult,
  serverTimeMs: number,
): StoredRecord {
  if (result.status === 'applied') return { record: sent, syncStatus: 'synced' };
  if (result.status === 'superseded') {
    return { record: parseRemoteRecord(result.record) ?? sent, syncStatus: 'synced' };
  }
  if (result.reason === 'futureTimestamp') {
    const updatedAt = createEditStamp(result.record, serverTimeMs);
    return { record: { ...sent, updatedAt }, syncStatus: 'changed' };
  }
  return { record: sent, syncStatus: 'changed', rejection: result.reason };
}
