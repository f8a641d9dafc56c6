import { createStore } from 'zustand/vanilla';

import { createSoundBank } from '@/features/kits/createSoundBank';
import { createPlaybackStore, type PlaybackStore } from '@/features/playback';
import type { AudioBackend } from '@/features/playback/playbackServices';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { createMemoryBackend } from '../../../doubles/memoryBackend';

export const pageSoundBank = createSoundBank({
  library: { findRecord: () => undefined },
  isPremium: () => true,
});

/** The real engine and kits on a page without screens, for a premium user. */
export function createPagePlayback(audioBackend: AudioBackend): Promise<PlaybackStore> {
  return createPlaybackStore({
    audioBackend,
    storage: createDocumentStorage(createMemoryBackend(), (failure) => reportError(failure)),
    settings: createStore(() => ({ volumePercent: 100, latencyOffsetMs: 0 })),
    deviceStatus: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    premium: createStore<{ isPremium: boolean }>(() => ({ isPremium: true })),
    soundBank: pageSoundBank,
    audioSession: {
      activateSession: async () => {},
      deactivateSession: async () => {},
      subscribeToInterruptions: () => () => {},
    },
    showNotice: () => {},
    reportError(error) {
      throw error;
    },
  });
}
