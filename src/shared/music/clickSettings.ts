import { DEFAULT_KIT_ID } from './kits';

export const MIN_BEATS_PER_BAR = 1;
export const MAX_BEATS_PER_BAR = 16;
export const MIN_SWING = 50;
export const MAX_SWING = 75;

export const BEAT_UNITS = [2, 4, 8, 16] as const;
export type BeatUnit = (typeof BEAT_UNITS)[number];

export const TEMPO_UNITS = ['quarter', 'dottedQuarter', 'eighth', 'half'] as const;
export type TempoUnit = (typeof TEMPO_UNITS)[number];

export const SUBDIVISIONS = [
  'quarter',
  'eighth',
  'triplet',
  'sixteenth',
  'sixteenthTriplet',
] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

export const BEAT_LEVELS = ['accent', 'normal', 'ghost', 'mute'] as const;
export type BeatLevel = (typeof BEAT_LEVELS)[number];

export interface TimeSignature {
  beatsPerBar: number;
  beatUnit: BeatUnit;
}

export interface Meter extends TimeSignature {
  /** The note value that `bpm` counts. */
  tempoUnit: TempoUnit;
}

/** Everything that determines how a bar sounds. */
export interface ClickSettings extends Meter {
  bpm: number;
  subdivision: Subdivision;
  /** The first click's share of each pair of subdivisions, in percent. */
  swing: number;
  /** One level for each beat of the bar. */
  accents: BeatLevel[];
  kitId: string;
}

export const DEFAULT_CLICK_SETTINGS: ClickSettings = {
  bpm: 120,
  beatsPerBar: 4,
  beatUnit: 4,
  tempoUnit: 'quarter',
  subdivision: 'quarter',
  swing: MIN_SWING,
  accents: ['accent', 'normal', 'normal', 'normal'],
  kitId: DEFAULT_KIT_ID,
};

/** Copies the click settings out of a wider object, such as a preset. */
export function pickClickSettings(source: ClickSettings): ClickSettings {
  const { bpm, beatsPerBar, beatUnit, tempoUnit, subdivision, swing, accents, kitId } = source;
  return { bpm, beatsPerBar, beatUnit, tempoUnit, subdivision, swing, accents, kitId };
}

export function areClickSettingsEqual(first: ClickSettings, second: ClickSettings): boolean {
  return JSON.stringify(pickClickSettings(first)) === JSON.stringify(pickClickSettings(second));
}
