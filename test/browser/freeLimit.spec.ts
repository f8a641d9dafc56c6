import { enterTempo, expect, getButton, openApp, test } from './support/app';
import {
  enterName,
  expectRowNames,
  readStoredPresets,
  seedSetlist,
  selectRowAction,
} from './support/setlists';

const SONG_NAMES = ['Alpha', 'Bravo', 'Charlie'];

async function openFullSetlist(page, path) {
  await seedSetlist(page, SONG_NAMES);
  await openApp(page, { path });
}

test('acceptance check 5: free preset limit', async ({ page }) => {
  await openFullSetlist(page, '/setlists/gig');
  await expect(page.getByText('3 of 3 songs')).toBeVisible();

  await getButton(page, 'Add song Locked').click();

  await expect(page.getByText('The free setlist holds three songs.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expectRowNames(page, SONG_NAMES);
  expect(await readStoredPresets(page)).toHaveLength(3);
});

test('an editor opened by a link keeps its draft when Unlock is declined', async ({ page }) => {
  await openFullSetlist(page, '/setlists/gig/song');
  await enterName(page, 'Delta');
  await enterTempo(page, '92.5');

  await getButton(page, 'Save Locked').click();
  await getButton(page, 'Close').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Delta');
  await expect(getButton(page, 'Edit tempo, 92.5')).toBeVisible();
  expect(await readStoredPresets(page)).toHaveLength(3);
});

test('a refused Save as preset completes after the purchase', async ({ page }) => {
  await openFullSetlist(page, '/');
  await getButton(page, 'Save as preset').click();
  await enterName(page, 'Delta');

  await getButton(page, 'Save Locked').click();
  await getButton(page, 'Unlock for').click();

  await expect(getButton(page, 'Delta Gig · 4 of 4')).toBeVisible();
});

test('a refused duplicate completes after the purchase', async ({ page }) => {
  await openFullSetlist(page, '/setlists/gig');

  await selectRowAction(page, 'Alpha', 'Duplicate Locked');
  await getButton(page, 'Unlock for').click();

  await expectRowNames(page, ['Alpha', 'Alpha (2)', 'Bravo', 'Charlie']);
});

test('a double tap on Save adds one song', async ({ page }) => {
  await seedSetlist(page, ['Alpha']);
  await openApp(page, { path: '/setlists/gig' });
  await getButton(page, 'Add song').click();
  await enterName(page, 'Bravo');

  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectRowNames(page, ['Alpha', 'Bravo']);
  await expect(page.getByText('2 of 3 songs')).toBeVisible();
});
