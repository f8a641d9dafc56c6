import { describe, expect, test } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';

import { createTestPlayback, startTestPlayback } from '../../../test/doubles/testPlayback';
import { listGains, listLabels, listOffsetsMs } from '../../../test/support/playedSounds';

const SLOW_WOOD_SONG = { ...DEFAULT_CLICK_SETTINGS, bpm: 60, kitId: 'wood', trainer: null };

describe('tempo', () => {
  test('changes 100 ms after the edit and keeps the position in the beat', async () => {
    const { playback, context } = await startTestPlayback({ bpm: 60 });
    context.advanceTime(0.4);
    playback.updateClick({ bpm: 120 });
    context.advanceTime(1);
    expect(listOffsetsMs(context)).toEqual([0, 750, 1250]);
  });

  test('a drag from 120 to 20 and back clicks within 600 ms of its end', async () => {
    const { playback, context } = await startTestPlayback();
    for (let distanceBpm = -100; distanceBpm <= 100; distanceBpm += 2) {
      context.advanceTime(0.016);
      playback.updateClick({ bpm: 20 + Math.abs(distanceBpm) });
    }
    const clickCount = context.listPlayedSounds().length;
    context.advanceTime(0.6);
    expect(context.listPlayedSounds().length).toBeGreaterThan(clickCount);
  });

  test('a stall in the middle of a drag loses no click', async () => {
    const { playback, context } = await startTestPlayback({ bpm: 100 });
    for (let bpm = 101; bpm <= 120; bpm += 1) {
      context.advanceTime(0.11);
      playback.updateClick({ bpm });
    }
    context.stallMainThread(0.1);
    const clickCount = context.listPlayedSounds().length;
    context.stallMainThread(3);
    expect(context.listPlayedSounds()).toHaveLength(clickCount + 6);
  });

  test.each([
    [350, 300],
    [5, 20],
    [92.46, 92.5],
  ])('%d is stored as %d', async (bpm, expectedBpm) => {
    const { playback } = await createTestPlayback();
    playback.updateClick({ bpm });
    expect(playback.getState().click.bpm).toBe(expectedBpm);
  });
});

describe('from the first click more than 100 ms away', () => {
  test.each([
    [0.39, [0, 1000]],
    [0.41, [0, 500, 1000]],
  ])('muting the beat at 0.5 s, at %d s', async (editSec, expectedOffsetsMs) => {
    const { playback, context } = await startTestPlayback();
    context.advanceTime(editSec);
    playback.updateClick({ accents: ['accent', 'mute', 'normal', 'normal'] });
    context.advanceTime(0.8);
    expect(listOffsetsMs(context)).toEqual(expectedOffsetsMs);
  });

  test('a new kit is heard', async () => {
    const { playback, context } = await startTestPlayback();
    playback.updateClick({ kitId: 'wood' });
    context.advanceTime(1);
    expect(listLabels(context)).toEqual(['classic accent', 'wood normal']);
  });

  test('a new volume is heard', async () => {
    const { settings, context } = await startTestPlayback();
    settings.setState({ volumePercent: 50 });
    context.advanceTime(1);
    expect(listGains(context)).toEqual([1, 0.25]);
  });
});

describe('at the next bar line', () => {
  test.each([
    ['signature', {}, { beatUnit: 8 }, [0, 500, 1000, 1250, 1500]],
    ['subdivision', {}, { subdivision: 'eighth' }, [0, 500, 1000, 1250, 1500]],
    ['swing', { subdivision: 'eighth' }, { swing: 60 }, [0, 250, 500, 750, 1000, 1300, 1500]],
    ['tempo unit', { beatUnit: 8 }, { tempoUnit: 'eighth' }, [0, 250, 500, 1000, 1500]],
  ])('a new %s is heard', async (_name, click, changes, expectedOffsetsMs) => {
    const { playback, context } = await startTestPlayback({ beatsPerBar: 2, ...click });
    playback.updateClick(changes);
    context.advanceTime(1.6);
    expect(listOffsetsMs(context)).toEqual(expectedOffsetsMs);
  });

  test("a song's tempo and kit are heard", async () => {
    const { playback, context } = await startTestPlayback({ beatsPerBar: 2 });
    playback.loadPreset(SLOW_WOOD_SONG);
    context.advanceTime(2.1);
    expect(listOffsetsMs(context)).toEqual([0, 500, 1000, 2000]);
    expect(listLabels(context).slice(1, 3)).toEqual(['classic normal', 'wood accent']);
  });

  test('the change stops being pending', async () => {
    const { playback, context } = await startTestPlayback();
    playback.updateClick({ beatsPerBar: 7, beatUnit: 8 });
    expect(playback.getState().outgoingClick).toEqual(DEFAULT_CLICK_SETTINGS);
    context.advanceTime(1.95);
    expect(playback.getState().outgoingClick).toEqual(DEFAULT_CLICK_SETTINGS);
    context.advanceTime(0.1);
    expect(playback.getState().outgoingClick).toBeNull();
  });
});

test('a pending signature does not delay a tempo change', async () => {
  const { playback, context } = await startTestPlayback({ bpm: 60, beatsPerBar: 2 });
  playback.updateClick({ beatUnit: 8 });
  context.advanceTime(0.4);
  playback.updateClick({ bpm: 120 });
  context.advanceTime(1.2);
  expect(listOffsetsMs(context)).toEqual([0, 750, 1250, 1500]);
});

test('a change that is undone before the bar line is not pending', async () => {
  const { playback } = await startTestPlayback();
  playback.updateClick({ subdivision: 'triplet' });
  playback.updateClick({ subdivision: 'quarter' });
  expect(playback.getState().outgoingClick).toBeNull();
});

test('Stop ends the pending state', async () => {
  const { playback } = await startTestPlayback();
  playback.loadPreset(SLOW_WOOD_SONG);
  playback.stopPlayback();
  expect(playback.getState().outgoingClick).toBeNull();
});

test('a song loaded well before the first click plays from the first bar', async () => {
  const { playback, context } = await createTestPlayback();
  await playback.startPlayback();
  playback.loadPreset(SLOW_WOOD_SONG);
  context.advanceTime(1.5);
  expect(listLabels(context)).toEqual(['wood accent', 'wood normal']);
});

test('the click and the practice tools survive a restart, which opens stopped', async () => {
  const { playback, storage } = await startTestPlayback({ bpm: 92.5 }, { dropPercent: 30 });
  playback.updateClick({ beatsPerBar: 7, beatUnit: 8, kitId: 'wood' });
  const { click, practice } = playback.getState();
  const getRestartedState = async () => (await createTestPlayback({ storage })).playback.getState();
  await expect.poll(getRestartedState).toMatchObject({ click, practice, status: 'stopped' });
});
