import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { BEAT_LEVELS } from '@/shared/music/clickSettings';

import { createCues } from './cues';

const FOUR_FOUR = ['accent', 'normal', 'normal', 'normal'];

function createFixture(cueKind) {
  const beatListeners = [];
  const settings = createStore(() => ({ haptics: 'medium', flashColor: 'red' }));
  const premium = createStore(() => ({ isPremium: true }));
  const deviceStatus = createStore(() => ({ isForeground: true }));
  const playback = { subscribeToBeats: (listener) => beatListeners.push(listener) };
  const emitter = createCues({ playback, settings, premium, deviceStatus })[cueKind];
  const cueTimesMs = [];
  emitter.subscribeToCues(() => cueTimesMs.push(performance.now()));

  /** Emits beats on a steady grid, and returns the number in its bar of each beat that fired. */
  function playBars({ accents = FOUR_FOUR, beatMs = 500, barCount = 1, delaysMs = [] } = {}) {
    const startMs = performance.now();
    const cuedBeatNumbers = [];
    for (let index = 0; index < barCount * accents.length; index++) {
      const dueMs = startMs + index * beatMs;
      vi.advanceTimersByTime(Math.max(0, dueMs + (delaysMs[index] ?? 0) - performance.now()));
      const beatIndex = index % accents.length;
      const beat = {
        beatIndex,
        level: accents[beatIndex],
        click: { accents },
        durationSec: beatMs / 1000,
        delaySec: (performance.now() - dueMs) / 1000,
        triggersCues: accents[beatIndex] !== 'mute',
      };
      const previousCueCount = cueTimesMs.length;
      beatListeners.forEach((listener) => listener(beat));
      if (cueTimesMs.length > previousCueCount) cuedBeatNumbers.push(beatIndex + 1);
    }
    return cuedBeatNumbers;
  }

  return { settings, premium, deviceStatus, emitter, cueTimesMs, playBars };
}

const accentsArbitrary = fc.array(fc.constantFrom(...BEAT_LEVELS), { minLength: 1, maxLength: 16 });
const beatMsArbitrary = fc.integer({ min: 50, max: 400 });
const createDelaysArbitrary = (maxMs) => fc.array(fc.nat(maxMs), { minLength: 64, maxLength: 64 });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each([
  { cueKind: 'haptics', maxCount: 1, windowMs: 100 },
  { cueKind: 'flash', maxCount: 3, windowMs: 1000 },
])('$cueKind', ({ cueKind, maxCount, windowMs }) => {
  it('fires on accent, normal and ghost beats, and not on a muted beat', () => {
    const { playBars } = createFixture(cueKind);
    expect(playBars({ accents: ['accent', 'normal', 'mute', 'ghost'] })).toEqual([1, 2, 4]);
  });

  it('drops a beat that is delivered more than 80 ms late', () => {
    const { playBars } = createFixture(cueKind);
    expect(playBars({ delaysMs: [0, 80, 81, 0] })).toEqual([1, 2, 4]);
  });

  it('fires no burst after a stall', () => {
    const { playBars } = createFixture(cueKind);
    expect(playBars({ barCount: 2, delaysMs: [0, 1200] })).toEqual([1, 1, 2, 3, 4]);
  });

  it.each([
    ['on the free tier', 'premium', { isPremium: false }],
    ['in the background', 'deviceStatus', { isForeground: false }],
    ['when set to off', 'settings', { haptics: 'off', flashColor: 'off' }],
  ])('fires neither a beat nor a preview %s', (_description, storeName, state) => {
    const fixture = createFixture(cueKind);
    fixture[storeName].setState(state);
    fixture.emitter.previewCue();
    fixture.playBars();
    expect(fixture.cueTimesMs).toEqual([]);
  });

  it('limits the rate of previews', () => {
    const { emitter, cueTimesMs } = createFixture(cueKind);
    for (let count = 0; count < 10; count++) emitter.previewCue();
    expect(cueTimesMs).toHaveLength(maxCount);
  });

  it(`never fires more than ${maxCount} in ${windowMs} ms, previews included`, () => {
    fc.assert(
      fc.property(
        accentsArbitrary,
        beatMsArbitrary,
        createDelaysArbitrary(120),
        fc.integer({ min: 30, max: 3000 }),
        (accents, beatMs, delaysMs, previewIntervalMs) => {
          const { emitter, cueTimesMs, playBars } = createFixture(cueKind);
          const previewTimer = setInterval(emitter.previewCue, previewIntervalMs);
          playBars({ accents, beatMs, barCount: 4, delaysMs });
          clearInterval(previewTimer);

          const spansMs = cueTimesMs
            .slice(maxCount)
            .map((timeMs, index) => timeMs - cueTimesMs[index]);
          expect(Math.min(...spansMs)).toBeGreaterThanOrEqual(windowMs);
        },
      ),
    );
  });

  it('fires on every accented downbeat, whatever the other beats are', () => {
    fc.assert(
      fc.property(
        accentsArbitrary,
        beatMsArbitrary,
        createDelaysArbitrary(16),
        (otherAccents, beatMs, delaysMs) => {
          const accents = ['accent', ...otherAccents];
          fc.pre(accents.length * beatMs >= 350);
          const { playBars } = createFixture(cueKind);
          const cuedBeatNumbers = playBars({ accents, beatMs, barCount: 4, delaysMs });
          expect(cuedBeatNumbers.filter((beatNumber) => beatNumber === 1)).toHaveLength(4);
        },
      ),
    );
  });
});

describe('where beats come faster than the limit', () => {
  it.each([
    ['4/4', FOUR_FOUR, [1, 3]],
    ['3/4', ['accent', 'normal', 'normal'], [1]],
    ['a backbeat', ['normal', 'accent', 'normal', 'accent'], [2, 4]],
    ['3+2+2', ['accent', 'normal', 'normal', 'accent', 'normal', 'accent', 'normal'], [1, 4, 6]],
  ])('flashes the same beats in every bar of %s', (_description, accents, expectedBeatNumbers) => {
    const { playBars } = createFixture('flash');
    expect(playBars({ accents, beatMs: 250, barCount: 2 })).toEqual([
      ...expectedBeatNumbers,
      ...expectedBeatNumbers,
    ]);
  });

  it('pulses on the accents when beats are 75 ms apart', () => {
    const { playBars } = createFixture('haptics');
    const accents = ['accent', 'normal', 'normal', 'accent', 'normal'];
    expect(playBars({ accents, beatMs: 75, barCount: 2 })).toEqual([1, 4, 1, 4]);
  });
});

it('flashes on every beat at 176 BPM despite timer jitter', () => {
  const { playBars } = createFixture('flash');
  const delaysMs = [16, 9, 16, 0, 0, 2, 16, 0];
  expect(playBars({ beatMs: 341, barCount: 2, delaysMs })).toEqual([1, 2, 3, 4, 1, 2, 3, 4]);
});
