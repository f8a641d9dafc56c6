import { expect, getButton, openApp, test } from './support/app';
import {
  expectRowNames,
  readRowNames,
  readStoredPresets,
  seedSetlist,
  selectRowAction,
} from './support/setlists';

const SONG_NAMES = ['Alpha', 'Bravo', 'Charlie', 'Delta'];
const LONG_LIST_NAMES = Array.from({ length: 80 }, (_, index) => `Song ${100 + index}`);
const DRAG_STEP_COUNT = 20;

test.use({ hasTouch: true });

async function openSetlist(page, songNames) {
  await seedSetlist(page, songNames);
  await openApp(page, { path: '/setlists/gig', tier: 'premium' });
}

/** The handle is hidden from assistive technology, so it is located from the button beside it. */
async function getHandlePoint(page, rowName) {
  const { x, y, width, height } = await getButton(page, `Options for ${rowName}`).boundingBox();
  return { x: x + width * 1.5, y: y + height / 2 };
}

async function startMouseDrag(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
}

async function dragByMouse(page, start, end) {
  await startMouseDrag(page, start, end);
  await page.mouse.up();
}

async function dragByTouch(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await sendTouch('touchMove', [{ x: start.x, y }]);
  }
  await sendTouch('touchEnd', []);
}

async function dragRow(page, dragPointer, rowName, targetRowName) {
  await dragPointer(
    page,
    await getHandlePoint(page, rowName),
    await getHandlePoint(page, targetRowName),
  );
}

async function readStoredOrder(page) {
  const presets = await readStoredPresets(page);
  return presets.sort((first, second) => first.order - second.order).map(({ name }) => name);
}

for (const [pointer, dragPointer] of Object.entries({ mouse: dragByMouse, touch: dragByTouch })) {
  test(`a song dragged by ${pointer} is stored at its new index`, async ({ page }) => {
    await openSetlist(page, SONG_NAMES);

    await dragRow(page, dragPointer, 'Alpha', 'Charlie');

    await expectRowNames(page, ['Bravo', 'Charlie', 'Alpha', 'Delta']);
    await expect.poll(() => readStoredOrder(page)).toEqual(['Bravo', 'Charlie', 'Alpha', 'Delta']);
  });
}

test('a setlist can be dragged to the top', async ({ page }) => {
  await openApp(page, { path: '/setlists', sample: true });

  await dragRow(page, dragByMouse, 'Wedding ceilidh', 'Friday set');

  await expectRowNames(page, ['Wedding ceilidh', 'Friday set', 'Daily practice']);
});

test('the last row can be dragged after a row is inserted above it', async ({ page }) => {
  await openSetlist(page, SONG_NAMES);
  await selectRowAction(page, 'Alpha', 'Duplicate');
  await getButton(page, 'Alpha (2)').hover();

  await dragRow(page, dragByMouse, 'Delta', 'Bravo');

  await expectRowNames(page, ['Alpha', 'Alpha (2)', 'Delta', 'Bravo', 'Charlie']);
});

test('a swipe beside the handles scrolls without reordering', async ({ page }) => {
  await openSetlist(page, LONG_LIST_NAMES);
  await getButton(page, 'Song 112').waitFor();

  await dragByTouch(page, { x: 150, y: 700 }, { y: 300 });

  await expect(getButton(page, 'Song 100')).not.toBeInViewport();
  expect(await readStoredOrder(page)).toEqual(LONG_LIST_NAMES);
});

test('a song held at the edge scrolls a virtualised list to its end', async ({ page }) => {
  await openSetlist(page, LONG_LIST_NAMES);
  await getButton(page, 'Song 112').hover();
  expect(await readRowNames(page)).not.toContain('Song 179');
  const start = await getHandlePoint(page, 'Song 112');
  const { y: belowListY } = await getButton(page, 'Add song').boundingBox();

  await startMouseDrag(page, start, { x: start.x, y: belowListY - 20 });
  await expect(getButton(page, 'Song 179')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await expect(getButton(page, 'Song 112')).toBeInViewport();
  await page.mouse.up();

  await expect.poll(async () => (await readStoredOrder(page)).at(-1)).toBe('Song 112');
});
