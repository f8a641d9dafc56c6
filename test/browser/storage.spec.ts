import { expect, getButton, openApp, test } from './support/app';

test('a corrupt song is reported, and the rest of its setlist opens', async ({ page }) => {
  await openApp(page, { path: '/setlists', sample: true });
  await page.evaluate(() => localStorage.setItem('barline:preset:sample-friday-2', '{"versi'));
  await page.reload();

  await expect(page.getByText('Some saved data could not be read')).toBeVisible();
  await expect(getButton(page, 'Friday set')).toContainText('6 songs');
});

test('a full disk is reported, and the typed name is kept', async ({ page }) => {
  await openApp(page, { path: '/setlists' });
  await getButton(page, 'New setlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rehearsal');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('quota exceeded', 'QuotaExceededError');
    };
  });
  await getButton(page.getByRole('dialog'), 'Save').click();

  await expect(page.getByText('Could not save')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Rehearsal');
});
