import { expect, test } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from './clickSettings';
import { getRampBpm, getRampDurationSec, getStepCount } from './trainerRamp';

const STEP_CONFIG = { mode: 'step', startBpm: 80, targetBpm: 92, stepBars: 2, stepBpm: 5 };

function listStepTempos(config) {
  return [0, 2, 4, 6, 8].map((completedBarCount) =>
    getRampBpm(config, { completedBarCount, elapsedSec: 0 }),
  );
}

test('step mode shortens the last step and holds the target', () => {
  expect(listStepTempos(STEP_CONFIG)).toEqual([80, 85, 90, 92, 92]);
});

test('step mode slows down toward a lower target', () => {
  expect(listStepTempos({ ...STEP_CONFIG, targetBpm: 68 })).toEqual([80, 75, 70, 68, 68]);
});

test('steps of a tenth are counted without a floating-point remainder', () => {
  expect(getStepCount({ ...STEP_CONFIG, targetBpm: 80.7, stepBpm: 0.1 })).toBe(7);
});

test('a step ramp lasts as long as its bars before the target', () => {
  const expectedSec = 2 * (240 / 80 + 240 / 85 + 240 / 90);
  expect(getRampDurationSec(STEP_CONFIG, DEFAULT_CLICK_SETTINGS)).toBeCloseTo(expectedSec, 9);
});

test.each([
  [0, 80],
  [60, 90],
  [120, 100],
  [500, 100],
])('a smooth two-minute ramp from 80 to 100 is, after %d s, at %d', (elapsedSec, expectedBpm) => {
  const config = { mode: 'smooth', startBpm: 80, targetBpm: 100, durationMin: 2 };
  expect(getRampBpm(config, { elapsedSec, completedBarCount: 0 })).toBe(expectedBpm);
});
