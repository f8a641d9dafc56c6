import { enterTempo, expect, getButton, openApp, seedDocument, test } from './support/app';

const getReadout = (page) => getButton(page, 'Edit tempo');
const getChips = (page) => page.getByRole('button', { name: /^Beat \d+,/ });
const listChipLevels = (page) =>
  getChips(page).evaluateAll((chips) =>
    chips.map((chip) => chip.ariaLabel.split(', ')[1]).join(' '),
  );

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function chooseInTimeFeel(page, ...optionNames) {
  await getButton(page, 'Time & Feel').click();
  for (const name of optionNames) await page.getByRole('radio', { name, exact: true }).click();
}

async function dragThrough(page, points) {
  await page.mouse.move(points[0].x, points[0].y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y);
  await page.mouse.up();
}

test.describe('from a fresh install', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('acceptance check 1: tempo clamp', async ({ page }) => {
    await enterTempo(page, '350');
    await expect(getReadout(page)).toHaveText('300.0');
    await expect(page.getByRole('alert')).toHaveText('Range 20–300');
  });

  test('acceptance check 2: tap tempo', async ({ page }) => {
    await enterTempo(page, '60');
    const point = await getCenter(getButton(page, 'Tap'));
    const session = await page.context().newCDPSession(page);
    const firstTapSec = Date.now() / 1000;
    // The events carry timestamps 500 ms apart but arrive in a burst, as they do after a stall.
    for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) {
      const event = {
        ...point,
        button: 'left',
        clickCount: 1,
        timestamp: firstTapSec + tapIndex * 0.5,
      };
      await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
      await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
    }
    await expect(getReadout(page)).toHaveText('120.0');
  });

  test('acceptance check 4: time signature resize', async ({ page }) => {
    await getButton(page, 'Beat 1, accent').click();
    await chooseInTimeFeel(page, '7/8');
    await getButton(page, 'Close').click();
    await expect
      .poll(() => listChipLevels(page))
      .toBe('accent normal normal normal normal normal normal');
  });

  test('a chip cycles from accent through normal, ghost and mute', async ({ page }) => {
    for (const level of ['normal', 'ghost', 'mute', 'accent']) {
      await getChips(page).first().click();
      await expect(getChips(page).first()).toHaveAccessibleName(`Beat 1, ${level}`);
    }
  });

  test('a quarter turn of the dial adds 15 BPM and keeps the tenths', async ({ page }) => {
    await enterTempo(page, '92,5');
    const center = await getCenter(page.getByRole('slider', { name: 'Tempo dial' }));
    const anglesRad = [0, 10, 30, 60, 92].map((angleDeg) => (angleDeg * Math.PI) / 180);
    await dragThrough(
      page,
      anglesRad.map((angle) => ({
        x: center.x + 110 * Math.sin(angle),
        y: center.y - 110 * Math.cos(angle),
      })),
    );
    await expect(getReadout(page)).toHaveText('107.5');
  });

  test('a dial drag that starts on the readout does not open the text field', async ({ page }) => {
    const { x, y } = await getCenter(getReadout(page));
    await dragThrough(
      page,
      [-25, -10, 10, 25].map((offsetY) => ({ x: x + 65, y: y + offsetY })),
    );
    await expect(getReadout(page)).toHaveText('127.0');
  });

  test('the markings sheet halves the tempo', async ({ page }) => {
    await getButton(page, 'Allegro').click();
    await getButton(page, 'Half tempo').click();
    await expect(getReadout(page)).toHaveText('60.0');
  });

  test('the swing slider keeps its value while a triplet subdivision disables it', async ({
    page,
  }) => {
    await chooseInTimeFeel(page, 'Eighth, 2 clicks per beat');
    const slider = page.getByRole('slider', { name: 'Swing' });
    await slider.click({ position: { x: (await slider.boundingBox()).width - 2, y: 20 } });
    await page.getByRole('radio', { name: 'Triplet, 3' }).click();
    await expect(slider).toBeDisabled();
    await expect(slider).toHaveAttribute('aria-valuetext', '75%');
    await expect(page.getByText('Swing needs eighths or sixteenths.')).toBeVisible();
  });

  test('a signature chosen while playing is pending until the bar line', async ({ page }) => {
    await enterTempo(page, '20');
    await getButton(page, 'Start').click();
    await chooseInTimeFeel(page, '7/8');
    await expect(page.getByText('7/8 starts at the next bar')).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(page.getByText('Next bar')).toBeVisible();
    await enterTempo(page, '300');
    await expect(page.getByText('Next bar')).toBeHidden();
  });

  test('the tempo, unit and grouping survive a restart', async ({ page }) => {
    await enterTempo(page, '72.5');
    await chooseInTimeFeel(page, '6/8', 'Dotted quarter note', '3+3');
    await page.reload();
    await expect(getReadout(page)).toHaveText('72.5');
    await expect(page.getByRole('img', { name: 'Dotted quarter note' })).toBeVisible();
    expect(await listChipLevels(page)).toBe('accent normal normal accent normal normal');
  });

  test('a restart never opens playing', async ({ page }) => {
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Stop')).toBeVisible();
    await page.reload();
    await expect(getButton(page, 'Start')).toBeVisible();
  });

  test('a rotation keeps a tempo that is being typed', async ({ page }) => {
    await getReadout(page).click();
    await page.getByRole('textbox', { name: 'Tempo' }).fill('97');
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(getReadout(page)).toHaveText('97.0');
  });

  test('twelve chips wrap into two even rows', async ({ page }) => {
    await chooseInTimeFeel(page, '12/8');
    await getButton(page, 'Close').click();
    await expect(getChips(page)).toHaveCount(12);
    const tops = await getChips(page).evaluateAll((chips) =>
      chips.map((chip) => chip.getBoundingClientRect().top),
    );
    expect(tops).toEqual([...Array(6).fill(tops[0]), ...Array(6).fill(tops[6])]);
    expect(tops[6]).toBeGreaterThan(tops[0]);
  });

  test('Space starts the click instead of pressing the focused button again', async ({ page }) => {
    await getButton(page, 'Increase tempo').click();
    await page.keyboard.press('Space');
    await expect(getButton(page, 'Stop')).toBeVisible();
    await expect(getReadout(page)).toHaveText('121.0');
  });

  test('arrow keys change the tempo by 1, and by 10 with Shift', async ({ page }) => {
    await expect(getReadout(page)).toBeVisible();
    await page.keyboard.press('Shift+ArrowUp');
    await page.keyboard.press('ArrowDown');
    await expect(getReadout(page)).toHaveText('129.0');
  });

  test('keys do nothing while the user types', async ({ page }) => {
    await getReadout(page).click();
    await page.keyboard.press('Space');
    await page.keyboard.press('ArrowUp');
    await page.keyboard.press('Enter');
    await expect(getReadout(page)).toHaveText('120.0');
    await expect(getButton(page, 'Start')).toBeVisible();
  });
});

