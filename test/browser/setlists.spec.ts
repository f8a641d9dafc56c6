import { enterTempo, expect, getButton, openApp, test } from './support/app';
import { installAudioProbe, waitForOnsets } from './support/audioProbe';
import { expectOnsetsAt, listGridTimes } from './support/expectOnsets';
import { enterName, readStoredPresets, seedSetlist } from './support/setlists';

test('a song written in the editor survives a restart and loads with a tap', async ({ page }) => {
  const songName = '夜に駆ける 🎷 <b>live</b>';
  await openApp(page, { path: '/setlists' });
  await getButton(page, 'New setlist').click();
  await enterName(page, 'Rehearsal');
  await page.keyboard.press('Enter');
  await getButton(page, 'Add song').click();
  await enterName(page, `  ${songName} `);
  await enterTempo(page, '92.5');
  await page.getByRole('radio', { name: '7/8' }).click();
  await getButton(page, 'Beat 3, normal').click();
  await getButton(page, 'Save').click();
  await getButton(page, songName).waitFor();

  await page.reload();
  await getButton(page, `${songName}, 92.5 BPM · 7/8`).click();

  await expect(getButton(page, `${songName} Rehearsal · 1 of 1`)).toBeVisible();
  await expect(getButton(page, 'Edit tempo, 92.5')).toBeVisible();
  await expect(getButton(page, 'Beat 3, ghost')).toBeVisible();
});

for (const [description, name, expectedMessage] of [
  ['an empty name', '   ', 'Enter a name.'],
  ['a 61-character name', 'a'.repeat(61), 'Use 60 characters or fewer.'],
]) {
  test(`${description} gets a message at the field`, async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Save as preset').click();
    await enterName(page, name);
    await getButton(page.getByRole('dialog'), 'Save').click();
    await expect(page.getByRole('dialog').getByText(expectedMessage)).toBeVisible();
    expect(await readStoredPresets(page)).toEqual([]);
  });
}

test('a long setlist opens with the loaded song in view', async ({ page }) => {
  await seedSetlist(
    page,
    Array.from({ length: 60 }, (_, index) => `Song ${index}`),
  );
  await openApp(page, { path: '/setlists/gig' });
  await page.getByRole('textbox', { name: 'Search songs' }).fill('45');
  for (const name of ['Song 45', 'Song 45', 'Open setlist']) await getButton(page, name).click();
  await expect(page.getByRole('button', { name: /Loaded$/ })).toBeInViewport();
});

test('the second tap of a double tap on a menu item does not reach the list', async ({ page }) => {
  await seedSetlist(
    page,
    Array.from({ length: 12 }, (_, index) => `Song ${index}`),
  );
  await openApp(page, { path: '/setlists/gig' });
  await getButton(page, 'Options for Song 0').click();
  await getButton(page, 'Move down').dblclick();
  await expect(getButton(page, 'Options for').first()).toHaveAccessibleName('Options for Song 1');
});

test('the editor plays its draft at the unsaved tempo', async ({ page }) => {
  await installAudioProbe(page);
  await seedSetlist(page, ['Alpha']);
  await openApp(page, { path: '/setlists/gig/song/song-0' });
  await enterTempo(page, '240');

  await getButton(page, 'Play').click();

  const { onsets, sampleRate } = await waitForOnsets(page, 4);
  const frames = onsets.slice(0, 4).map(({ frame }) => frame);
  expectOnsetsAt(frames, sampleRate, listGridTimes(4, 0.25));
});

test('a search in a scrolled setlist shows its first match', async ({ page }) => {
  const songNames = Array.from(
    { length: 40 },
    (_, index) => `${index % 2 ? 'Reel' : 'Jig'} ${10 + index}`,
  );
  await seedSetlist(page, songNames);
  await openApp(page, { path: '/setlists/gig' });
  await getButton(page, 'Jig 30').scrollIntoViewIfNeeded();

  await page.getByRole('textbox', { name: 'Search songs' }).fill('reel');

  await expect(getButton(page, 'Jig')).toHaveCount(0);
  await expect(getButton(page, 'Reel 11')).toBeInViewport();
});
