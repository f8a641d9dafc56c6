import type { RecordDraft } from './libraryStore';
import type { LibraryView } from './libraryView';
import type { RecordCounts } from './limits';
import { getNextOrder } from './ordering';
import { processInSlices } from './slices';
import { createEditStamp, createRestoreStamp } from './stamps';
import { markDirty, type StoredRecord, type StoredRecords } from './storedRecord';
import { isPlainObject } from '../records/isPlainObject';
import { parseRecord } from '../records/parseRecord';
import { getRecordKey } from '../records/recordKey';
import type { LibraryRecord } from '../records/records';

type OrderedDraft = Exclude<RecordDraft, { kind: 'kit' }>;

/** Counts the records that `drafts` would make visible. */
export function countAddedRecords(
  drafts: readonly RecordDraft[],
  records: StoredRecords,
  view: LibraryView,
): RecordCounts {
  const setlistIds = new Set(view.setlists.map(({ id }) => id));
  const addedIds = { preset: new Set<string>(), kit: new Set<string>() };
  for (const draft of drafts) {
    // A live preset shows its setlist even if that was deleted, so it can add a setlist too.
    if (draft.kind === 'preset') setlistIds.add(draft.setlistId);

    const isLive = records.get(getRecordKey(draft))?.record.deleted === false;
    if (draft.kind === 'setlist') setlistIds.add(draft.id);
    else if (!isLive) addedIds[draft.kind].add(draft.id);
  }
  return {
    setlist: setlistIds.size - view.setlists.length,
    preset: addedIds.preset.size,
    kit: addedIds.kit.size,
  };
}

/** Overlays `changes` at every depth, which keeps the fields that only a newer app knows. */
function mergeFields(base: unknown, changes: unknown): unknown {
  if (!isPlainObject(base) || !isPlainObject(changes)) return changes;
  const merged = { ...base };
  for (const [field, value] of Object.entries(changes)) {
    merged[field] = mergeFields(base[field], value);
  }
  return merged;
}

/** Identifies the list that holds a record: a setlist's id, or null for the list of setlists. */
function getListId(record: OrderedDraft): string | null {
  return record.kind === 'preset' ? record.setlistId : null;
}

/** Turns drafts into stamped, ordered records. Rejects with a `ValidationError` for a bad draft. */
export async function buildRecords(
  drafts: readonly RecordDraft[],
  records: StoredRecords,
  view: LibraryView,
  nowMs: number,
  onProgress?: (builtCount: number) => void,
): Promise<StoredRecord[]> {
  const lastOrderByListId = new Map<string | null, number>();

  function assignOrder(draft: OrderedDraft, previous: LibraryRecord | undefined): number {
    const listId = getListId(draft);
    const rows = listId === null ? view.setlists : view.presetsBySetlistId.get(listId);
    const lastOrder = lastOrderByListId.get(listId) ?? rows?.at(-1)?.order ?? 0;
    const staysInList = previous && previous.kind !== 'kit' && getListId(previous) === listId;
    const order = draft.order ?? (staysInList ? previous.order : getNextOrder(lastOrder));
    lastOrderByListId.set(listId, Math.max(lastOrder, order));
    return order;
  }

  function buildRecord({ backupUpdatedAt, ...draft }: RecordDraft): StoredRecord {
    const stored = records.get(getRecordKey(draft));
    const previous = stored?.record;
    const changes = {
      ...draft,
      ...(draft.kind !== 'kit' && { order: assignOrder(draft, previous) }),
      name: draft.name.trim(),
      updatedAt: backupUpdatedAt
        ? createRestoreStamp(previous, backupUpdatedAt, nowMs)
        : createEditStamp(previous, nowMs),
      deleted: false,
    };
    const dirtyRecord = markDirty(parseRecord(mergeFields(previous, changes)), stored);
    return backupUpdatedAt ? { ...dirtyRecord, restoredAtMs: nowMs } : dirtyRecord;
  }

  const builtRecords: StoredRecord[] = [];
  await processInSlices(drafts, (slice) => {
    builtRecords.push(...slice.map(buildRecord));
    onProgress?.(builtRecords.length);
  });
  return builtRecords;
}
