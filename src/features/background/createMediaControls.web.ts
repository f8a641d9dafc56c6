import { createSilentWav } from './createSilentWav';
import type { MediaCommandHandlers, MediaControls } from './mediaControls';

/** Chromium offers no media controls for media shorter than five seconds. */
const SILENCE_DURATION_SEC = 10;

/**
 * A browser gives media keys only to a page with a playing media element, and Web Audio does not
 * count as one. A silent loop therefore plays for as long as the click does.
 */
export function createMediaControls(handlers: MediaCommandHandlers): MediaControls {
  const { mediaSession } = navigator;
  const silenceUrl = URL.createObjectURL(createSilentWav(SILENCE_DURATION_SEC));
  const silentLoop = new Audio();
  silentLoop.loop = true;

  mediaSession.setActionHandler('play', handlers.onPlay);
  mediaSession.setActionHandler('pause', handlers.onStop);
  mediaSession.setActionHandler('stop', handlers.onDismiss);

  return {
    async showControls({ title, subtitle, setlistName, isPlaying, hasPrevious, hasNext }) {
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle, album: setlistName });
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
      mediaSession.setActionHandler('previoustrack', hasPrevious ? handlers.onPrevious : null);
      mediaSession.setActionHandler('nexttrack', hasNext ? handlers.onNext : null);

      if (silentLoop.src === '') silentLoop.src = silenceUrl;
      if (isPlaying) await silentLoop.play();
      else silentLoop.pause();
    },

    async hideControls() {
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
      silentLoop.removeAttribute('src');
      silentLoop.load();
    },
  };
}
