import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { bundleForPage } from './bundleForPage';
import type { ProbeOptions, Recording } from './inPage/probeTypes';

const DEFAULT_OPTIONS: ProbeOptions = { threshold: 0.002, gapMs: 10, captureFrameCount: 0 };
const POLL_INTERVAL_MS = 100;
const POLL_TIMEOUT_MS = 90_000;

/** Records every sound that the page sends to its speakers. Call it before `page.goto`. */
export async function installAudioProbe(
  page: Page,
  options: Partial<ProbeOptions> = {},
): Promise<void> {
  const workletSource = bundleForPage(path.join(__dirname, 'inPage/probeWorklet.ts'));
  const define = {
    PROBE_OPTIONS: JSON.stringify({ ...DEFAULT_OPTIONS, ...options }),
    WORKLET_SOURCE: JSON.stringify(workletSource),
  };
  await page.addInitScript(bundleForPage(path.join(__dirname, 'inPage/probe.ts'), { define }));
}

/** Returns every onset so far. `sampleRate` is NaN until the page has an audio context. */
export function readRecording(page: Page): Promise<Recording> {
  return page.evaluate(() => window.audioProbe.readRecording());
}

/** Returns the audio clock, which is 0 until the page has an audio context. */
export function readAudioTimeSec(page: Page): Promise<number> {
  return page.evaluate(() => window.audioProbe.context?.currentTime ?? 0);
}

/** Polls from Node, because the page's timers may be frozen. */
async function waitUntil(description: string, isMet: () => Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting for ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Returns the recording once it has at least `onsetCount` onsets. */
export async function waitForOnsets(page: Page, onsetCount: number): Promise<Recording> {
  const countOnsets = async (): Promise<number> => (await readRecording(page)).onsets.length;
  await waitUntil(`${onsetCount} onsets`, async () => (await countOnsets()) >= onsetCount);
  return readRecording(page);
}

/** Returns the recording once the audio clock has reached `timeSec`. */
export async function waitForAudioTime(page: Page, timeSec: number): Promise<Recording> {
  await waitUntil(`audio time ${timeSec} s`, async () => (await readAudioTimeSec(page)) >= timeSec);
  return readRecording(page);
}

export function stallMainThread(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((stallMs) => {
    const endMs = performance.now() + stallMs;
    while (performance.now() < endMs);
  }, durationMs);
}

/** Drops all later timer and animation-frame callbacks, as Android does in the background. */
export function freezeTimers(page: Page): Promise<void> {
  return page.evaluate(() => window.audioProbe.freezeTimers());
}
