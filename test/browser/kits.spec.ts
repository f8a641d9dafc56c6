import { loadSamples } from '@/features/kits/sounds/loadSamples';

import { expect, getButton, openApp, test } from './support/app';
import { installAudioProbe, readRecording, waitForOnsets } from './support/audioProbe';
import { NAMED_RECIPES } from '../sounds/namedRecipes';

/** Longer than the longest sound, and shorter than the gap between two notes of a preview. */
const CAPTURE_FRAME_COUNT = 9000;

/** Names each onset after the sound that it equals, sample for sample. */
function listSoundNames({ onsets, sampleRate }) {
  return onsets.map(({ samples: actual }) => {
    const match = NAMED_RECIPES.find(({ name, recipe }) => {
      const gain = name.endsWith('ghost') ? 0.35 : 1;
      const expected = loadSamples(recipe, sampleRate);
      return actual?.every(
        (sample, frame) => Math.abs(sample - gain * (expected[frame] ?? 0)) < 1e-4,
      );
    });
    return match?.name;
  });
}

/** Waits for one more onset than it returns, so that every capture is complete. */
async function waitForSoundNames(page, soundCount) {
  return listSoundNames(await waitForOnsets(page, soundCount + 1)).slice(0, soundCount);
}

function getKit(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) });
}

async function chooseSound(page, role, soundName) {
  await getButton(page, role).click();
  await page.getByRole('dialog').getByRole('radio', { name: soundName }).click();
}

async function createKit(page, name) {
  await getButton(page, 'Mix & Match').click();
  await chooseSound(page, 'Accent', 'Drum Kick');
  await chooseSound(page, 'Normal', 'Wood Low block');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await expect(getKit(page, name)).toBeChecked();
}

async function startFromHome(page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Start').click();
}

test.beforeEach(({ page }) => installAudioProbe(page, { captureFrameCount: CAPTURE_FRAME_COUNT }));

test('acceptance check 11: Mix & Match kit', async ({ page }) => {
  await openApp(page, { path: '/kits', tier: 'premium' });
  await createKit(page, 'Stage mix');
  await startFromHome(page);

  expect(await waitForSoundNames(page, 4)).toEqual([
    'drum accent',
    'wood normal',
    'wood normal',
    'wood normal',
  ]);
});

test.describe('a click that runs on a custom kit', () => {
  const readLastSoundName = async (page) => listSoundNames(await readRecording(page)).at(-2);

  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/kits', tier: 'premium' });
    await createKit(page, 'Stage mix');
    await startFromHome(page);
    await getButton(page, 'Kits').click();
    await getButton(page, 'Edit Stage mix').click();
  });

  test('follows an edit of the kit', async ({ page }) => {
    await chooseSound(page, 'Normal', 'Percussion Cowbell');
    await getButton(page, 'Save').click();

    await expect.poll(() => readLastSoundName(page)).toBe('percussion accent');
  });

  test('falls back to Classic when the kit is deleted', async ({ page }) => {
    await getButton(page, 'Delete kit').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(getKit(page, 'Classic')).toBeChecked();
    await expect.poll(() => readLastSoundName(page)).toBe('classic normal');
  });
});

test('a locked kit can be previewed', async ({ page }) => {
  await openApp(page, { path: '/kits' });
  await getButton(page, 'Preview Drum').click();

  expect(await waitForSoundNames(page, 3)).toEqual(['drum accent', 'drum ghost', 'drum normal']);
  await expect(getKit(page, 'Classic')).toBeChecked();
});

test('a locked kit is selected only after the purchase', async ({ page }) => {
  await openApp(page, { path: '/kits' });
  await getKit(page, 'Drum').click();
  await getButton(page, 'Close').click();
  await expect(getKit(page, 'Classic')).toBeChecked();

  await getKit(page, 'Drum').click();
  await getButton(page, 'Unlock for').click();
  await expect(getKit(page, 'Drum')).toBeChecked();
});

test('a kit without a name is refused', async ({ page }) => {
  await openApp(page, { path: '/kits/edit', tier: 'premium' });
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a name.')).toBeVisible();
});

test('leaving an unsaved kit asks first, and Keep editing keeps the draft', async ({ page }) => {
  await openApp(page, { path: '/kits/edit', tier: 'premium' });
  await chooseSound(page, 'Ghost', 'Percussion Shaker');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getButton(page, 'Ghost')).toContainText('Shaker');
});
