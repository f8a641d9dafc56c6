import { expect, test } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import { DEFAULT_TRAINER_CONFIG } from '@/shared/music/trainerConfig';

import { getSoundLabel } from '../../../test/doubles/labelledSoundBank';
import { createTestPlayback, startTestPlayback } from '../../../test/doubles/testPlayback';
import { listDifferences, listOffsetsMs } from '../../../test/support/playedSounds';

const SMOOTH = { ...DEFAULT_TRAINER_CONFIG, startBpm: 80, targetBpm: 100, durationMin: 2 };
const STEPS = { ...SMOOTH, mode: 'step', targetBpm: 92, stepBars: 2, stepBpm: 5 };

async function startTrainer(config, practice = {}) {
  const testPlayback = await createTestPlayback();
  testPlayback.playback.updatePractice(practice);
  testPlayback.playback.armTrainer(config);
  await testPlayback.playback.startPlayback();
  testPlayback.context.advanceTime(0.15);
  return testPlayback;
}

/** Measures the tempo of each complete 4/4 bar that starts after `fromSec`. */
function listBarTempos(context, fromSec = 0) {
  const barTimesSec = context
    .listPlayedSounds()
    .filter((sound) => sound.timeSec > fromSec && getSoundLabel(sound) === 'classic accent')
    .map((sound) => sound.timeSec);
  return listDifferences(barTimesSec).map((barSec) => Number((240 / barSec).toFixed(2)));
}

test('a smooth ramp sets the tempo of each bar from the time played', async () => {
  const { context } = await startTrainer(SMOOTH);
  context.advanceTime(10);
  expect(listBarTempos(context)).toEqual([80, 80.5, 81]);
});

test('steps shorten the last step and hold the target', async () => {
  const { context } = await startTrainer(STEPS);
  context.advanceTime(26);
  expect(listBarTempos(context)).toEqual([80, 80, 85, 85, 90, 90, 92, 92, 92]);
});

test('steps slow down towards a lower target', async () => {
  const { context } = await startTrainer({ ...STEPS, targetBpm: 72, stepBars: 1 });
  context.advanceTime(14);
  expect(listBarTempos(context)).toEqual([80, 75, 72, 72]);
});

test('the tempo and progress advance in the background', async () => {
  const { playback, context, deviceStatus } = await startTrainer(SMOOTH);
  deviceStatus.setState({ isForeground: false });
  context.advanceTime(60.1);
  expect(playback.getState().click.bpm).toBeCloseTo(90, 0);
  expect(playback.getState().trainer.elapsedSec).toBeCloseTo(60, 0);
});

test('Stop pauses the ramp and Start resumes it', async () => {
  const { playback, context } = await startTrainer(SMOOTH);
  context.advanceTime(30);
  playback.stopPlayback();
  context.advanceTime(20);
  await playback.startPlayback();
  context.advanceTime(4);
  expect(listBarTempos(context, 50)).toEqual([85]);
});

test('an automatic stop counts its last bar towards the next step', async () => {
  const practice = { autoStopMode: 'bars', stopAfterBars: 2 };
  const { playback, context } = await startTrainer(STEPS, practice);
  context.advanceTime(10);
  await playback.startPlayback();
  context.advanceTime(4);
  expect(listBarTempos(context, 10)).toEqual([85]);
});

test('a count-in plays at the start tempo and does not advance the ramp', async () => {
  const { context } = await startTrainer(STEPS, { countInEnabled: true, countInBars: 2 });
  context.advanceTime(15);
  expect(listOffsetsMs(context)[8]).toBe(6000);
  expect(listBarTempos(context)).toEqual([80, 80, 85]);
});

test('an edit other than tempo leaves the ramp unchanged', async () => {
  const { playback, context } = await startTrainer(SMOOTH);
  context.advanceTime(4);
  playback.updateClick({ subdivision: 'eighth', accents: ['accent', 'ghost', 'mute', 'ghost'] });
  context.advanceTime(6);
  expect(listBarTempos(context)).toEqual([80, 80.5, 81]);
});

test('a trainer armed while playing starts at the next bar line', async () => {
  const { playback, context } = await startTestPlayback();
  context.advanceTime(0.7);
  playback.armTrainer(SMOOTH);
  context.advanceTime(8);
  expect(listBarTempos(context)).toEqual([120, 80, 80.5]);
});

test('arming a running trainer again resets its ramp', async () => {
  const { playback, context } = await startTrainer(STEPS);
  context.advanceTime(7);
  playback.armTrainer(STEPS);
  context.advanceTime(11);
  expect(listBarTempos(context)).toEqual([80, 80, 85, 80, 80, 85]);
});

test('a manual tempo change disarms the trainer and notifies the user', async () => {
  const { playback, context, notices } = await startTrainer(SMOOTH);
  context.advanceTime(10);
  playback.updateClick({ bpm: 120 });
  context.advanceTime(6);
  expect(listBarTempos(context, 10)).toEqual([120, 120]);
  expect(notices).toEqual([{ messageKey: 'playback.trainerDisarmed' }]);
});

test('losing premium disarms the trainer and keeps the current tempo', async () => {
  const { playback, context, premium } = await startTrainer(STEPS);
  context.advanceTime(7);
  premium.setState({ isPremium: false });
  context.advanceTime(11);
  expect(playback.getState().trainer).toBeNull();
  expect(listBarTempos(context)).toEqual([80, 80, 85, 85, 85, 85]);
});

test.each([
  [true, 80],
  [false, 120],
])('with isPremium %s, a song with a trainer loads at %d BPM', async (isPremium, expectedBpm) => {
  const { playback, premium } = await createTestPlayback();
  premium.setState({ isPremium });
  playback.loadPreset({ ...DEFAULT_CLICK_SETTINGS, trainer: SMOOTH });
  expect(playback.getState().click.bpm).toBe(expectedBpm);
  expect(playback.getState().trainer !== null).toBe(isPremium);
});

test('the free tier cannot arm the trainer', async () => {
  const { playback, premium } = await createTestPlayback();
  premium.setState({ isPremium: false });
  playback.armTrainer(SMOOTH);
  expect(playback.getState().trainer).toBeNull();
});

test("disarming a song's trainer returns to the song's tempo", async () => {
  const { playback } = await createTestPlayback();
  playback.loadPreset({ ...DEFAULT_CLICK_SETTINGS, bpm: 148, trainer: SMOOTH });
  playback.disarmTrainer();
  expect(playback.getState().click.bpm).toBe(148);
});

test('loading a song that ends the trainer notifies the user', async () => {
  const { playback, notices } = await startTrainer(SMOOTH);
  playback.loadPreset({ ...DEFAULT_CLICK_SETTINGS, trainer: null });
  expect(notices).toEqual([{ messageKey: 'playback.trainerEndedBySong' }]);
});
