import { expect, getButton, openApp, test } from './support/app';

/** A page cannot press a media key, so the test calls the handlers that the app registered. */
function installMediaProbe() {
  const { mediaSession } = navigator;
  const setActionHandler = mediaSession.setActionHandler.bind(mediaSession);
  const { play } = HTMLMediaElement.prototype;
  window.mediaProbe = { handlers: {} };
  mediaSession.setActionHandler = (action, handler) => {
    window.mediaProbe.handlers[action] = handler;
    setActionHandler(action, handler);
  };
  HTMLMediaElement.prototype.play = function () {
    window.mediaProbe.element = this;
    return play.call(this);
  };
}

const pressMediaKey = (page, action) =>
  page.evaluate((name) => window.mediaProbe.handlers[name](), action);

const readMediaSession = (page) =>
  page.evaluate(() => {
    const { metadata, playbackState } = navigator.mediaSession;
    const { element } = window.mediaProbe;
    const isMediaPlaying = element !== undefined && !element.paused && element.duration > 5;
    return { title: metadata?.title, artist: metadata?.artist, playbackState, isMediaPlaying };
  });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installMediaProbe);
  await openApp(page, { path: '/setlists/sample-friday', sample: true });
  await page.getByText('Harbour Lights').click();
  await getButton(page, 'Start').click();
  await expect.poll(() => readMediaSession(page)).toMatchObject({ isMediaPlaying: true });
});

test('the Next media key loads the next song and shows its tempo', async ({ page }) => {
  await pressMediaKey(page, 'nexttrack');

  await expect
    .poll(() => readMediaSession(page))
    .toMatchObject({ title: 'Slow Waltz', artist: '84 BPM · 3/4', playbackState: 'playing' });
});

test('the Pause and Play media keys stop and start the click', async ({ page }) => {
  await pressMediaKey(page, 'pause');
  await expect(getButton(page, 'Start')).toBeVisible();
  await expect
    .poll(() => readMediaSession(page))
    .toMatchObject({ playbackState: 'paused', isMediaPlaying: false });

  await pressMediaKey(page, 'play');
  await expect(getButton(page, 'Stop')).toBeVisible();
});
