import { compareVersions } from '@/shared/records/compareVersions';
import { getRecordKey } from '@/shared/records/recordKey';
import type { LibraryRecord } from '@/shared/records/records';
import { MAX_CLOCK_SKEW_MS, type PushResult } from '@/shared/records/syncProtocol';

import { type AccountSnapshot, type AccountUpdate, type StampedRecord } from './syncRepository';
import { rejectRecord, type ValidationResult } from './validatePushedRecord';
import { MAX_ACCOUNT_RECORD_COUNT } from '../limits';

interface MergedBatch extends AccountUpdate {
  results: PushResult[];
}

/** Applies last-writer-wins to `batch` in order, and gives each winner its own stamp. */
export function mergeBatch(
  snapshot: AccountSnapshot,
  batch: readonly ValidationResult[],
  nowMs: number,
): MergedBatch {
  const storedByKey = new Map(snapshot.records.map((record) => [getRecordKey(record), record]));
  const writesByKey = new Map<string, StampedRecord>();
  let { clockMs, recordCount } = snapshot;

  function mergeRecord(record: LibraryRecord): PushResult {
    const { kind, id } = record;
    const key = getRecordKey(record);
    const current = writesByKey.get(key)?.record ?? storedByKey.get(key);

    if (current) {
      const comparison = compareVersions(record, current);
      if (comparison < 0) return { kind, id, status: 'superseded', record: current };
      // A retry after a lost response needs no write.
      if (comparison === 0) return { kind, id, status: 'applied' };
    }
    if (Date.parse(record.updatedAt) > nowMs + MAX_CLOCK_SKEW_MS) {
      const message = `updatedAt must be at most ${MAX_CLOCK_SKEW_MS} ms ahead of serverTime`;
      return { ...rejectRecord(record, 'futureTimestamp', message), record: current };
    }
    if (!current && recordCount >= MAX_ACCOUNT_RECORD_COUNT) {
      const message = `account holds the maximum of ${MAX_ACCOUNT_RECORD_COUNT} records`;
      return rejectRecord(record, 'accountFull', message);
    }

    if (!current) recordCount += 1;
    clockMs = Math.max(clockMs, nowMs) + 1;
    writesByKey.set(key, { record, stampMs: clockMs });
    return { kind, id, status: 'applied' };
  }

  const results = batch.map((entry) =>
    entry.status === 'valid' ? mergeRecord(entry.record) : entry,
  );
  return { results, writes: [...writesByKey.values()], clockMs, recordCount };
}
