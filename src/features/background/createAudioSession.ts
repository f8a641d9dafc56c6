import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { AudioSession } from '@/features/playback';
import type { SettingsStore } from '@/shared/settings/settingsStore';

interface AudioSessionServices {
  settings: SettingsStore;
  subscribeToInterruptions: AudioSession['subscribeToInterruptions'];
}

/** Makes no native call before `activateSession`, so opening the app leaves other audio playing. */
export function createAudioSession({
  settings,
  subscribeToInterruptions,
}: AudioSessionServices): AudioSession {
  let isActive = false;

  function requestAudioFocus(): void {
    const { playOverOtherApps } = settings.getState();
    // The `playback` category ignores the silent switch and continues in the background.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: playOverOtherApps ? ['mixWithOthers'] : [],
    });
    // On Android this call is the focus request, and only a focus holder is told of a phone call.
    AudioManager.observeAudioInterruptions(playOverOtherApps ? 'gainTransientMayDuck' : 'gain');
  }

  settings.subscribe((current, previous) => {
    if (isActive && current.playOverOtherApps !== previous.playOverOtherApps) requestAudioFocus();
  });

  return {
    async activateSession() {
      isActive = true;
      requestAudioFocus();
      await AudioManager.setAudioSessionActivity(true);
    },

    async deactivateSession() {
      isActive = false;
      // iOS must keep observing: after an unobserved interruption the library restarts the output.
      if (Platform.OS === 'android') AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },

    subscribeToInterruptions,
  };
}
