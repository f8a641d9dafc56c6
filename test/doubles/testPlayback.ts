import type { AudioContext } from 'react-native-audio-api';
import { createStore } from 'zustand/vanilla';

import { startHeartbeat } from '@/features/playback/audio/heartbeat';
import { createPlaybackStore } from '@/features/playback/createPlaybackStore';
import type { PlaybackServices } from '@/features/playback/playbackServices';
import type { ClickSettings } from '@/shared/music/clickSettings';
import type { PracticeConfig } from '@/shared/music/practiceConfig';
import type { Notice } from '@/shared/notices/noticeStore';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { FakeAudioContext } from './fakeAudioContext';
import { labelledSoundBank } from './labelledSoundBank';
import { createMemoryBackend } from './memoryBackend';

/** The real playback store and phone heartbeat, for a premium user, on doubles. */
export async function createTestPlayback(overrides: Partial<PlaybackServices> = {}) {
  const context = new FakeAudioContext();
  const notices: Notice[] = [];
  const errors: unknown[] = [];
  const audioSession = {
    isActive: false,
    interrupt: () => {},
    async activateSession() {
      audioSession.isActive = true;
    },
    async deactivateSession() {
      audioSession.isActive = false;
    },
    subscribeToInterruptions(listener: () => void) {
      audioSession.interrupt = listener;
      return () => {};
    },
  };
  const doubles = {
    storage: createDocumentStorage(createMemoryBackend(), (failure) => errors.push(failure)),
    settings: createStore(() => ({ volumePercent: 100, latencyOffsetMs: 0 })),
    deviceStatus: createStore(() => ({ isForeground: true, isOnline: true })),
    premium: createStore(() => ({ isPremium: true })),
    audioSession,
  };
  const playback = await createPlaybackStore({
    ...doubles,
    soundBank: labelledSoundBank,
    audioBackend: { createContext: () => context as unknown as AudioContext, startHeartbeat },
    showNotice: (notice) => notices.push(notice),
    reportError: (error) => errors.push(error),
    ...overrides,
  });
  return { ...doubles, playback, context, notices, errors };
}

/** Starts playback and advances the audio clock to just before the first click. */
export async function startTestPlayback(
  click: Partial<ClickSettings> = {},
  practice: Partial<PracticeConfig> = {},
) {
  const testPlayback = await createTestPlayback();
  testPlayback.playback.updateClick(click);
  testPlayback.playback.updatePractice(practice);
  await testPlayback.playback.startPlayback();
  testPlayback.context.advanceTime(0.15);
  return testPlayback;
}
