/** Captures the README's pictures from the running preview. */
import type { Page } from '@playwright/test';

import { createPage, runWithPreview } from '../bench/support/previewBrowser';
import { getButton, openApp, seedDocument } from '../test/browser/support/app';

interface Picture {
  name: string;
  colorScheme: 'light' | 'dark';
  visual?: 'pendulum';
  isLandscape?: boolean;
  /** The buttons to press after loading a song, by the start of their names. */
  buttonNames: string[];
  playingTimeMs?: number;
  hasBeatLight?: boolean;
}

const PICTURES: Picture[] = [
  { name: 'metronome', colorScheme: 'dark', buttonNames: ['Start'] },
  { name: 'pendulum', colorScheme: 'light', visual: 'pendulum', buttonNames: ['Start'] },
  { name: 'setlist', colorScheme: 'light', buttonNames: ['Start', 'Setlists', 'Friday set'] },
  {
    name: 'trainer',
    colorScheme: 'dark',
    buttonNames: ['Trainer', 'Start'],
    playingTimeMs: 30_000,
    hasBeatLight: false,
  },
  { name: 'stage', colorScheme: 'dark', isLandscape: true, buttonNames: ['Start', 'Stage view'] },
];

/** Waits for a lit beat, then stops animation frames so that it stays lit for the capture. */
async function freezeOnBeat(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const lights = [...document.querySelectorAll<HTMLElement>('[aria-hidden][style*=opacity]')];
    if (!lights.some((light) => light.style.opacity === '1' && light.checkVisibility()))
      return false;
    window.requestAnimationFrame = () => 0;
    return true;
  });
}

void runWithPreview(async (browser) => {
  for (const {
    name,
    colorScheme,
    visual = 'circle',
    isLandscape,
    buttonNames,
    playingTimeMs = 1800,
    hasBeatLight = true,
  } of PICTURES) {
    const viewport = isLandscape ? { width: 844, height: 390 } : { width: 390, height: 780 };
    const page = await createPage(browser, { colorScheme, viewport, deviceScaleFactor: 2 });
    await seedDocument(page, 'settings', { visual });
    await seedDocument(page, 'trainerConfig', { durationMin: 1 });
    await openApp(page, { path: '/setlists/sample-friday', tier: 'premium', sample: true });
    for (const buttonName of ['Harbour Lights', ...buttonNames])
      await getButton(page, buttonName).click();
    await page.waitForTimeout(playingTimeMs);
    if (hasBeatLight) await freezeOnBeat(page);
    await page.screenshot({ path: `docs/images/${name}.png` });
    await page.close();
  }
});
