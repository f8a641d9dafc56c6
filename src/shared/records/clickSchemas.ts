import { array, object, type ObjectSchema } from 'yup';

import {
  bpmSchema,
  createEnumSchema,
  createIntegerSchema,
  createTenthsSchema,
  idSchema,
} from './fieldSchemas';
import {
  BEAT_LEVELS,
  BEAT_UNITS,
  MAX_BEATS_PER_BAR,
  MAX_SWING,
  MIN_BEATS_PER_BAR,
  MIN_SWING,
  SUBDIVISIONS,
  TEMPO_UNITS,
  type ClickSettings,
} from '../music/clickSettings';
import { listTempoUnits } from '../music/meter';
import { TRAINER_MODES, TRAINER_RANGES, type TrainerConfig } from '../music/trainerConfig';

export const clickSettingsSchema: ObjectSchema<ClickSettings> = object({
  bpm: bpmSchema,
  beatsPerBar: createIntegerSchema({ min: MIN_BEATS_PER_BAR, max: MAX_BEATS_PER_BAR }),
  beatUnit: createEnumSchema(BEAT_UNITS),
  tempoUnit: createEnumSchema(TEMPO_UNITS).test(
    'signature',
    '${path} is not valid for beatsPerBar and beatUnit',
    (unit, { parent }) => listTempoUnits(parent).includes(unit),
  ),
  subdivision: createEnumSchema(SUBDIVISIONS),
  swing: createIntegerSchema({ min: MIN_SWING, max: MAX_SWING }),
  accents: array(createEnumSchema(BEAT_LEVELS))
    .required()
    .test(
      'length',
      '${path} must have beatsPerBar entries',
      (accents, { parent }) => accents.length === parent.beatsPerBar,
    ),
  kitId: idSchema,
});

export const trainerConfigSchema: ObjectSchema<TrainerConfig> = object({
  startBpm: bpmSchema,
  targetBpm: bpmSchema.test(
    'differsFromStart',
    '${path} must differ from startBpm',
    (targetBpm, { parent }) => targetBpm !== parent.startBpm,
  ),
  mode: createEnumSchema(TRAINER_MODES),
  durationMin: createIntegerSchema(TRAINER_RANGES.durationMin),
  stepBars: createIntegerSchema(TRAINER_RANGES.stepBars),
  stepBpm: createTenthsSchema(TRAINER_RANGES.stepBpm),
});
