import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { expect, getButton, openApp, test } from './support/app';
import { installAudioProbe, waitForOnsets } from './support/audioProbe';
import { expectOnsetsAt, listGridTimes } from './support/expectOnsets';

const GIG_LIST = Array.from(
  { length: 25 },
  (_, index) => `${index + 1}. Tune No. ${index + 1} - ${200 - index} bpm`,
).join('\n');

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteList(page: Page, text: string) {
  await page.evaluate((list) => navigator.clipboard.writeText(list), text);
  await getButton(page, 'Paste').click();
}

async function chooseFile(page: Page, buttonName: string, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** Fails the next write of a storage key that ends in `keySuffix`. */
function failOneWrite(page: Page, keySuffix: string) {
  return page.evaluate((suffix) => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = (key, value) => {
      if (!key.endsWith(suffix)) return setItem.call(localStorage, key, value);
      Storage.prototype.setItem = setItem;
      throw new Error('storage quota exceeded');
    };
  }, keySuffix);
}

test('a pasted 25-song list is playing five taps from the home screen', async ({ page }) => {
  await installAudioProbe(page);
  await openApp(page, { tier: 'premium' });

  await getButton(page, 'Setlists').click();
  await getButton(page, 'Import').click();
  await pasteList(page, GIG_LIST);
  await getButton(page, 'Import 25 songs').click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  const { onsets, sampleRate } = await waitForOnsets(page, 3);
  expectOnsetsAt(
    onsets.slice(0, 3).map(({ frame }) => frame),
    sampleRate,
    listGridTimes(3, 60 / 200),
  );
});

test('a corrected row is saved with its correction', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await pasteList(page, 'Slow Waltz (84, 3/4)\nNight Bus - TBD');
  await expect(getButton(page, 'Night Bus')).toContainText('“TBD” is not a tempo. Using 120.');

  await getButton(page, 'Night Bus').click();
  await page.getByRole('textbox', { name: 'Tempo' }).fill('96,5');
  await getButton(page, 'Save').click();
  await getButton(page, 'Import 2 songs').click();

  await expect(page.getByRole('heading', { name: 'Imported setlist' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Night Bus.*96\.5/ })).toBeVisible();
});

test('a table without a known name column asks for one', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await pasteList(page, 'Album Name,Work,BPM\nTimetables,Night Bus,96');

  await page.getByRole('radio', { name: 'Work' }).click();
  await getButton(page, 'Close').click();

  await expect(page.getByRole('checkbox', { name: 'Include Night Bus' })).toBeChecked();
});

test('a free user imports the three songs that they choose', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await chooseFile(page, 'Open a file', 'test/fixtures/import/german-spreadsheet.csv');

  await page.getByRole('checkbox', { name: 'Include Slow Waltz' }).click();
  await page.getByRole('checkbox', { name: 'Include 1979' }).click();
  await getButton(page, 'Import 3 songs').click();

  await expect(page.getByRole('heading', { name: 'Sommerfest 2027' })).toBeVisible();
  await expect(page.getByText('1979')).toBeVisible();
  await expect(page.getByText('Slow Waltz')).toBeHidden();
});

test('an import past the free limit completes after the purchase', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await pasteList(page, GIG_LIST);

  await page.getByRole('checkbox', { name: 'Include Tune No. 4' }).click();
  await getButton(page, 'Import 4 songs').click();
  await getButton(page, 'Unlock for').click();

  await expect(page.getByRole('heading', { name: 'Imported setlist' })).toBeVisible();
  await expect(page.getByText('Tune No. 4')).toBeVisible();
});

