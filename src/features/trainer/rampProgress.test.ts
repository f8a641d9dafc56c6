import { describe, expect, it } from 'vitest';

import { DEFAULT_TRAINER_CONFIG } from '@/shared/music/trainerConfig';
import { getRampDurationSec } from '@/shared/music/trainerRamp';

import { getRampProgress, listRampPoints } from './rampProgress';

const FOUR_FOUR = { beatsPerBar: 4, beatUnit: 4, tempoUnit: 'quarter' };
const SMOOTH = { ...DEFAULT_TRAINER_CONFIG, startBpm: 80, targetBpm: 100, durationMin: 2 };
// Two bars of 4 s at 60 BPM, then two bars of 2 s at 120 BPM.
const STEPPED = { ...SMOOTH, mode: 'step', startBpm: 60, targetBpm: 130, stepBpm: 60, stepBars: 2 };

describe('getRampProgress', () => {
  it('is half way after half of a smooth ramp', () => {
    expect(getRampProgress(SMOOTH, FOUR_FOUR, { elapsedSec: 60, completedBarCount: 21 })).toEqual({
      currentPoint: { timeSec: 60, bpm: 90 },
      fraction: 0.5,
      remainingSec: 60,
    });
  });

  it.each([SMOOTH, STEPPED])('stays at the end of a finished $mode ramp', (config) => {
    const position = { elapsedSec: 500, completedBarCount: 201 };
    expect(getRampProgress(config, FOUR_FOUR, position)).toMatchObject({
      currentPoint: { bpm: config.targetBpm },
      fraction: 1,
      remainingSec: 0,
    });
  });

  it('advances within a bar of a step', () => {
    const position = { elapsedSec: 9, completedBarCount: 2 };
    expect(getRampProgress(STEPPED, FOUR_FOUR, position).remainingSec).toBe(3);
  });

  it('does not count bars that pauses cut short', () => {
    const position = { elapsedSec: 30, completedBarCount: 0 };
    expect(getRampProgress(STEPPED, FOUR_FOUR, position).remainingSec).toBe(8);
  });

  it('times the remaining bars in the current meter', () => {
    const eightFour = { ...FOUR_FOUR, beatsPerBar: 8 };
    const position = { elapsedSec: 8, completedBarCount: 2 };
    expect(getRampProgress(STEPPED, eightFour, position).remainingSec).toBe(8);
  });
});

describe('listRampPoints', () => {
  it('lists both corners of each step, and shortens the last step', () => {
    expect(listRampPoints(STEPPED, FOUR_FOUR)).toEqual([
      { timeSec: 0, bpm: 60 },
      { timeSec: 8, bpm: 60 },
      { timeSec: 8, bpm: 120 },
      { timeSec: 12, bpm: 120 },
      { timeSec: 12, bpm: 130 },
    ]);
  });

  it('merges the steps of the longest ramp, and still ends at the target', () => {
    const config = { ...STEPPED, startBpm: 300, targetBpm: 20, stepBpm: 0.1 };
    const points = listRampPoints(config, FOUR_FOUR);
    expect(points).toHaveLength(201);
    expect(points.at(-1)).toEqual({
      timeSec: expect.closeTo(getRampDurationSec(config, FOUR_FOUR)),
      bpm: 20,
    });
  });
});
