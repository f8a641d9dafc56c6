import { expect, test } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from './clickSettings';
import { changeTimeSignature, getBeatDurationSec, listTempoUnits } from './meter';

test('7/8 at quarter = 120 has a beat every 250 ms', () => {
  expect(getBeatDurationSec(120, { beatsPerBar: 7, beatUnit: 8, tempoUnit: 'quarter' })).toBe(0.25);
});

test('9/8 at dotted quarter = 72 has 216 beats a minute', () => {
  const meter = { beatsPerBar: 9, beatUnit: 8, tempoUnit: 'dottedQuarter' };
  expect(60 / getBeatDurationSec(72, meter)).toBeCloseTo(216, 9);
});

test.each([
  [4, 4, ['quarter']],
  [2, 2, ['quarter', 'half']],
  [7, 8, ['quarter', 'eighth']],
  [6, 8, ['quarter', 'dottedQuarter', 'eighth']],
  [6, 16, ['quarter', 'eighth']],
])('%d/%d offers the tempo units %j', (beatsPerBar, beatUnit, expectedUnits) => {
  expect(listTempoUnits({ beatsPerBar, beatUnit })).toEqual(expectedUnits);
});

test('a new signature keeps levels, adds normal beats and accents beat 1', () => {
  const click = { ...DEFAULT_CLICK_SETTINGS, accents: ['mute', 'ghost', 'accent', 'mute'] };
  const { accents } = changeTimeSignature(click, { beatsPerBar: 6, beatUnit: 8 });
  expect(accents).toEqual(['accent', 'ghost', 'accent', 'mute', 'normal', 'normal']);
});

test('choosing the current signature again keeps a muted beat 1', () => {
  const click = { ...DEFAULT_CLICK_SETTINGS, accents: ['mute', 'normal', 'mute', 'normal'] };
  expect(changeTimeSignature(click, { beatsPerBar: 4, beatUnit: 4 })).toEqual(click);
});

test.each([
  [9, 'dottedQuarter'],
  [7, 'quarter'],
])('changing dotted-quarter 6/8 to %d/8 gives the tempo unit %s', (beatsPerBar, expectedUnit) => {
  const click = {
    ...DEFAULT_CLICK_SETTINGS,
    beatsPerBar: 6,
    beatUnit: 8,
    tempoUnit: 'dottedQuarter',
  };
  expect(changeTimeSignature(click, { beatsPerBar, beatUnit: 8 }).tempoUnit).toBe(expectedUnit);
});
