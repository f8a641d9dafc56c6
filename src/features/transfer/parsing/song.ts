import type { ClickSettings } from '@/shared/music/clickSettings';
import type { Preset } from '@/shared/records/records';

/** The part of a preset that a song list carries. */
export type Song = ClickSettings & Pick<Preset, 'name' | 'trainer'>;

/** The columns of an exported CSV file, in order. */
export const CSV_HEADERS = {
  name: 'Title',
  tempo: 'Tempo',
  tempoUnit: 'Tempo Unit',
  timeSignature: 'Time Signature',
  subdivision: 'Subdivision',
  swing: 'Swing',
  accents: 'Accents',
  kit: 'Kit',
  trainerMode: 'Trainer Mode',
  trainerStartBpm: 'Trainer Start BPM',
  trainerTargetBpm: 'Trainer Target BPM',
  trainerDurationMin: 'Trainer Minutes',
  trainerStepBars: 'Trainer Step Bars',
  trainerStepBpm: 'Trainer Step BPM',
} as const;

export type SongField = keyof typeof CSV_HEADERS;

export const SONG_FIELDS = Object.keys(CSV_HEADERS) as SongField[];

/** The unparsed text of each field of one line or table row. */
export type SongCells = Partial<Record<SongField, string>>;

export type FlagCode =
  | 'heading'
  | 'nameMissing'
  | 'nameTooLong'
  | 'nameCharacters'
  | 'tempoMissing'
  | 'tempoUnreadable'
  | 'tempoOutOfRange'
  | 'tempoRounded'
  | 'tempoAmbiguous'
  | 'tempoConverted'
  | 'signatureUnreadable'
  | 'signatureFromDate'
  | 'settingIgnored'
  | 'trainerIgnored'
  | 'textIgnored'
  | 'tooManyCells';

/** Reports input that was changed or not understood. */
export interface Flag {
  code: FlagCode;
  /** The input that the flag refers to. */
  text?: string;
}

/** A valid value, with a flag for each way in which it differs from the input. */
export interface Flagged<Value> {
  value: Value;
  flags: Flag[];
}

export interface SongRow {
  sourceText: string;
  /** Always valid, so that any row can be saved. */
  song: Song;
  /** False when the source names no kit. Such a song is saved with the working kit. */
  hasKit: boolean;
  flags: Flag[];
}

export function isHeadingRow(row: SongRow): boolean {
  return row.flags.some((flag) => flag.code === 'heading');
}

/** True for a flag that the user should check, false for one that only informs. */
export function isWarning(flag: Flag): boolean {
  return flag.code !== 'heading' && flag.code !== 'tempoRounded';
}
