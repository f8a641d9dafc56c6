import type {
  CustomKit,
  LibraryRecord,
  Preset,
  RecordKind,
  RecordRef,
  Setlist,
} from '../records/records';
import { createStoreContext, type ReadonlyStore } from '../store/createStoreContext';

export type RecordCounts = Record<RecordKind, number>;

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
};

export type PresetDraft = Draft<Preset>;
export type RecordDraft = Draft<Setlist> | PresetDraft | Draft<CustomKit>;

export type WriteResult =
  | { status: 'saved' }
  /** The write would exceed the free tier's limit for `kind`. Nothing was written. */
  | { status: 'locked'; kind: RecordKind }
  /** The write would exceed the library's capacity. Nothing was written. */
  | { status: 'full' }
  /** Storage refused the write, and has already notified the user. */
  | { status: 'failed' };

export interface LibraryStore extends ReadonlyStore<LibraryState> {
  createRecordId: () => string;
  /** Finds a live record. */
  findRecord: <Kind extends RecordKind>(
    ref: RecordRef<Kind>,
  ) => Extract<LibraryRecord, { kind: Kind }> | undefined;
  /**
   * Creates, edits or revives records by id, with a fresh stamp. This is the only way for a user
   * to add a record, and so the one place that enforces the limits.
   */
  saveRecords: (
    drafts: readonly RecordDraft[],
    onProgress?: (savedCount: number) => void,
  ) => Promise<WriteResult>;
  /** Writes a tombstone. Deleting a setlist also deletes its presets. */
  deleteRecord: (ref: RecordRef) => Promise<WriteResult>;
  moveRecord: (ref: RecordRef<'setlist' | 'preset'>, toIndex: number) => Promise<WriteResult>;
}

export const [LibraryContext, useLibrary, useLibraryState] =
  createStoreContext<LibraryStore>('Library');
