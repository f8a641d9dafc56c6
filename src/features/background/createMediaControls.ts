import { PlaybackNotificationManager, type PlaybackControlName } from 'react-native-audio-api';

import type { MediaCommandHandlers, MediaControls, NowPlaying } from './mediaControls';

/**
 * Lists every control, since iOS starts with skip and seek enabled, and Android with nothing.
 * The visible buttons come first, because Android may discard the last updates of a burst.
 */
function listControlStates(nowPlaying: NowPlaying): [PlaybackControlName, isEnabled: boolean][] {
  return [
    ['pause', true],
    ['previousTrack', nowPlaying.hasPrevious],
    ['nextTrack', nowPlaying.hasNext],
    ['play', true],
    ['stop', true],
    ['skipBackward', false],
    ['skipForward', false],
    ['seekTo', false],
  ];
}

/** On Android the notification also runs the foreground service that keeps the process alive. */
export function createMediaControls(handlers: MediaCommandHandlers): MediaControls {
  const appliedControlStates = new Map<PlaybackControlName, boolean>();

  PlaybackNotificationManager.addEventListener('playbackNotificationPlay', handlers.onPlay);
  // On Android, disconnected headphones also arrive as a pause. See patches/.
  PlaybackNotificationManager.addEventListener('playbackNotificationPause', handlers.onStop);
  PlaybackNotificationManager.addEventListener('playbackNotificationStop', handlers.onStop);
  PlaybackNotificationManager.addEventListener('playbackNotificationNextTrack', handlers.onNext);
  PlaybackNotificationManager.addEventListener(
    'playbackNotificationPreviousTrack',
    handlers.onPrevious,
  );
  PlaybackNotificationManager.addEventListener('playbackNotificationDismissed', handlers.onDismiss);

  return {
    async showControls(nowPlaying) {
      await PlaybackNotificationManager.show({
        title: nowPlaying.title,
        artist: nowPlaying.subtitle,
        album: nowPlaying.setlistName,
        // Android reads `state`; iOS reads `speed`.
        state: nowPlaying.isPlaying ? 'playing' : 'paused',
        speed: nowPlaying.isPlaying ? 1 : 0,
      });
      // One call at a time: iOS runs them on a concurrent queue, on unsynchronised state.
      for (const [control, isEnabled] of listControlStates(nowPlaying)) {
        if (appliedControlStates.get(control) === isEnabled) continue;
        await PlaybackNotificationManager.enableControl(control, isEnabled);
        appliedControlStates.set(control, isEnabled);
      }
    },

    async hideControls() {
      // Android forgets the enabled controls when the notification is hidden.
      appliedControlStates.clear();
      await PlaybackNotificationManager.hide();
    },
  };
}
