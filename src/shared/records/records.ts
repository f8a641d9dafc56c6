import type { ClickSettings } from '../music/clickSettings';
import type { KitSounds } from '../music/kits';
import type { TrainerConfig } from '../music/trainerConfig';

interface RecordFields {
  id: string;
  name: string;
  /** ISO 8601 in UTC with milliseconds. */
  updatedAt: string;
  /** True for a tombstone. */
  deleted: boolean;
}

export interface Setlist extends RecordFields {
  kind: 'setlist';
  order: number;
}

export interface Preset extends RecordFields, ClickSettings {
  kind: 'preset';
  setlistId: string;
  trainer: TrainerConfig | null;
  order: number;
}

export interface CustomKit extends RecordFields {
  kind: 'kit';
  builtIn: boolean;
  premium: boolean;
  sounds: KitSounds;
}

/** A stored or synced record. It may carry fields of a newer version, which must be preserved. */
export type LibraryRecord = Setlist | Preset | CustomKit;

export type RecordKind = LibraryRecord['kind'];

export const RECORD_KINDS: readonly RecordKind[] = ['setlist', 'preset', 'kit'];

export interface RecordRef<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  id: string;
}
