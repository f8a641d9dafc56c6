import type { Page } from '@playwright/test';

/** Clicks one control of the dev panel, which needs the `panel` query parameter. */
export async function clickPanelControl(page: Page, role: 'switch' | 'button', name: string) {
  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  await page.getByRole(role, { name }).click();
  await page.getByRole('button', { name: 'Hide dev panel' }).click();
}
