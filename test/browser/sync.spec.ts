import type { Page } from '@playwright/test';

import { test as base, expect, getButton, openApp } from './support/app';
import { clickPanelControl } from './support/devPanel';
import { startSyncServer, type SyncServer } from '../support/syncServer';

const test = base.extend<{ tablet: Page }>({
  tablet: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

let server: SyncServer;

test.beforeEach(async () => {
  server = await startSyncServer({ storage: 'postgres' });
});

test.afterEach(() => server.stop());

const getSyncSwitch = (page: Page) => page.getByRole('switch', { name: /^Sync across devices/ });

async function openWithSync(page: Page, { sample = false } = {}) {
  const query = { account: 'anna', syncPort: new URL(server.url).port };
  await openApp(page, { path: '/settings', tier: 'premium', sample, query });
  await getSyncSwitch(page).click();
  await expect(page.getByText('Up to date')).toBeVisible();
}

async function deleteCloudData(page: Page) {
  await getButton(page, 'Delete cloud data').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
}

test('acceptance check 10: offline sync', async ({ page: phone, tablet }) => {
  await openWithSync(phone, { sample: true });
  await openWithSync(tablet);
  await tablet.goto('/setlists');
  await expect(getButton(tablet, 'Friday set')).toBeVisible();
  await phone.goto('/setlists');
  await getButton(phone, 'Options for Friday set').click();

  await phone.context().setOffline(true);
  await getButton(phone, 'Rename').click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Saturday 🎷');
  await getButton(phone.getByRole('dialog'), 'Save').click();
  await expect(phone.getByText('Sync pending')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(getButton(tablet, 'Saturday 🎷')).toBeVisible({ timeout: 60_000 });
  await expect(phone.getByText('Sync pending')).toBeHidden();
});

test('after Delete cloud data, another device asks before it uploads', async ({
  page: phone,
  tablet,
}) => {
  await openWithSync(phone, { sample: true });
  await openWithSync(tablet);

  await deleteCloudData(phone);
  await expect(getSyncSwitch(phone)).not.toBeChecked();

  await getButton(tablet, 'Sync now').click();
  await getButton(tablet, 'Merge and sync').click();
  await expect(tablet.getByText('Up to date')).toBeVisible();
});

test('after a refund, Delete cloud data gives the account id for support', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const sessionResponse = page.waitForResponse('**/auth/session');
  await openWithSync(page);
  const { accountId } = await (await sessionResponse).json();
  await page.goto('/settings?panel');
  await clickPanelControl(page, 'button', 'Refund');
  await page.goto('/settings');
  await expect(getSyncSwitch(page)).not.toBeChecked();

  await deleteCloudData(page);
  await getButton(page, 'Copy ID').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(accountId);
});

test('Delete cloud data under another store account says why it refuses', async ({ page }) => {
  await openWithSync(page);
  await getSyncSwitch(page).click();
  await openApp(page, { path: '/settings', tier: 'premium', query: { account: 'ben' } });

  await deleteCloudData(page);

  await expect(page.getByText(/^Nothing was deleted.*another store account/)).toBeVisible();
});
