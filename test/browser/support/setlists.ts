import type { Page } from '@playwright/test';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';

import { expect, getButton, seedDocument } from './app';

/** Stores the setlist `gig` for the first launch. Its songs have the ids `song-0`, `song-1`... */
export async function seedSetlist(page: Page, songNames: string[]): Promise<void> {
  const presets = songNames.map((name, index) => ({
    ...DEFAULT_CLICK_SETTINGS,
    kind: 'preset',
    id: `song-${index}`,
    setlistId: 'gig',
    name,
    trainer: null,
    order: index * 1000,
  }));
  for (const fields of [{ kind: 'setlist', id: 'gig', name: 'Gig', order: 0 }, ...presets]) {
    const record = { ...fields, updatedAt: '2026-01-01T00:00:00.000Z', deleted: false };
    await seedDocument(page, `${record.kind}:${record.id}`, { record, syncStatus: 'new' });
  }
}

/** Reads the live presets from storage, sorted by name. */
export function readStoredPresets(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('barline:preset:'))
      .map(([, text]) => JSON.parse(text).value.record)
      .filter((preset) => !preset.deleted)
      .sort((first, second) => first.name.localeCompare(second.name)),
  );
}

/** Lists the names of the rendered setlist or song rows, from the top. */
export function readRowNames(page: Page): Promise<string[]> {
  return getButton(page, 'Options for').evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel.replace('Options for ', '')),
  );
}

export async function expectRowNames(page: Page, expectedNames: string[]): Promise<void> {
  await expect.poll(() => readRowNames(page)).toEqual(expectedNames);
}

export async function selectRowAction(page: Page, rowName: string, action: string): Promise<void> {
  await getButton(page, `Options for ${rowName}`).click();
  await getButton(page.getByRole('dialog'), action).click();
}

export async function enterName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}
