import { expect, getButton, openApp, test } from './support/app';
import { installAudioProbe, readRecording, waitForOnsets } from './support/audioProbe';

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

async function fillFields(page, textByName) {
  for (const [name, text] of Object.entries(textByName)) {
    await getField(page, name).fill(text);
    await getField(page, name).blur();
  }
}

/** Sets up one bar at 240 BPM, one at 260 and then 270. */
async function enterSteppedRamp(page) {
  await page.getByRole('radio', { name: 'Step' }).click();
  await fillFields(page, {
    'Start BPM': '240',
    'Target BPM': '270',
    'BPM per step': '20',
    'Bars per step': '1',
  });
}

test.describe('with premium', () => {
  test.beforeEach(async ({ page }) => {
    await installAudioProbe(page);
    await openApp(page, { path: '/trainer', tier: 'premium' });
  });

  test('a stepped ramp plays as the sentence says, and holds its target', async ({ page }) => {
    await enterSteppedRamp(page);
    await expect(
      page.getByText('Rises by 20 BPM every bar for 0:02, then holds 270 BPM.'),
    ).toBeVisible();
    await getButton(page, 'Start').click();

    const { onsets, sampleRate } = await waitForOnsets(page, 14);
    const getBpm = (index) => (60 * sampleRate) / (onsets[index + 1].frame - onsets[index].frame);
    expect([0, 4, 8, 12].map(getBpm).map(Math.round)).toEqual([240, 260, 270, 270]);
    await expect(page.getByText('Target reached')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  });

  test.describe('after a pause', () => {
    const readPercent = async (page) =>
      Number(await page.getByRole('progressbar').getAttribute('aria-valuenow'));

    test.beforeEach(async ({ page }) => {
      await fillFields(page, { Minutes: '1' });
      await getButton(page, 'Start').click();
      await expect.poll(() => readPercent(page)).toBeGreaterThan(0);
      await getButton(page, 'Pause').click();
      await getButton(page, 'Resume').waitFor();
    });

    test('the progress is kept', async ({ page }) => {
      expect(await readPercent(page)).toBeGreaterThan(0);
    });

    test('Resume advances from the paused progress', async ({ page }) => {
      const pausedPercent = await readPercent(page);
      await getButton(page, 'Resume').click();

      // A restart would first change the progress to a lower value.
      await expect(page.getByRole('progressbar')).not.toHaveAttribute(
        'aria-valuenow',
        String(pausedPercent),
      );
      expect(await readPercent(page)).toBeGreaterThan(pausedPercent);
    });

    test('Reset returns to the start', async ({ page }) => {
      await getButton(page, 'Reset').click();

      await expect.poll(() => readPercent(page)).toBe(0);
      await expect(getButton(page, 'Start')).toBeVisible();
    });
  });

  test('a half-typed tempo does not reach the running click', async ({ page }) => {
    await enterSteppedRamp(page);
    await getButton(page, 'Start').click();
    await getField(page, 'Start BPM').fill('25');

    const onsetCount = (await readRecording(page)).onsets.length;
    const { onsets, sampleRate } = await waitForOnsets(page, onsetCount + 7);
    expect((onsets.at(-1).frame - onsets.at(-2).frame) / sampleRate).toBeLessThanOrEqual(0.25);
  });

  test('the home screen shows the trainer until it is turned off', async ({ page }) => {
    await getButton(page, 'Start').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'To 100 BPM').click();
    await getButton(page, 'Turn off').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Stop')).toBeVisible();
    await expect(getButton(page, 'To 100 BPM')).toBeHidden();
  });

  test('a value out of range gets a message at its field', async ({ page }) => {
    await fillFields(page, { Minutes: '90' });

    await expect(page.getByText('Range 1–60')).toBeVisible();
  });

  test('a target equal to the start is refused', async ({ page }) => {
    await fillFields(page, { 'Target BPM': '80' });

    await expect(page.getByText('Choose a target above or below the start.')).toBeVisible();
    await expect(getButton(page, 'Start')).toBeDisabled();
  });
});

test('a ramp entered on the free tier survives a restart and the purchase', async ({ page }) => {
  await openApp(page, { path: '/trainer' });
  await fillFields(page, { 'Target BPM': '62,5' });
  await page.reload();
  await getButton(page, 'Unlock the trainer').click();
  await getButton(page, 'Unlock for').click();

  await expect(getButton(page, 'Start')).toBeEnabled();
  await expect(page.getByText('Slows a little every bar, then holds 62.5 BPM.')).toBeVisible();
});
