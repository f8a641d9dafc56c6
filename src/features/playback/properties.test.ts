import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSoundLabel } from '../../../test/doubles/labelledSoundBank';
import { createTestPlayback, startTestPlayback } from '../../../test/doubles/testPlayback';
import { listDifferences } from '../../../test/support/playedSounds';

const CLICK_COUNTS = { quarter: 1, eighth: 2, triplet: 3, sixteenth: 4, sixteenthTriplet: 6 };
const DENSEST_CLICK = { bpm: 300, beatsPerBar: 16, beatUnit: 16, subdivision: 'sixteenthTriplet' };
const FIRST_CLICK_SEC = 0.15;
const FRAME_SEC = 1 / 48_000;

const createSecondsArbitrary = (minMs, maxMs) =>
  fc.integer({ min: minMs, max: maxMs }).map((durationMs) => durationMs / 1000);
const bpmArbitrary = fc.integer({ min: 200, max: 3000 }).map((tenths) => tenths / 10);
const clickArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant(DENSEST_CLICK) },
  {
    weight: 7,
    arbitrary: fc.record({
      bpm: bpmArbitrary,
      beatsPerBar: fc.integer({ min: 1, max: 16 }),
      beatUnit: fc.constantFrom(2, 4, 8, 16),
      subdivision: fc.constantFrom(...Object.keys(CLICK_COUNTS)),
    }),
  },
);
/** The pause after an action: within a drag, between edits, or until the heartbeat slows. */
const pauseArbitrary = fc.oneof(
  { weight: 8, arbitrary: createSecondsArbitrary(3, 120) },
  { weight: 8, arbitrary: createSecondsArbitrary(3, 1500) },
  { weight: 1, arbitrary: createSecondsArbitrary(3900, 5000) },
);
const createStepsArbitrary = (value, pauseSec = pauseArbitrary) =>
  fc.array(fc.record({ value, pauseSec }), { minLength: 1, maxLength: 25, size: 'max' });

const getIntervalSec = ({ bpm, beatUnit, subdivision }) =>
  ((60 / bpm) * (4 / beatUnit)) / CLICK_COUNTS[subdivision];

/** Serialises a bar with one letter for each click: accent, normal or ghost. */
const serializeBar = ({ beatsPerBar, subdivision }) => {
  const ticks = 'g'.repeat(CLICK_COUNTS[subdivision] - 1);
  return `a${ticks}${`n${ticks}`.repeat(beatsPerBar - 1)}`;
};
const serializeSounds = (sounds) =>
  sounds.map((sound) => getSoundLabel(sound).split(' ')[1][0]).join('');

/** Integrates `segments` of constant tempo, and lists the time of each click before `endSec`. */
function listExpectedTimes(segments, endSec) {
  const timesSec = [];
  let position = 0;
  segments.forEach(({ startSec, intervalSec }, index) => {
    const endPosition =
      position + ((segments[index + 1]?.startSec ?? endSec) - startSec) / intervalSec;
    while (timesSec.length < endPosition) {
      timesSec.push(startSec + (timesSec.length - position) * intervalSec);
    }
    position = endPosition;
  });
  return timesSec;
}

function expectClicksToFollow(context, segments) {
  context.advanceTime(1);
  const expectedTimes = listExpectedTimes(segments, context.currentTime - FRAME_SEC / 2);
  const sounds = context.listPlayedSounds();
  const errors = sounds.map(({ timeSec }, index) => Math.abs(timeSec - expectedTimes[index]));
  expect(sounds.length).toBe(expectedTimes.length);
  expect(Math.max(...errors)).toBeLessThan(FRAME_SEC);
}

test('planning again at any time neither moves, doubles nor drops a click', async () => {
  const stepsArbitrary = createStepsArbitrary(fc.constantFrom('classic', 'wood', 'drum'));
  await fc.assert(
    fc.asyncProperty(clickArbitrary, stepsArbitrary, async (click, steps) => {
      const { playback, context } = await startTestPlayback(click);
      for (const { value: kitId, pauseSec } of steps) {
        playback.updateClick({ kitId });
        context.advanceTime(pauseSec);
      }
      const segment = { startSec: FIRST_CLICK_SEC, intervalSec: getIntervalSec(click) };
      expectClicksToFollow(context, [segment]);
    }),
  );
});

