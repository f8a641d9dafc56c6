import type { LibraryStore, RecordDraft } from '@/shared/library/libraryStore';
import { compareVersions } from '@/shared/records/compareVersions';
import type { LibraryRecord } from '@/shared/records/records';

export interface RestorePlan {
  /** The records that the library lacks, has deleted, or holds in an older version. */
  drafts: RecordDraft[];
  /** The number of records that were edited after the backup, and stay as they are. */
  newerCount: number;
}

function hasEqualContent(first: LibraryRecord, second: LibraryRecord): boolean {
  return (
    compareVersions(first, { ...second, updatedAt: first.updatedAt, deleted: first.deleted }) === 0
  );
}

export function planRestore(
  backupRecords: readonly LibraryRecord[],
  library: Pick<LibraryStore, 'findRecord'>,
): RestorePlan {
  const plan: RestorePlan = { drafts: [], newerCount: 0 };
  for (const record of backupRecords) {
    const liveRecord = library.findRecord(record);
    if (liveRecord && hasEqualContent(liveRecord, record)) continue;

    if (liveRecord && compareVersions(liveRecord, record) > 0) plan.newerCount += 1;
    else plan.drafts.push({ ...record, backupUpdatedAt: record.updatedAt });
  }
  return plan;
}
