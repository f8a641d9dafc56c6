import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ValidationError } from 'yup';

import { findNameError } from './fieldSchemas';
import { parseRecord } from './parseRecord';
import {
  createKitDraft,
  createPresetDraft,
  createSetlistDraft,
} from '../../../test/doubles/testLibrary';
import { DEFAULT_TRAINER_CONFIG as TRAINER } from '../music/trainerConfig';

const VERSION = { updatedAt: '2027-03-01T10:00:00.000Z', deleted: false };
const SETLIST = { ...createSetlistDraft('gig'), ...VERSION, order: 1 };
const PRESET = { ...createPresetDraft('song', 'gig', { trainer: TRAINER }), ...VERSION, order: 1 };
const KIT = { ...createKitDraft('kit'), ...VERSION };

it.each([SETLIST, PRESET, KIT])('accepts a $kind and keeps its unknown fields', (record) => {
  expect(parseRecord({ ...record, tags: ['new'] })).toEqual({ ...record, tags: ['new'] });
});

it('defaults a missing tempoUnit to quarter', () => {
  const { tempoUnit, ...preset } = PRESET;
  expect(parseRecord(preset).tempoUnit).toBe('quarter');
});

it.each([20, 92.5, 133.3, 300])('accepts a bpm of %s', (bpm) => {
  expect(parseRecord({ ...PRESET, bpm }).bpm).toBe(bpm);
});

it.each([
  ['kind', 'album'],
  ['id', ''],
  ['id', 'x'.repeat(65)],
  ['id', 'a\0b'],
  ['name', ' padded'],
  ['bpm', 19.9],
  ['bpm', 300.1],
  ['bpm', 92.55],
  ['bpm', '120'],
  ['beatUnit', 3],
  ['tempoUnit', 'half'],
  ['swing', 76],
  ['accents', ['accent']],
  ['trainer', { ...TRAINER, targetBpm: TRAINER.startBpm }],
  ['order', 2 ** 31],
  ['order', null],
  ['deleted', null],
  ['updatedAt', '2027-03-01T11:00:00.000+01:00'],
  ['updatedAt', '2027-02-30T10:00:00.000Z'],
])('names %s when it is %j', (field, value) => {
  expect(() => parseRecord({ ...PRESET, [field]: value })).toThrow(field);
});

it('throws nothing but a ValidationError, whatever a field holds', () => {
  const mutatedRecord = fc
    .constantFrom(SETLIST, PRESET, KIT)
    .chain((record) =>
      fc
        .tuple(
          fc.constantFrom(...Object.keys(record)),
          fc.option(fc.jsonValue(), { nil: undefined }),
        )
        .map(([field, value]) => JSON.parse(JSON.stringify({ ...record, [field]: value }))),
    );
  const property = fc.property(mutatedRecord, (record) => {
    try {
      parseRecord(record);
    } catch (error) {
      expect(error).toBeInstanceOf(ValidationError);
    }
  });
  fc.assert(property, { numRuns: 500 });
});

it.each([
  ['🥁'.repeat(60), null],
  [` ${'x'.repeat(60)} `, null],
  ['x'.repeat(61), 'tooLong'],
  [' \u3000\n', 'empty'],
  ['half \uD83E', 'invalidCharacter'],
])('findNameError(%j) is %s', (name, expectedError) => {
  expect(findNameError(name)).toBe(expectedError);
});
