import fc from 'fast-check';

import { BEAT_LEVELS, BEAT_UNITS, SUBDIVISIONS } from '@/shared/music/clickSettings';
import { BUILT_IN_KIT_IDS } from '@/shared/music/kits';
import { listTempoUnits } from '@/shared/music/meter';
import { TRAINER_MODES } from '@/shared/music/trainerConfig';
import { findNameError } from '@/shared/records/fieldSchemas';

/** nanoid's alphabet includes `-`, which a spreadsheet reads as the start of a formula. */
export const CUSTOM_KIT_ID = '-x7Q_kit';

const createTenthsArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

/** Single-line names that look like formulas, separators, headers and tempos. */
export const nameArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...'=+-@\'",;|()# '.split(''), 'Title', 'Break', '66', ' 3/4', ' 90 bpm'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    ),
    { minLength: 1, maxLength: 6 },
  )
  .map((parts) => parts.join('').trim())
  .filter((name) => findNameError(name) === null && !/[\u2028\u2029\uFFFD]/.test(name));

const trainerArbitrary = fc
  .record(
    {
      startBpm: createTenthsArbitrary(20, 300),
      targetBpm: createTenthsArbitrary(20, 300),
      mode: fc.constantFrom(...TRAINER_MODES),
      durationMin: fc.integer({ min: 1, max: 60 }),
      stepBars: fc.integer({ min: 1, max: 32 }),
      stepBpm: createTenthsArbitrary(0.1, 20),
    },
    { noNullPrototype: true },
  )
  .filter(({ startBpm, targetBpm }) => startBpm !== targetBpm);

export const songArbitrary = fc
  .record({
    beatsPerBar: fc.integer({ min: 1, max: 16 }),
    beatUnit: fc.constantFrom(...BEAT_UNITS),
  })
  .chain((signature) =>
    fc
      .record({
        name: nameArbitrary,
        bpm: createTenthsArbitrary(20, 300),
        tempoUnit: fc.constantFrom(...listTempoUnits(signature)),
        subdivision: fc.constantFrom(...SUBDIVISIONS),
        swing: fc.integer({ min: 50, max: 75 }),
        accents: fc.array(fc.constantFrom(...BEAT_LEVELS), {
          minLength: signature.beatsPerBar,
          maxLength: signature.beatsPerBar,
        }),
        kitId: fc.constantFrom(...BUILT_IN_KIT_IDS, CUSTOM_KIT_ID),
        trainer: fc.option(trainerArbitrary),
      })
      .map((fields) => ({ ...signature, ...fields })),
  );
