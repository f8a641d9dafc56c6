import { expect, getButton, openApp, test } from './support/app';
import { installAudioProbe, readRecording, waitForOnsets } from './support/audioProbe';

const getOption = (page, groupName, name) =>
  page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name });

test('every choice in Settings survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings', tier: 'premium' });
  const controls = [
    page.getByRole('switch', { name: 'Play over other apps' }),
    getOption(page, 'Haptics', 'Light'),
    getOption(page, 'Flash', 'Green'),
    getOption(page, 'Beat display', 'Pendulum'),
    getOption(page, 'Theme', 'Dark'),
  ];
  for (const control of controls) await control.click();

  await page.reload();
  for (const control of controls) await expect(control).toBeChecked();
});

test('the theme applies at once', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(33, 28, 20)');
  await getOption(page, 'Theme', 'Dark').click();
  await expect(title).toHaveCSS('color', 'rgb(245, 239, 227)');
});

test('a language applies at once and survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings/language' });
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');

  await page.reload();
  await expect(page.getByRole('radio', { name: '日本語' })).toBeChecked();
});

test('the volume slider lowers the running click', async ({ page }) => {
  await installAudioProbe(page);
  await openApp(page);
  await getButton(page, 'Start').click();
  const [, normalClick] = (await waitForOnsets(page, 2)).onsets;

  await getButton(page, 'Settings').click();
  await page.getByRole('slider', { name: 'Click volume' }).click({ position: { x: 90, y: 22 } });
  await expect
    .poll(async () => (await readRecording(page)).onsets.at(-1).peak)
    .toBeLessThan(normalClick.peak / 2);
});

test.describe('while the latency test beat plays', () => {
  test.beforeEach(async ({ page }) => {
    await installAudioProbe(page);
    await openApp(page, { path: '/settings' });
    await getButton(page, 'Latency offset').click();
    await getButton(page, 'Play a test beat').click();
    await waitForOnsets(page, 1);
  });

  test('the offset can be set', async ({ page }) => {
    await page.getByRole('slider', { name: 'Offset' }).click();
    await getButton(page, 'Increase: Offset').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Latency offset 205 ms')).toBeVisible();
  });

  test('leaving the screen stops the beat', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Latency offset').click();

    await expect(getButton(page, 'Play a test beat')).toBeVisible();
  });
});
