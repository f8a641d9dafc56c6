import { createEditStamp, createRestoreStamp } from '@/shared/library/stamps';
import type { StoredRecord } from '@/shared/library/storedRecord';
import { compareVersions } from '@/shared/records/compareVersions';
import { parseRecord } from '@/shared/records/parseRecord';
import type { LibraryRecord } from '@/shared/records/records';
import type { PushResult } from '@/shared/records/syncProtocol';

export function isQueued({ syncStatus, rejection }: StoredRecord): boolean {
  return syncStatus !== 'synced' && !rejection;
}

export function requeueRecords(storedRecords: readonly StoredRecord[]): StoredRecord[] {
  return storedRecords.map(({ record, restoredAtMs }) => ({
    record,
    syncStatus: 'changed',
    restoredAtMs,
  }));
}

/** Returns null for a record that only a newer app can read. */
export function parseRemoteRecord(value: unknown): LibraryRecord | null {
  try {
    return parseRecord(value);
  } catch {
    return null;
  }
}

/** Accepts the winning version `remote`, unless it is a delete that a restore has since undone. */
function applyRemoteVersion(
  { record, restoredAtMs }: StoredRecord,
  remote: LibraryRecord,
): StoredRecord {
  if (
    remote.deleted &&
    restoredAtMs !== undefined &&
    Date.parse(remote.updatedAt) <= restoredAtMs
  ) {
    const updatedAt = createRestoreStamp(remote, record.updatedAt, restoredAtMs);
    return { record: { ...record, updatedAt }, syncStatus: 'changed', restoredAtMs };
  }
  return { record: remote, syncStatus: 'synced' };
}

/** Returns what to store after pulling `remote`, or null when nothing changes. */
export function mergePulledRecord(
  local: StoredRecord | undefined,
  remote: LibraryRecord,
): StoredRecord | null {
  if (!local) {
    // Of the tombstones for records that this device never had, only a setlist's can become visible.
    return remote.deleted && remote.kind !== 'setlist'
      ? null
      : { record: remote, syncStatus: 'synced' };
  }

  const comparison = compareVersions(remote, local.record);
  if (comparison > 0) return applyRemoteVersion(local, remote);
  const { record, syncStatus, restoredAtMs } = local;
  if (comparison === 0) return syncStatus === 'synced' ? null : { record, syncStatus: 'synced' };
  return syncStatus === 'changed' ? null : { record, syncStatus: 'changed', restoredAtMs };
}

/** Returns what to store for `local`, which has not changed on the device since it was sent. */
export function applyPushResult(
  local: StoredRecord,
  result: PushResult,
  serverTimeMs: number,
): StoredRecord {
  const { record: sent, restoredAtMs } = local;
  if (result.status === 'applied') return { record: sent, syncStatus: 'synced' };
  if (result.status === 'superseded') {
    return applyRemoteVersion(local, parseRemoteRecord(result.record) ?? sent);
  }
  if (result.reason === 'futureTimestamp') {
    const updatedAt = createEditStamp(result.record, serverTimeMs);
    return { record: { ...sent, updatedAt }, syncStatus: 'changed' };
  }
  return { record: sent, syncStatus: 'changed', rejection: result.reason, restoredAtMs };
}