test.describe('with the pendulum', () => {
  test.beforeEach(({ page }) => seedDocument(page, 'settings', { visual: 'pendulum' }));

  async function dragDisplayUp(page) {
    const { x, y } = await getCenter(page.getByRole('slider', { name: 'Tempo dial' }));
    await dragThrough(
      page,
      [0, 10, 20, 41].map((offsetY) => ({ x: x + 100, y: y - offsetY })),
    );
  }

  test('dragging it up raises the tempo', async ({ page }) => {
    await openApp(page);
    await dragDisplayUp(page);
    await expect(getReadout(page)).toHaveText('130.0');
  });

  test('reduced motion gives the circle, where the same drag turns anticlockwise', async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page);
    await dragDisplayUp(page);
    await expect(getReadout(page)).toHaveText('117.0');
  });
});

test('page-turner keys step through a setlist in the stage view and stop at its end', async ({
  page,
}) => {
  await openApp(page, { path: '/setlists/sample-friday', tier: 'premium', sample: true });
  await page.getByText('Last Orders').click();
  await getButton(page, 'Stage view').click();
  await expect(page.getByText('Next: Encore · 120')).toBeVisible();
  await page.keyboard.press('PageDown');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('heading')).toHaveText('Encore');
  await page.keyboard.press('PageUp');
  await expect(page.getByRole('heading')).toHaveText('Last Orders');
});
