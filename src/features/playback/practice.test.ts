import { afterEach, expect, test, vi } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';

import { startTestPlayback } from '../../../test/doubles/testPlayback';
import { listLabels, listOffsetsMs } from '../../../test/support/playedSounds';

afterEach(() => vi.restoreAllMocks());

test('a count-in plays every beat with its own sound and no subdivisions', async () => {
  const click = { beatsPerBar: 2, subdivision: 'eighth', accents: ['accent', 'mute'] };
  const { context } = await startTestPlayback(click, { countInEnabled: true, countInBars: 2 });
  context.advanceTime(3);
  expect(listOffsetsMs(context)).toEqual([0, 500, 1000, 1500, 2000, 2250]);
  expect(listLabels(context).slice(3, 5)).toEqual(['countIn', 'classic accent']);
});

test('the bar number and elapsed time exclude the count-in', async () => {
  const { playback, context } = await startTestPlayback({}, { countInEnabled: true });
  context.advanceTime(1.9);
  expect(playback.getState()).toMatchObject({ barNumber: 0, elapsedSec: 0 });
  context.advanceTime(5.5);
  expect(playback.getState()).toMatchObject({ barNumber: 3, elapsedSec: 5 });
});

test('silent bars alternate with played bars', async () => {
  const practice = { silentBarsEnabled: true, playBars: 2, restBars: 3 };
  const { context } = await startTestPlayback({ bpm: 60, beatsPerBar: 1 }, practice);
  context.advanceTime(11);
  expect(listOffsetsMs(context)).toEqual([0, 1000, 5000, 6000, 10_000]);
});

test.each([10, 50, 90])('dropPercent %d drops that share of the beats', async (dropPercent) => {
  vi.spyOn(Math, 'random').mockReturnValue(0.3);
  const { context } = await startTestPlayback({ bpm: 300, beatUnit: 16 }, { dropPercent });
  context.advanceTime(100);
  const playedPercent = (context.listPlayedSounds().length / 2000) * 100;
  expect(Math.abs(100 - playedPercent - dropPercent)).toBeLessThan(3);
});

test('planning again drops the same beats', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.3);
  const unedited = await startTestPlayback({}, { dropPercent: 50 });
  const edited = await startTestPlayback({}, { dropPercent: 50 });
  for (let editCount = 0; editCount < 100; editCount += 1) {
    edited.playback.reloadKit();
    edited.context.advanceTime(0.3);
    unedited.context.advanceTime(0.3);
  }
  expect(listOffsetsMs(edited.context)).toEqual(listOffsetsMs(unedited.context));
});

test('each Start drops different beats', async () => {
  vi.spyOn(Math, 'random').mockReturnValueOnce(0.3).mockReturnValueOnce(0.7);
  const first = await startTestPlayback({}, { dropPercent: 50 });
  const second = await startTestPlayback({}, { dropPercent: 50 });
  first.context.advanceTime(30);
  second.context.advanceTime(30);
  expect(listOffsetsMs(first.context)).not.toEqual(listOffsetsMs(second.context));
});

test('a bar limit excludes the count-in', async () => {
  const practice = { countInEnabled: true, autoStopMode: 'bars', stopAfterBars: 8 };
  const { playback, context } = await startTestPlayback({}, practice);
  context.advanceTime(30);
  expect(context.listPlayedSounds()).toHaveLength(4 + 32);
  expect(playback.getState()).toMatchObject({ status: 'stopped', barNumber: 8, elapsedSec: 16 });
});

test.each([
  [120, 120],
  [116, 116],
  [90, 92],
])('a one-minute limit at %d BPM stops on a bar line after %d beats', async (bpm, beatCount) => {
  const practice = { autoStopMode: 'minutes', stopAfterMinutes: 1 };
  const { context } = await startTestPlayback({ bpm }, practice);
  context.advanceTime(70);
  expect(context.listPlayedSounds()).toHaveLength(beatCount);
});

test('a limit that has already passed stops at the next bar line', async () => {
  const { playback, context } = await startTestPlayback();
  context.advanceTime(5);
  playback.updatePractice({ autoStopMode: 'bars', stopAfterBars: 1 });
  context.advanceTime(5);
  expect(context.listPlayedSounds()).toHaveLength(12);
});

test('playback continues when the limit is removed in the last bar', async () => {
  const practice = { autoStopMode: 'bars', stopAfterBars: 1 };
  const { playback, context } = await startTestPlayback({}, practice);
  context.advanceTime(1.8);
  playback.updatePractice({ autoStopMode: 'off' });
  context.advanceTime(1);
  expect(listOffsetsMs(context)).toEqual([0, 500, 1000, 1500, 2000, 2500]);
});

test('a count-in accents the groups of the bar', async () => {
  const accents = ['normal', 'ghost', 'accent', 'mute'];
  const { playback, context } = await startTestPlayback(
    { accents },
    { countInEnabled: true, countInBars: 2 },
  );
  context.advanceTime(1.75);
  const levels = [];
  playback.subscribeToBeats(({ level }) => levels.push(level));
  context.advanceTime(2);
  expect(levels).toEqual(['accent', 'normal', 'accent', 'normal']);
});

test('a new song starts the cycle of silent bars again', async () => {
  const practice = { silentBarsEnabled: true, playBars: 1, restBars: 1 };
  const { playback, context } = await startTestPlayback({}, practice);
  context.advanceTime(1);
  playback.loadPreset({ ...DEFAULT_CLICK_SETTINGS, trainer: null });
  context.advanceTime(4.9);
  expect(listOffsetsMs(context).slice(4)).toEqual([2000, 2500, 3000, 3500]);
});

test('a song loaded in the last bar before an automatic stop plays its own bars', async () => {
  const { playback, context } = await startTestPlayback(
    {},
    { autoStopMode: 'bars', stopAfterBars: 2 },
  );
  context.advanceTime(3);
  playback.loadPreset({ ...DEFAULT_CLICK_SETTINGS, trainer: null });
  context.advanceTime(10);
  expect(context.listPlayedSounds()).toHaveLength(8 + 8);
});
