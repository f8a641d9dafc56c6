import type { Page } from '@playwright/test';

import { expect, getButton, openApp, seedDocument, setVisibility, test } from './support/app';
import {
  freezeTimers,
  installAudioProbe,
  readAudioTimeSec,
  stallMainThread,
  waitForAudioTime,
  waitForOnsets,
} from './support/audioProbe';
import { recordBeatLights } from './support/beatLights';
import { expectOnsetsAt, listGridTimes } from './support/expectOnsets';

async function startMetronome(page: Page, click = {}): Promise<void> {
  await installAudioProbe(page);
  await seedDocument(page, 'click', click);
  await openApp(page);
  await getButton(page, 'Start').click();
}

/** Returns the first click's time on the audio clock. */
async function waitForFirstClick(page: Page): Promise<number> {
  const { onsets, sampleRate } = await waitForOnsets(page, 1);
  return onsets[0].frame / sampleRate;
}

/** Waits for `endSec` on the audio clock, then checks every onset from `startSec` until then. */
async function expectClicks(page: Page, startSec: number, endSec: number, offsetsSec: number[]) {
  const { onsets, sampleRate } = await waitForAudioTime(page, endSec);
  const frames = onsets
    .map((onset) => onset.frame)
    .filter((frame) => frame >= Math.round(startSec * sampleRate) && frame < endSec * sampleRate);
  expectOnsetsAt(frames, sampleRate, offsetsSec);
}

/** Expects a click at every `intervalSec`, from `startSec` until about 2 s from now. */
async function expectUnbrokenGrid(page: Page, startSec: number, intervalSec: number) {
  const clickCount = Math.ceil(((await readAudioTimeSec(page)) + 2 - startSec) / intervalSec);
  const endSec = startSec + (clickCount - 0.5) * intervalSec;
  await expectClicks(page, startSec, endSec, listGridTimes(clickCount, intervalSec));
}

test('acceptance check 7: background playback', async ({ page }) => {
  test.slow();
  await startMetronome(page, { bpm: 60 });
  await waitForFirstClick(page);
  await setVisibility(page, 'hidden');
  await freezeTimers(page);
  const lockSec = await readAudioTimeSec(page);
  await expectClicks(page, lockSec, lockSec + 60, listGridTimes(60, 1));
});

test('acceptance check 3: accent and mute', async ({ page }) => {
  await startMetronome(page);
  const firstClickSec = await waitForFirstClick(page);
  await getButton(page, 'Beat 3, normal').click();
  await getButton(page, 'Beat 3, ghost').click();
  const litBeats = await recordBeatLights(page);

  const mutedFromSec = (await readAudioTimeSec(page)) + 0.25;
  const barSec = firstClickSec + 2 * Math.ceil((mutedFromSec - firstClickSec) / 2);
  await expectClicks(page, barSec, barSec + 3.9, [0, 0.5, 1.5, 2, 2.5, 3.5]);
  const litBeatNumbers = (await litBeats.jsonValue())
    .filter((beat) => beat.timeSec > barSec)
    .map((beat) => beat.beatNumber);
  expect(litBeatNumbers).toContain(3);
});

test('a 3 s main-thread stall loses no click', async ({ page }) => {
  await startMetronome(page, { bpm: 113.7, subdivision: 'eighth' });
  const startSec = await waitForFirstClick(page);
  await stallMainThread(page, 3000);
  await expectUnbrokenGrid(page, startSec, 30 / 113.7);
});

test('rotating, navigating and switching language do not disturb the click', async ({ page }) => {
  await startMetronome(page, { bpm: 187.3 });
  const startSec = await waitForFirstClick(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expectUnbrokenGrid(page, startSec, 60 / 187.3);
});

test('20 BPM returns after 9 s of silence, with frozen timers and a stall', async ({ page }) => {
  const click = { bpm: 20, beatsPerBar: 3, accents: ['accent', 'mute', 'mute'] };
  await startMetronome(page, click);
  const startSec = await waitForFirstClick(page);
  await freezeTimers(page);
  await waitForAudioTime(page, startSec + 6.2);
  await stallMainThread(page, 3000);
  await expectClicks(page, startSec, startSec + 9.2, [0, 9]);
});

test('clicks return after 4.5 s of muted bars, with frozen timers', async ({ page }) => {
  await startMetronome(page, { beatsPerBar: 1, accents: ['mute'] });
  await freezeTimers(page);
  await waitForAudioTime(page, 4.5);
  await getButton(page, 'Beat 1').click();
  const startSec = await waitForFirstClick(page);
  await expectClicks(page, startSec, startSec + 4.7, listGridTimes(10, 0.5));
});

test('a context that the browser suspends stops playback, which does not resume', async ({
  page,
}) => {
  await startMetronome(page);
  await waitForFirstClick(page);
  await page.evaluate(() => window.audioProbe.context.suspend());
  await expect(getButton(page, 'Start')).toBeVisible();

  const suspendedSec = await readAudioTimeSec(page);
  await page.evaluate(() => window.audioProbe.context.resume());
  const { onsets, sampleRate } = await waitForAudioTime(page, suspendedSec + 1);
  expect(onsets.filter((onset) => onset.frame >= suspendedSec * sampleRate)).toEqual([]);
});
