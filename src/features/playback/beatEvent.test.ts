import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTestPlayback } from '../../../test/doubles/testPlayback';

const RENDER_QUANTUM_MS = 128 / 48;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function recordBeats(click = {}, practice = {}) {
  const testPlayback = await createTestPlayback();
  const { playback, context } = testPlayback;
  const beats = [];
  playback.subscribeToBeats((beat) => beats.push({ ...beat, emittedSec: context.currentTime }));
  playback.updateClick(click);
  playback.updatePractice(practice);
  await playback.startPlayback();

  /** Advances the audio clock and the timers together. */
  function advanceClocks(durationSec) {
    for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += RENDER_QUANTUM_MS) {
      context.advanceTime(RENDER_QUANTUM_MS / 1000);
      vi.advanceTimersByTime(RENDER_QUANTUM_MS);
    }
  }
  return { ...testPlayback, beats, advanceClocks };
}

test.each([0, 400])('a beat is emitted %d ms after its click, within 12 ms', async (offsetMs) => {
  const { settings, context, beats, advanceClocks } = await recordBeats({ bpm: 233.3 });
  settings.setState({ latencyOffsetMs: offsetMs });
  advanceClocks(5.2 + offsetMs / 1000);
  const clicks = context.listPlayedSounds();
  const errorsMs = beats.map(({ emittedSec }, index) =>
    Math.abs((emittedSec - clicks[index].timeSec) * 1000 - offsetMs),
  );
  expect(beats).toHaveLength(20);
  expect(Math.max(...errorsMs)).toBeLessThan(12);
});

test('subdivision ticks emit no beat', async () => {
  const { beats, advanceClocks } = await recordBeats({ subdivision: 'sixteenth' });
  advanceClocks(2.5);
  expect(beats.map((beat) => beat.beatIndex)).toEqual([0, 1, 2, 3, 0]);
});

test('a muted beat is visible and triggers no cues', async () => {
  const accents = ['accent', 'mute'];
  const { beats, advanceClocks } = await recordBeats({ beatsPerBar: 2, accents });
  advanceClocks(1);
  expect(beats).toMatchObject([
    { level: 'accent', isVisible: true, triggersCues: true },
    { level: 'mute', isVisible: true, triggersCues: false },
  ]);
});

test('a dropped beat triggers no cues', async () => {
  const { context, beats, advanceClocks } = await recordBeats({}, { dropPercent: 90 });
  advanceClocks(10);
  expect(beats.filter((beat) => beat.triggersCues)).toHaveLength(context.listPlayedSounds().length);
});

test.each([true, false])('a silent bar follows hideCuesInRests %s', async (hideCuesInRests) => {
  const practice = { silentBarsEnabled: true, playBars: 1, restBars: 1, hideCuesInRests };
  const { beats, advanceClocks } = await recordBeats({ beatsPerBar: 1 }, practice);
  advanceClocks(1);
  expect(beats).toMatchObject([
    { isVisible: true, triggersCues: true },
    { isVisible: !hideCuesInRests, triggersCues: !hideCuesInRests },
  ]);
});

test('a stall is followed by the current beat alone, with its delay', async () => {
  const { context, beats } = await recordBeats();
  context.stallMainThread(2.35);
  expect(beats).toMatchObject([{ sequenceNumber: 4, delaySec: expect.closeTo(0.2) }]);
});

test('no beat is emitted in the background', async () => {
  const { deviceStatus, beats, advanceClocks } = await recordBeats();
  advanceClocks(1);
  deviceStatus.setState({ isForeground: false });
  advanceClocks(2);
  expect(beats).toHaveLength(2);
});

test('no beat is emitted after Stop', async () => {
  const { playback, beats, advanceClocks } = await recordBeats();
  advanceClocks(0.62);
  playback.stopPlayback();
  advanceClocks(2);
  expect(beats).toHaveLength(1);
});

test('a listener that throws is reported and does not affect later listeners', async () => {
  const { playback, errors, advanceClocks } = await recordBeats();
  const error = new Error('listener failed');
  const laterListener = vi.fn();
  playback.subscribeToBeats(() => {
    throw error;
  });
  playback.subscribeToBeats(laterListener);
  advanceClocks(0.5);
  expect(errors).toEqual([error]);
  expect(laterListener).toHaveBeenCalledOnce();
});

test('the store is updated for seconds and bars, not for beats', async () => {
  const { playback, advanceClocks } = await recordBeats({ bpm: 300, beatsPerBar: 16 });
  const listener = vi.fn();
  playback.subscribe(listener);
  advanceClocks(3);
  expect(listener).toHaveBeenCalledTimes(2);
});
