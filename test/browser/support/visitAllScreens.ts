import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { expect, getButton, openApp, seedDocument } from './app';

const LIST_WITH_WARNINGS =
  'Harbour Lights - 132 bpm\nSlow Waltz (84, 3/4)\nBREAK\nEncore - 400 bpm\nNight Bus';

/** Turns on everything that adds text to a screen. */
async function seedAllFeaturesEnabled(page: Page, language: string): Promise<void> {
  await seedDocument(page, 'settings', { language, visual: 'pendulum' });
  await seedDocument(page, 'click', {
    beatsPerBar: 6,
    beatUnit: 8,
    tempoUnit: 'dottedQuarter',
    subdivision: 'sixteenthTriplet',
    accents: ['accent', 'ghost', 'ghost', 'normal', 'ghost', 'mute'],
  });
  await seedDocument(page, 'practice', {
    countInEnabled: true,
    silentBarsEnabled: true,
    dropPercent: 20,
    autoStopMode: 'bars',
  });
}

/**
 * Visits every screen and the main sheets and dialogs, and calls `inspectScreen` on each. It runs
 * on the free tier, whose lock badges leave the least room for text.
 */
export async function visitAllScreens(
  page: Page,
  language: string,
  inspectScreen: (screenName: string) => Promise<void>,
): Promise<void> {
  const translation = JSON.parse(readFileSync(`src/shared/i18n/locales/${language}.json`, 'utf8'));
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });

  async function inspectWhenSettled(screenName: string): Promise<void> {
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await inspectScreen(screenName);
  }

  /** Navigates as the browser's history does, which is much faster than a page load. */
  async function visitScreen(path: string, expectedHeading: string): Promise<void> {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await expect(page.getByRole('heading').first()).toContainText(expectedHeading);
    await inspectWhenSettled(path);
  }

  async function visitOverlay(overlayName: string, buttonName: string): Promise<void> {
    await getButton(page, buttonName).first().click();
    await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
    await inspectWhenSettled(overlayName);
    await page.keyboard.press('Escape');
  }

  // Sheets then open without animation.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await seedAllFeaturesEnabled(page, language);
  await openApp(page, { sample: true });

  await inspectWhenSettled('/');
  await visitOverlay('time and feel', t('metronome.timeFeel'));
  await visitOverlay('markings', 'Allegro');
  await visitOverlay('save as preset', t('songs.saveAs.title'));

  await visitScreen('/setlists', t('setlists.title'));
  await visitScreen(
    '/setlists/sample-practice/song/sample-practice-2',
    t('songs.editor.editTitle'),
  );
  await visitScreen('/setlists/sample-friday', 'Friday set');
  await visitOverlay('song options', t('setlists.list.options', { name: 'Opening Number' }));
  await visitOverlay('share', t('transfer.share.title'));
  await page.getByText('Harbour Lights').click();
  await getButton(page, t('music.increaseTempo')).click();
  await inspectWhenSettled('changed song');

  await visitScreen('/stage', 'Harbour Lights');
  await visitScreen('/trainer', t('trainer.title'));
  await page.getByRole('radio').last().click();
  await inspectWhenSettled('trainer steps');
  await visitScreen('/practice', t('practice.title'));
  await visitScreen('/kits', t('kits.title'));
  await visitScreen('/kits/edit/sample-kit', t('kits.mixAndMatch'));
  await visitScreen('/settings', t('settings.title'));
  await visitScreen('/settings/language', t('settings.language'));
  await visitScreen('/settings/latency', t('settings.latency.title'));
  await visitScreen('/settings/about', t('settings.about.title'));
  await visitScreen('/settings/privacy', t('privacy.title'));
  await visitScreen('/unlock?reason=songs', t('premium.headline'));

  await visitScreen('/import', t('transfer.source.title'));
  await page.getByRole('textbox').fill(LIST_WITH_WARNINGS);
  await getButton(page, t('transfer.source.preview')).click();
  await expect(page.getByRole('heading').first()).toHaveText(t('transfer.preview.title'));
  await inspectWhenSettled('import preview');
}
