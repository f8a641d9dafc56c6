import { expect, getButton, openApp, seedDocument, test } from './support/app';
import { installAudioProbe, readRecording, waitForOnsets } from './support/audioProbe';

/** Sets up one count-in bar, then "play 1, rest 1" for three bars. */
async function enableTools(page) {
  await page.getByRole('switch', { name: /^Count-in/ }).click();
  await page.getByRole('switch', { name: /^Silent bars/ }).click();
  await page.getByRole('textbox', { name: 'Bars to play' }).fill('1');
  await page.getByRole('radio', { name: 'Bars' }).click();
  await page.getByRole('textbox', { name: 'Total bars' }).fill('3');
}

test('the tools set on the Practice screen are heard, and the counters follow', async ({
  page,
}) => {
  await installAudioProbe(page);
  await seedDocument(page, 'click', { bpm: 240 });
  await openApp(page, { path: '/practice' });
  await enableTools(page);
  await getButton(page, 'Start').click();
  await waitForOnsets(page, 1);
  await expect(getButton(page, 'Start')).toBeVisible();

  const { onsets, sampleRate } = await readRecording(page);
  const beatIndexes = onsets.map(({ frame }) =>
    Math.round((4 * (frame - onsets[0].frame)) / sampleRate),
  );
  expect(beatIndexes).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 12, 13, 14, 15]);
  await expect(page.getByRole('timer', { name: 'Bar 3' })).toBeVisible();
  await expect(page.getByRole('timer', { name: 'Time played 0:03' })).toBeVisible();
});

test('the home screen shows every tool that is on, also after a restart', async ({ page }) => {
  await openApp(page, { path: '/practice' });
  await enableTools(page);
  await page.getByRole('slider', { name: 'Beats to drop' }).press('ArrowRight');
  await openApp(page);

  for (const name of ['1-bar count-in', 'Play 1, rest 1', '5% dropped', 'Ends after 3 bars']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});
