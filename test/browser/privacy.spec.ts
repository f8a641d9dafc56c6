import { expect, getButton, openApp, test } from './support/app';

test('reports stay switched off after a restart', async ({ page }) => {
  const shareSwitch = page.getByRole('switch', { name: 'Share usage and crash reports' });
  await openApp(page, { path: '/settings' });
  await getButton(page, 'Privacy').click();
  await expect(shareSwitch).toBeChecked();

  await shareSwitch.click();
  await page.reload();

  await expect(shareSwitch).not.toBeChecked();
});
