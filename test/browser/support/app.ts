import { test as base, expect, type Locator, type Page } from '@playwright/test';

interface LaunchOptions {
  path?: string;
  tier?: 'free' | 'premium';
  /** Seeds the sample library. */
  sample?: boolean;
  /** Further query parameters of the dev entry, such as `panel` or `account`. */
  query?: Record<string, string>;
}

/** Opens the dev entry and waits for its first screen. */
export async function openApp(
  page: Page,
  { path = '/', tier = 'free', sample = false, query = {} }: LaunchOptions = {},
): Promise<void> {
  const parameters = new URLSearchParams(query);
  if (tier === 'premium') parameters.set('tier', tier);
  if (sample) parameters.set('sample', '');
  await page.goto(`${path}?${parameters}`);
  await page.getByRole('button').first().waitFor();
}

/** Finds a button by the start of its accessible name. */
export function getButton(scope: Page | Locator, namePrefix: string): Locator {
  const escapedPrefix = namePrefix.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
  return scope.getByRole('button', { name: new RegExp(`^${escapedPrefix}`) });
}

export async function enterTempo(page: Page, text: string): Promise<void> {
  await getButton(page, 'Edit tempo').click();
  await page.getByRole('textbox', { name: 'Tempo' }).fill(text);
  await page.keyboard.press('Enter');
}

/** Tells the app that it has moved to the background or the foreground. */
export async function setVisibility(
  page: Page,
  visibilityState: DocumentVisibilityState,
): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Stores a document for the app to find at its first launch, such as `settings`. */
export async function seedDocument(page: Page, key: string, value: unknown): Promise<void> {
  const entry = { storageKey: `barline:${key}`, text: JSON.stringify({ version: 1, value }) };
  await page.addInitScript(({ storageKey, text }) => {
    if (localStorage.getItem(storageKey) === null) localStorage.setItem(storageKey, text);
  }, entry);
}

/** Fails a test whose page throws or logs an error. A failed request is the network's message. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isError =
        message.type() === 'error' && !message.text().startsWith('Failed to load resource');
      if (isError) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
