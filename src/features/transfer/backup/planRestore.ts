import type { LibraryStore, RecordDraft } from '@/shared/library/libraryStore';
import { compareVersions } from '@/shared/records/compareVersions';
import type { LibraryRecord } from '@/shared/records/records';

export interface RestorePlan {
  /** The records that the library lacks, has deleted, or holds in an older version. */
  drafts: RecordDraft[];
  /** The backup's versions of records that have a later stamp here. Saving one counts as an edit. */
  supersededDrafts: RecordDraft[];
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
  const plan: RestorePlan = { drafts: [], supersededDrafts: [] };
  for (const record of backupRecords) {
    const liveRecord = library.findRecord(record);
    if (liveRecord && hasEqualContent(liveRecord, record)) continue;

    if (liveRecord && compareVersions(liveRecord, record) > 0) plan.supersededDrafts.push(record);
    else plan.drafts.push({ ...record, backupUpdatedAt: record.updatedAt });
  }
  return plan;
}
