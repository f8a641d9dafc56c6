import { AudioManager } from 'react-native-audio-api';

/**
 * Reports a call, another app taking over the audio, and (on iOS) lost headphones. The `ended` and
 * `duck` events are ignored: nothing resumes by itself, and a notification sound stops nothing.
 */
export function subscribeToSystemInterruptions(listener: () => void): () => void {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener();
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener();
    }),
  ];
  // A browser has no such events, and there the library returns no subscription.
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