test('a song without a kit takes the working kit', async ({ page }) => {
  await openApp(page, { path: '/kits', tier: 'premium' });
  await page.getByRole('radio', { name: /^Drum/ }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Setlists').click();
  await getButton(page, 'Import').click();
  await pasteList(page, 'Title,BPM,Kit\nNight Bus,96,\nSlow Waltz,84,classic');
  await getButton(page, 'Import 2 songs').click();
  await getButton(page, 'Share setlist').waitFor();
  await page.reload();

  await getButton(page, 'Share setlist').click();
  const csvText = await readFile(await downloadFile(page, 'As a CSV file'), 'utf8');
  const { data: songs } = Papa.parse(csvText, { header: true, skipEmptyLines: true });
  expect(songs).toMatchObject([{ Kit: 'drum' }, { Kit: 'classic' }]);
});

test('loading a song dismisses the offer to play the import', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await pasteList(page, 'Slow Waltz - 84\nNight Bus - 96');
  await getButton(page, 'Import 2 songs').click();
  const notice = page.getByText('2 songs imported');
  await expect(notice).toBeVisible();

  await page.getByRole('button', { name: /Night Bus.*96/ }).click();

  // Shorter than the notice's own timeout.
  await expect(notice).toBeHidden({ timeout: 2000 });
});

test('a retry of a partly saved import adds each song once, up to the capacity', async ({
  page,
}) => {
  await openApp(page, { path: '/import', tier: 'premium' });
  await pasteList(page, 'Night Bus - 96\n'.repeat(5000));
  await failOneWrite(page, '-120');
  await getButton(page, 'Import 5,000 songs').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'Import 5,000 songs').click();

  await expect(page.getByText('5,000 songs imported')).toBeVisible({ timeout: 60_000 });
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.startsWith('barline:preset:'))).toHaveLength(5000);
});

test('a file that is not UTF-8 is refused with the fix', async ({ page }) => {
  await openApp(page, { path: '/import' });

  await chooseFile(page, 'Open a file', {
    name: 'gig.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Titel;Tempo\nCafé Müller;92', 'latin1'),
  });

  await expect(page.getByRole('alert')).toContainText('Save a spreadsheet as “CSV UTF-8”');
});

test('a setlist shared as CSV imports again as the same setlist', async ({ page }) => {
  async function copySetlistText() {
    await page.evaluate(() => navigator.clipboard.writeText(''));
    await getButton(page, 'Share setlist').click();
    await getButton(page, 'As text').click();
    await expect(page.getByText('Setlist copied to the clipboard')).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
  }
  await openApp(page, { path: '/setlists/sample-friday', tier: 'premium', sample: true });
  const expectedText = await copySetlistText();
  await getButton(page, 'Share setlist').click();
  const filePath = await downloadFile(page, 'As a CSV file');

  await openApp(page, { path: '/import', tier: 'premium' });
  await chooseFile(page, 'Open a file', filePath);
  await getButton(page, 'Import 7 songs').click();

  expect(expectedText).toContain('2. Harbour Lights - 132.5 BPM, 4/4');
  expect(await copySetlistText()).toBe(expectedText);
});

test('a backup restores the library on a fresh install', async ({ page }) => {
  await openApp(page, { path: '/settings', tier: 'premium', sample: true });
  const filePath = await downloadFile(page, 'Back up to a file');
  await page.evaluate(() => localStorage.clear());

  await openApp(page, { path: '/settings', tier: 'premium' });
  await chooseFile(page, 'Restore from a backup', filePath);

  await expect(page.getByRole('dialog')).toContainText('3 setlists restored.');
  await openApp(page, { path: '/setlists/sample-friday', tier: 'premium' });
  await expect(page.getByText('Harbour Lights')).toBeVisible();
});

test('a record with a later stamp is replaced from the backup on request', async ({ page }) => {
  const updatedAt = '2020-01-01T00:00:00.000Z';
  const setlist = {
    kind: 'setlist',
    id: 'sample-friday',
    name: 'Old name',
    order: 1,
    updatedAt,
    deleted: false,
  };
  const backup = { format: 'barline-backup', version: 1, records: [setlist] };
  await openApp(page, { path: '/settings', tier: 'premium', sample: true });
  await chooseFile(page, 'Restore from a backup', {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });

  await getButton(page, 'Replace from the backup').click();

  await expect(page.getByRole('dialog')).toContainText('1 setlist restored.');
  await page.goto('/setlists');
  await expect(getButton(page, 'Old name')).toBeVisible();
});
