import { expect, test } from 'vitest';

import { startTestPlayback } from '../../../test/doubles/testPlayback';
import {
  listGains,
  listLabels,
  listOffsetFrames,
  listOffsetsMs,
} from '../../../test/support/playedSounds';

test.each([
  ['quarters at 120', {}, [0, 500, 1000]],
  ['eighths', { subdivision: 'eighth' }, [0, 250, 500]],
  ['triplets', { bpm: 100, subdivision: 'triplet' }, [0, 200, 400, 600]],
  ['sixteenths', { subdivision: 'sixteenth' }, [0, 125, 250, 375, 500]],
  ['sixteenth triplets', { bpm: 100, subdivision: 'sixteenthTriplet' }, [0, 100, 200, 300]],
  ['7/8 at quarter = 120', { beatsPerBar: 7, beatUnit: 8 }, [0, 250, 500]],
  ['6/8 at eighth = 120', { beatsPerBar: 6, beatUnit: 8, tempoUnit: 'eighth' }, [0, 500, 1000]],
  ['2/2 at half = 120', { beatsPerBar: 2, beatUnit: 2, tempoUnit: 'half' }, [0, 500, 1000]],
  ['eighths at 60% swing', { subdivision: 'eighth', swing: 60 }, [0, 300, 500, 800]],
  ['sixteenths at 60% swing', { subdivision: 'sixteenth', swing: 60 }, [0, 150, 250, 400, 500]],
  ['triplets without swing', { bpm: 100, subdivision: 'triplet', swing: 75 }, [0, 200, 400, 600]],
])('times %s', async (_name, click, expectedOffsetsMs) => {
  const { context } = await startTestPlayback(click);
  context.advanceTime(2);
  expect(listOffsetsMs(context).slice(0, expectedOffsetsMs.length)).toEqual(expectedOffsetsMs);
});

test('9/8 at dotted quarter = 72 plays 216 beats a minute', async () => {
  const click = { bpm: 72, beatsPerBar: 9, beatUnit: 8, tempoUnit: 'dottedQuarter' };
  const { context } = await startTestPlayback(click);
  context.advanceTime(60);
  expect(context.listPlayedSounds()).toHaveLength(216);
});

test('every click of an hour at a fractional tempo is on its nearest frame', async () => {
  const { context } = await startTestPlayback({ bpm: 133.7 });
  context.advanceTime(3600);
  const expectedFrames = Array.from({ length: 8022 }, (_, index) =>
    Math.round(((index * 60) / 133.7) * context.sampleRate),
  );
  expect(listOffsetFrames(context)).toEqual(expectedFrames);
});

test('each beat level has its own sound and gain', async () => {
  const { context } = await startTestPlayback({ accents: ['accent', 'normal', 'ghost', 'mute'] });
  context.advanceTime(2);
  expect(listLabels(context)).toEqual(['classic accent', 'classic normal', 'classic ghost']);
  expect(listGains(context)).toEqual([1, 1, 0.35]);
});

test('subdivision ticks play the ghost sound at 35%', async () => {
  const { context } = await startTestPlayback({ subdivision: 'triplet' });
  context.advanceTime(0.45);
  expect(listLabels(context)).toEqual(['classic accent', 'classic ghost', 'classic ghost']);
  expect(listGains(context)).toEqual([1, 0.35, 0.35]);
});

test('a muted beat silences its ticks', async () => {
  const accents = ['accent', 'mute', 'normal', 'normal'];
  const { context } = await startTestPlayback({ subdivision: 'eighth', accents });
  context.advanceTime(1.45);
  expect(listOffsetsMs(context)).toEqual([0, 250, 1000, 1250]);
});

test.each([1, 6])(
  'a 3 s stall after %d s loses nothing at the densest setting',
  async (startSec) => {
    const click = { bpm: 300, beatsPerBar: 16, beatUnit: 16, subdivision: 'sixteenthTriplet' };
    const { context } = await startTestPlayback(click);
    context.advanceTime(startSec);
    context.stallMainThread(3);
    context.advanceTime(7 - startSec);
    expect(listOffsetFrames(context)).toEqual(
      Array.from({ length: 1200 }, (_, index) => index * 400),
    );
  },
);

test('a stall beyond the horizon skips the overdue clicks and keeps the grid', async () => {
  const { context } = await startTestPlayback({ bpm: 60 });
  context.stallMainThread(7.5);
  context.advanceTime(2);
  expect(listOffsetsMs(context)).toEqual([0, 1000, 2000, 3000, 8000, 9000]);
});
