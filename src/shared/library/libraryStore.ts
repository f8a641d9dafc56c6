import type { LimitViolation, RecordCounts } from './limits';
import type { StoredRecord, StoredRecords } from './storedRecord';
import type {
  CustomKit,
  LibraryRecord,
  Preset,
  RecordKind,
  RecordRef,
  Setlist,
} from '../records/records';
import { createStoreContext, type ReadonlyStore } from '../store/createStoreContext';

export interface LibraryState {
  /** False until the stored records are read. The metronome does not wait for it; writes do. */
  isLoaded: boolean;
  /** Visible setlists in display order. */
  setlists: readonly Setlist[];
  /** Live presets by setlist id, in display order. An unchanged list keeps its identity. */
  presetsBySetlistId: ReadonlyMap<string, readonly Preset[]>;
  customKits: readonly CustomKit[];
  /** Live records only, never tombstones. */
  liveCounts: RecordCounts;
}

type Draft<Saved extends LibraryRecord> = Omit<Saved, 'updatedAt' | 'deleted' | 'order'> & {
  /** When omitted, an existing record keeps its position and a new one is appended. */
  order?: number;
  /** The record's stamp in a backup, so that restoring it cannot beat a later edit elsewhere. */
  backupUpdatedAt?: string;
};

export type PresetDraft = Draft<Preset>;
export type RecordDraft = Draft<Setlist> | PresetDraft | Draft<CustomKit>;

export type WriteResult =
  | { status: 'saved' }
  | LimitViolation
  /** Storage refused the write, and has already notified the user. */
  | { status: 'failed' };

export interface LoadResult {
  unreadableCount: number;
}

export interface LibraryStore extends ReadonlyStore<LibraryState> {
  /** Resolves once `isLoaded` is true. */
  loadResult: Promise<LoadResult>;
  createRecordId: () => string;
  /** Finds a live record, or a deleted setlist that is visible because it has live presets. */
  findRecord: <Kind extends RecordKind>(
    ref: RecordRef<Kind>,
  ) => Extract<LibraryRecord, { kind: Kind }> | undefined;
  /**
   * Creates, edits or revives records by id, with a fresh stamp. This is the only way for a user
   * to add a record, and so the one place that enforces the limits. `progress` runs from 0 to 1.
   */
  saveRecords: (
    drafts: readonly RecordDraft[],
    onProgress?: (progress: number) => void,
  ) => Promise<WriteResult>;
  /** Writes a tombstone. Deleting a setlist also deletes its presets. */
  deleteRecord: (ref: RecordRef) => Promise<WriteResult>;
  moveRecord: (ref: RecordRef<'setlist' | 'preset'>, toIndex: number) => Promise<WriteResult>;
  /** For sync: the records with their tombstones and dirty marks. */
  getStoredRecords: () => StoredRecords;
  /** For sync: false when the stored version of `ref` could not be read, and must be left intact. */
  isRecordWritable: (ref: RecordRef) => boolean;
  /**
   * For sync: writes what `planChanges` returns, without a new stamp or a limit. No other mutation
   * runs between the plan and its write. Resolves to false when storage refused.
   */
  updateStoredRecords: (
    planChanges: (records: StoredRecords) => StoredRecord[],
  ) => Promise<boolean>;
}

export const [LibraryContext, useLibrary, useLibraryState] =
  createStoreContext<LibraryStore>('Library');
