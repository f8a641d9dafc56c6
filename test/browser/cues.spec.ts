import { expect, getButton, openApp, seedDocument, test } from './support/app';
import { installAudioProbe, waitForOnsets } from './support/audioProbe';
import { startCueRecording } from './support/cueRecorder';

async function openWithFlash(page, { path = '/', bpm = 120 } = {}) {
  await installAudioProbe(page);
  await seedDocument(page, 'settings', { flashColor: 'red' });
  await seedDocument(page, 'click', { bpm });
  await openApp(page, { path, tier: 'premium' });
  const recording = await startCueRecording(page);
  return async () => (await recording.jsonValue()).flashes;
}

test('at 300 BPM the screen flashes on at most every second beat', async ({ page }) => {
  const readFlashes = await openWithFlash(page, { bpm: 300 });
  await getButton(page, 'Start').click();
  await expect.poll(async () => (await readFlashes()).length).toBeGreaterThanOrEqual(5);
  await getButton(page, 'Stop').click();

  const { onsets } = await waitForOnsets(page, 1);
  expect((await readFlashes()).length).toBeLessThanOrEqual(onsets.length / 2 + 1);
});

test('a white flash has a dark frame in the light theme', async ({ page }) => {
  const readFlashes = await openWithFlash(page, { path: '/settings' });
  await page.getByRole('radio', { name: 'White' }).click();
  await expect.poll(readFlashes).toMatchObject([{ frameColor: 'rgb(33, 28, 20)' }]);
});

test('the flash is still shown under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const readFlashes = await openWithFlash(page);
  await getButton(page, 'Start').click();
  await expect.poll(readFlashes).not.toEqual([]);
});
