import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestPlayback, startTestPlayback } from '../../../test/doubles/testPlayback';
import { listLabels, listOffsetsMs } from '../../../test/support/playedSounds';

const START_FAILED_NOTICE = { messageKey: 'playback.startFailed', isError: true };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Makes a method of the context take effect 100 ms after its call. */
function delayMethod(context, methodName) {
  const method = context[methodName].bind(context);
  context[methodName] = () => new Promise((resolve) => setTimeout(resolve, 100)).then(method);
}

describe('Start', () => {
  test('the first click is 150 ms ahead on a suspended output, 40 ms on a running one', async () => {
    const { playback, context } = await startTestPlayback();
    context.advanceTime(0.2);
    playback.stopPlayback();
    await playback.startPlayback();
    context.advanceTime(0.2);
    expect(context.listPlayedSounds().map((sound) => sound.leadSec)).toEqual([0.15, 0.04]);
  });

  test('begins on beat 1 after a Stop within the bar', async () => {
    const { playback, context } = await startTestPlayback();
    context.advanceTime(0.7);
    playback.stopPlayback();
    await playback.startPlayback();
    context.advanceTime(0.2);
    expect(listLabels(context)).toEqual(['classic accent', 'classic normal', 'classic accent']);
  });

  test('does nothing while playing', async () => {
    const { playback, context } = await startTestPlayback();
    context.advanceTime(0.2);
    await playback.startPlayback();
    context.advanceTime(1);
    expect(listOffsetsMs(context)).toEqual([0, 500, 1000]);
  });

  test('is cancelled by a Stop while resume() is pending', async () => {
    const { playback, context } = await createTestPlayback();
    delayMethod(context, 'resume');
    playback.togglePlayback();
    await vi.advanceTimersByTimeAsync(50);
    playback.togglePlayback();
    await vi.runAllTimersAsync();
    expect(playback.getState().status).toBe('stopped');
    expect(context).toMatchObject({ state: 'suspended', createdSourceCount: 0 });
  });

  test('waits for a pending suspend()', async () => {
    const { playback, context, audioSession } = await startTestPlayback();
    delayMethod(context, 'suspend');
    audioSession.interrupt();
    playback.togglePlayback();
    await vi.advanceTimersByTimeAsync(200);
    context.advanceTime(1);
    expect(listOffsetsMs(context)).toEqual([0, 500]);
    expect(audioSession.isActive).toBe(true);
  });

  test.each([
    [
      'audio focus is refused',
      'audioSession',
      'activateSession',
      () => Promise.reject(new Error()),
    ],
    ['resume() rejects', 'context', 'resume', () => Promise.reject(new Error())],
    ['resume() never settles', 'context', 'resume', () => new Promise(() => {})],
  ])('fails with a notice when %s', async (_name, doubleName, methodName, implementation) => {
    const testPlayback = await createTestPlayback();
    vi.spyOn(testPlayback[doubleName], methodName).mockImplementationOnce(implementation);
    testPlayback.playback.togglePlayback();
    await vi.runAllTimersAsync();
    expect(testPlayback.playback.getState().status).toBe('stopped');
    expect(testPlayback.notices).toEqual([START_FAILED_NOTICE]);
  });

  test('succeeds after a failure', async () => {
    const { playback, context } = await createTestPlayback();
    vi.spyOn(context, 'resume').mockRejectedValueOnce(new Error());
    await playback.startPlayback();
    await playback.startPlayback();
    context.advanceTime(1);
    expect(listOffsetsMs(context)).toEqual([0, 500]);
  });
});

describe('the output is suspended and audio focus released', () => {
  const isOutputOpen = ({ context, audioSession }) =>
    context.state === 'running' || audioSession.isActive;

  test('until the first sound', async () => {
    expect(isOutputOpen(await createTestPlayback())).toBe(false);
  });

  test('5 s after Stop in the foreground', async () => {
    const testPlayback = await startTestPlayback();
    testPlayback.playback.stopPlayback();
    await vi.advanceTimersByTimeAsync(4999);
    expect(isOutputOpen(testPlayback)).toBe(true);
    await vi.advanceTimersByTimeAsync(1);
    expect(isOutputOpen(testPlayback)).toBe(false);
  });

  test('when the idle app moves to the background', async () => {
    const testPlayback = await startTestPlayback();
    testPlayback.playback.stopPlayback();
    testPlayback.deviceStatus.setState({ isForeground: false });
    await vi.advanceTimersByTimeAsync(0);
    expect(isOutputOpen(testPlayback)).toBe(false);
  });

  test('without a timer after an automatic stop in the background', async () => {
    const testPlayback = await startTestPlayback({}, { autoStopMode: 'bars', stopAfterBars: 1 });
    testPlayback.deviceStatus.setState({ isForeground: false });
    testPlayback.context.advanceTime(2.1);
    await vi.advanceTimersByTimeAsync(0);
    expect(isOutputOpen(testPlayback)).toBe(false);
  });

  test('after a preview', async () => {
    const testPlayback = await createTestPlayback();
    const sound = { kitId: 'wood', role: 'accent' };
    await testPlayback.playback.playPreview([{ sound, offsetSec: 0, gain: 1 }]);
    await vi.runAllTimersAsync();
    expect(isOutputOpen(testPlayback)).toBe(false);
  });
});

test('a Start during the idle timeout keeps the output running', async () => {
  const { playback, context } = await startTestPlayback();
  playback.stopPlayback();
  await playback.startPlayback();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(context.state).toBe('running');
});

test('an interruption stops playback, and nothing sounds if the system resumes the output', async () => {
  const { playback, context, audioSession } = await startTestPlayback();
  context.advanceTime(0.7);
  audioSession.interrupt();
  await vi.runAllTimersAsync();
  await context.resume();
  context.advanceTime(5);
  expect(playback.getState().status).toBe('stopped');
  expect(listOffsetsMs(context)).toEqual([0, 500]);
});
