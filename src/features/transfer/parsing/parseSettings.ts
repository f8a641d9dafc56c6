import {
  BEAT_LEVELS,
  DEFAULT_CLICK_SETTINGS,
  MAX_SWING,
  MIN_SWING,
  SUBDIVISIONS,
  type BeatLevel,
  type TimeSignature,
} from '@/shared/music/clickSettings';
import { BUILT_IN_KIT_IDS } from '@/shared/music/kits';
import { changeTimeSignature } from '@/shared/music/meter';
import { parseDecimal } from '@/shared/music/parseDecimal';
import {
  DEFAULT_TRAINER_CONFIG,
  TRAINER_MODES,
  type TrainerConfig,
} from '@/shared/music/trainerConfig';
import { trainerConfigSchema } from '@/shared/records/clickSchemas';

import { findEnumValue } from './normalizeText';
import { CSV_HEADERS, type Flagged, type Song, type SongCells, type SongField } from './song';

type SongSettings = Pick<Song, 'subdivision' | 'swing' | 'accents' | 'kitId' | 'trainer'>;

function parseSwing(text: string): number | undefined {
  const swing = parseDecimal(text.replace('%', '')) ?? NaN;
  return Number.isInteger(swing) && swing >= MIN_SWING && swing <= MAX_SWING ? swing : undefined;
}

function parseAccents(text: string, beatsPerBar: number): BeatLevel[] | undefined {
  const words = text.split(/\s+/);
  if (words.length !== beatsPerBar) return undefined;
  const levels = words.map((word) => findEnumValue(BEAT_LEVELS, word));
  return levels.every((level) => level !== undefined) ? levels : undefined;
}

function parseTrainer(cells: SongCells): Flagged<TrainerConfig | null> {
  const { trainerMode, trainerStartBpm = '', trainerTargetBpm = '' } = cells;
  if (!trainerMode && !trainerStartBpm && !trainerTargetBpm) return { value: null, flags: [] };

  const { trainerDurationMin, trainerStepBars, trainerStepBpm } = cells;
  const defaults = DEFAULT_TRAINER_CONFIG;
  const config = {
    startBpm: parseDecimal(trainerStartBpm),
    targetBpm: parseDecimal(trainerTargetBpm),
    mode: trainerMode ? findEnumValue(TRAINER_MODES, trainerMode) : defaults.mode,
    durationMin: trainerDurationMin ? parseDecimal(trainerDurationMin) : defaults.durationMin,
    stepBars: trainerStepBars ? parseDecimal(trainerStepBars) : defaults.stepBars,
    stepBpm: trainerStepBpm ? parseDecimal(trainerStepBpm) : defaults.stepBpm,
  };
  return trainerConfigSchema.isValidSync(config, { strict: true })
    ? { value: config, flags: [] }
    : { value: null, flags: [{ code: 'trainerIgnored' }] };
}

/** Parses the optional columns. An empty cell gives the default; an invalid one also a flag. */
export function parseSettings(
  cells: SongCells,
  signature: TimeSignature,
  customKitIds: readonly string[],
): Flagged<SongSettings> {
  const defaults = changeTimeSignature(DEFAULT_CLICK_SETTINGS, signature);
  const { value: trainer, flags } = parseTrainer(cells);

  function parseCell<Value>(
    field: SongField,
    parseText: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = cells[field];
    if (!text) return undefined;
    const value = parseText(text);
    if (value === undefined) {
      flags.push({ code: 'settingIgnored', text: `${CSV_HEADERS[field]}: ${text}` });
    }
    return value;
  }

  const subdivision = parseCell('subdivision', (text) => findEnumValue(SUBDIVISIONS, text));
  const swing = parseCell('swing', parseSwing);
  const accents = parseCell('accents', (text) => parseAccents(text, signature.beatsPerBar));
  const kitId = parseCell('kit', (text) =>
    customKitIds.includes(text) ? text : findEnumValue(BUILT_IN_KIT_IDS, text),
  );
  const value = {
    subdivision: subdivision ?? defaults.subdivision,
    swing: swing ?? defaults.swing,
    accents: accents ?? defaults.accents,
    kitId: kitId ?? defaults.kitId,
    trainer,
  };
  return { value, flags };
}