test('each single tempo edit takes effect after 100 ms, exact to the frame', async () => {
  const stepsArbitrary = createStepsArbitrary(bpmArbitrary, createSecondsArbitrary(255, 900));
  await fc.assert(
    fc.asyncProperty(clickArbitrary, stepsArbitrary, async (click, steps) => {
      const { playback, context } = await startTestPlayback(click);
      const segments = [{ startSec: FIRST_CLICK_SEC, intervalSec: getIntervalSec(click) }];
      for (const { value: bpm, pauseSec } of steps) {
        playback.updateClick({ bpm });
        const intervalSec = getIntervalSec({ ...click, bpm });
        segments.push({ startSec: context.currentTime + 0.1, intervalSec });
        context.advanceTime(pauseSec);
      }
      expectClicksToFollow(context, segments);
    }),
  );
});

test('a 20 s dial drag keeps the order of clicks, and their spacing within its range', async () => {
  await fc.assert(
    fc.asyncProperty(clickArbitrary, bpmArbitrary, async (click, turningBpm) => {
      const { playback, context } = await startTestPlayback(click);
      for (let moveIndex = 0; moveIndex < 1250; moveIndex += 1) {
        const share = Math.sin(moveIndex / 50) ** 2;
        playback.updateClick({ bpm: click.bpm + (turningBpm - click.bpm) * share });
        context.advanceTime(0.016);
      }
      const sounds = context.listPlayedSounds();
      const intervals = listDifferences(sounds.map((sound) => sound.timeSec));
      const limits = [getIntervalSec(click), getIntervalSec({ ...click, bpm: turningBpm })];
      expect(sounds.length).toBeGreaterThanOrEqual(Math.floor(20 / Math.max(...limits)));
      expect(serializeSounds(sounds)).toBe(''.padEnd(sounds.length, serializeBar(click)));
      expect(Math.min(...intervals)).toBeGreaterThan(Math.min(...limits) - FRAME_SEC);
      expect(Math.max(...intervals)).toBeLessThan(Math.max(...limits) + FRAME_SEC);
    }),
    { numRuns: 15, examples: [[DENSEST_CLICK, 280]] },
  );
});

test('every bar is a whole bar of requested settings, queued at least 100 ms ahead', async () => {
  await fc.assert(
    fc.asyncProperty(clickArbitrary, createStepsArbitrary(clickArbitrary), async (click, steps) => {
      const { playback, context } = await startTestPlayback(click);
      for (const { value, pauseSec } of steps) {
        playback.updateClick(value);
        context.advanceTime(pauseSec);
      }
      playback.updatePractice({ autoStopMode: 'bars', stopAfterBars: 1 });
      context.advanceTime(200);

      const sounds = context.listPlayedSounds();
      const requestedBars = [click, ...steps.map((step) => step.value)].map(serializeBar);
      expect(requestedBars).toEqual(expect.arrayContaining(serializeSounds(sounds).split(/(?=a)/)));
      expect(Math.min(...sounds.map((sound) => sound.leadSec))).toBeGreaterThanOrEqual(0.1);
    }),
  );
});

test('no sequence of edits, stalls, starts and stops overlaps runs or leaks a source', async () => {
  const actionArbitrary = fc.oneof(
    fc.constantFrom('toggle', 'toggleWithResumePending', 'interrupt', 'stall'),
    fc.constant('toggle'),
    clickArbitrary,
  );
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(actionArbitrary), async (steps) => {
      const { playback, context, audioSession, errors } = await createTestPlayback();
      const silentSpans = [];
      for (const { value: action, pauseSec } of steps) {
        if (action === 'interrupt') audioSession.interrupt();
        else if (action === 'stall') context.stallMainThread(pauseSec * 4);
        else if (typeof action === 'string') playback.togglePlayback();
        else playback.updateClick(action);
        if (action !== 'toggleWithResumePending') await new Promise(setImmediate);

        const startSec = context.currentTime;
        context.advanceTime(pauseSec);
        const span = { startSec, endSec: context.currentTime };
        if (playback.getState().status !== 'playing') silentSpans.push(span);
      }
      playback.stopPlayback();
      silentSpans.push({ startSec: context.currentTime, endSec: Infinity });
      await new Promise(setImmediate);
      await context.resume();
      context.advanceTime(4.1);

      const times = context.listPlayedSounds().map((sound) => sound.timeSec);
      const isInSilentSpan = (timeSec) =>
        silentSpans.some(({ startSec, endSec }) => timeSec >= startSec && timeSec < endSec);
      const minIntervalSec = getIntervalSec(DENSEST_CLICK) - FRAME_SEC;
      expect(times.filter(isInSilentSpan)).toEqual([]);
      expect(Math.min(...listDifferences(times))).toBeGreaterThan(minIntervalSec);
      expect(context.liveSourceCount).toBe(0);
      expect(errors).toEqual([]);
    }),
  );
});
