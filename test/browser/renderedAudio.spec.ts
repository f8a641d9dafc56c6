import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { freezeTimers, installAudioProbe } from './support/audioProbe';
import { bundleForPage } from './support/bundleForPage';
import { expectOnsetsAt, listGridTimes } from './support/expectOnsets';
import type { Rendering, Scenario } from './support/inPage/offlineRender';

const SAMPLE_RATE = 48_000;
const FIRST_CLICK_SEC = 0.15;
const SMOOTH_RAMP = {
  mode: 'smooth',
  startBpm: 80,
  targetBpm: 100,
  durationMin: 2,
  stepBars: 1,
  stepBpm: 1,
} as const;

let script: string;

test.beforeAll(() => {
  script = bundleForPage(path.join(__dirname, 'support/inPage/offlineRender.ts'));
});

/** Renders the real engine and kits in an offline context, with the page's timers frozen. */
async function renderScenario(page: Page, scenario: Partial<Scenario>): Promise<Rendering> {
  await installAudioProbe(page);
  await page.goto('about:blank');
  await freezeTimers(page);
  await page.addScriptTag({ content: script });
  return page.evaluate((input) => window.renderScenario(input), {
    sampleRate: SAMPLE_RATE,
    ...scenario,
  });
}

/** Lists the beats of 4/4 bars before `endSec`, taking each bar's tempo from `getBarBpm`. */
function listRampTimes(endSec: number, getBarBpm: (barSec: number, barIndex: number) => number) {
  const timesSec = [];
  for (let barSec = 0, barIndex = 0; barSec < endSec; barIndex += 1) {
    const beatSec = 60 / getBarBpm(barSec, barIndex);
    timesSec.push(...listGridTimes(4, beatSec).map((offsetSec) => barSec + offsetSec));
    barSec += 4 * beatSec;
  }
  return timesSec.filter((timeSec) => timeSec < endSec);
}

const getSmoothRampBpm = (elapsedSec: number) => Math.min(100, 80 + (20 * elapsedSec) / 120);

for (const sampleRate of [44_100, 48_000]) {
  for (const bpm of [120, 92.3, 287.9]) {
    test(`acceptance check 8: drift, at ${bpm} BPM and ${sampleRate} Hz`, async ({ page }) => {
      const scenario = { durationSec: 600, sampleRate, click: { bpm } };
      const { onsetFrames } = await renderScenario(page, scenario);
      const clickCount = Math.ceil(((600 - FIRST_CLICK_SEC) * bpm) / 60);
      expectOnsetsAt(onsetFrames, sampleRate, listGridTimes(clickCount, 60 / bpm));
    });
  }
}

test('swing splits each pair of sixteenths and keeps the beat', async ({ page }) => {
  const click = { bpm: 61.7, subdivision: 'sixteenth', swing: 62 } as const;
  const { onsetFrames } = await renderScenario(page, { durationSec: 60, click });
  const pairSec = 30 / 61.7;
  const timesSec = listGridTimes(130, pairSec)
    .flatMap((timeSec) => [timeSec, timeSec + 0.62 * pairSec])
    .filter((timeSec) => timeSec < 60 - FIRST_CLICK_SEC);
  expectOnsetsAt(onsetFrames, SAMPLE_RATE, timesSec);
});

test('acceptance check 6: trainer progress', async ({ page }) => {
  const { onsetFrames } = await renderScenario(page, { durationSec: 180, trainer: SMOOTH_RAMP });
  const measureBpmAt = (timeSec: number) => {
    const index = onsetFrames.findIndex((frame) => frame >= timeSec * SAMPLE_RATE);
    return (60 * SAMPLE_RATE) / (onsetFrames[index + 1] - onsetFrames[index]);
  };
  expect(measureBpmAt(60)).toBeCloseTo(90, 0);
  expect(measureBpmAt(123)).toBeCloseTo(100);
  expect(measureBpmAt(178)).toBeCloseTo(100);
  expectOnsetsAt(onsetFrames, SAMPLE_RATE, listRampTimes(180 - FIRST_CLICK_SEC, getSmoothRampBpm));
});

test('a ramp resumes after a pause from the time played', async ({ page }) => {
  const scenario = { durationSec: 100, trainer: SMOOTH_RAMP, toggleTimesSec: [31, 50] };
  const { onsetFrames, toggleFrames } = await renderScenario(page, scenario);
  const [stopFrame, restartFrame] = toggleFrames;
  const playedSec = (stopFrame - onsetFrames[0]) / SAMPLE_RATE;
  const resumedFrames = onsetFrames.filter((frame) => frame >= stopFrame);
  const timesSec = listRampTimes(100 - resumedFrames[0] / SAMPLE_RATE, (barSec) =>
    getSmoothRampBpm(playedSec + barSec),
  );
  expect(resumedFrames[0]).toBeGreaterThan(restartFrame);
  expectOnsetsAt(resumedFrames, SAMPLE_RATE, timesSec);
});

test('a stepped ramp from 80 to 92 by 5 plays 80, 85, 90 and 92', async ({ page }) => {
  const trainer = { ...SMOOTH_RAMP, mode: 'step', targetBpm: 92, stepBars: 2, stepBpm: 5 } as const;
  const { onsetFrames } = await renderScenario(page, { durationSec: 40, trainer });
  const getBarBpm = (_barSec: number, barIndex: number) => [80, 80, 85, 85, 90, 90][barIndex] ?? 92;
  expectOnsetsAt(onsetFrames, SAMPLE_RATE, listRampTimes(40 - FIRST_CLICK_SEC, getBarBpm));
});

test('play 1, rest 1 is silent from 2 s and returns on the sample at 4 s', async ({ page }) => {
  const practice = { silentBarsEnabled: true, playBars: 1, restBars: 1 };
  const { onsetFrames } = await renderScenario(page, { durationSec: 8, practice });
  const timesSec = onsetFrames.map((frame) => (frame - onsetFrames[0]) / SAMPLE_RATE);
  expect(timesSec).toEqual([0, 0.5, 1, 1.5, 4, 4.5, 5, 5.5]);
});

test('stop after 8 bars plays exactly 32 beats', async ({ page }) => {
  const practice = { autoStopMode: 'bars', stopAfterBars: 8 } as const;
  const { onsetFrames, finalStatus } = await renderScenario(page, { durationSec: 30, practice });
  expectOnsetsAt(onsetFrames, SAMPLE_RATE, listGridTimes(32, 0.5));
  expect(finalStatus).toBe('stopped');
});

test('a count-in, silent bars and a time limit combine with a ramp', async ({ page }) => {
  const practice = {
    countInEnabled: true,
    countInBars: 1,
    silentBarsEnabled: true,
    playBars: 2,
    restBars: 1,
    autoStopMode: 'minutes',
    stopAfterMinutes: 1,
  } as const;
  const scenario = { durationSec: 90, trainer: SMOOTH_RAMP, practice };
  const { onsetFrames } = await renderScenario(page, scenario);
  const rampTimesSec = listRampTimes(90, getSmoothRampBpm);
  const stopIndex = rampTimesSec.findIndex((timeSec, index) => index % 4 === 0 && timeSec >= 60);
  const playedTimesSec = rampTimesSec
    .filter((_, index) => index < stopIndex && index % 12 < 8)
    .map((timeSec) => 3 + timeSec);
  expectOnsetsAt(onsetFrames, SAMPLE_RATE, [...listGridTimes(4, 0.75), ...playedTimesSec]);
});
