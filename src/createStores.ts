import AsyncStorage from '@react-native-async-storage/async-storage';
import type { i18n as I18n } from 'i18next';

import { connectLockScreen, createAudioSession } from '@/features/background';
import { connectHaptics, createCues, type Cues } from '@/features/cues';
import { createSoundBank } from '@/features/kits';
import { audioBackend, createPlaybackStore, type PlaybackStore } from '@/features/playback';
import { createPremiumStore, type PremiumStore } from '@/features/premium';
import { connectDiagnostics } from '@/features/privacy';
import { createSyncStore, type SyncStore } from '@/features/sync';
import { createTrainerConfigStore, type TrainerConfigStore } from '@/features/trainer';
import { createDeviceStatusStore } from '@/shared/device/createDeviceStatusStore';
import type { DeviceStatusStore } from '@/shared/device/deviceStatus';
import { createI18n } from '@/shared/i18n/createI18n';
import { resolveLanguage } from '@/shared/i18n/LanguageProvider';
import { createLibraryStore } from '@/shared/library/createLibraryStore';
import { createRecordId } from '@/shared/library/createRecordId';
import type { LibraryStore } from '@/shared/library/libraryStore';
import { createNoticeStore, type NoticeStore } from '@/shared/notices/noticeStore';
import type { AppServices } from '@/shared/services/appServices';
import { createSettingsStore, type SettingsStore } from '@/shared/settings/settingsStore';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

export interface Stores {
  notices: NoticeStore;
  deviceStatus: DeviceStatusStore;
  settings: SettingsStore;
  i18n: I18n;
  premium: PremiumStore;
  library: LibraryStore;
  trainerConfig: TrainerConfigStore;
  playback: PlaybackStore;
  sync: SyncStore;
  cues: Cues;
}

/** Builds every store from the stored state, and connects those that react to each other. */
export async function createStores(services: AppServices): Promise<Stores> {
  const { billing, diagnostics, syncUrl, subscribeToInterruptions } = services;
  const reportError = (error: unknown): void => diagnostics.reportError(error);

  const notices = createNoticeStore();
  const { showNotice } = notices;
  const deviceStatus = createDeviceStatusStore();
  const storage = createDocumentStorage(AsyncStorage, (failure) =>
    showNotice({ messageKey: `storage.${failure}`, isError: true }),
  );

  const [settings, premium, trainerConfig] = await Promise.all([
    createSettingsStore(storage),
    createPremiumStore({ billing, storage, deviceStatus }),
    createTrainerConfigStore(storage),
  ]);
  const isPremium = (): boolean => premium.getState().isPremium;
  const i18n = createI18n(resolveLanguage(settings.getState().language));
  const library = createLibraryStore({
    storage,
    isPremium,
    createId: createRecordId,
    getNowMs: Date.now,
  });

  const [playback, sync] = await Promise.all([
    createPlaybackStore({
      storage,
      settings,
      deviceStatus,
      premium,
      soundBank: createSoundBank({ library, isPremium }),
      audioSession: createAudioSession({ settings, subscribeToInterruptions }),
      audioBackend,
      showNotice,
      reportError,
    }),
    createSyncStore({ syncUrl, billing, library, storage, settings, premium, deviceStatus }),
  ]);
  const cues = createCues({ playback, settings, premium, deviceStatus });

  connectHaptics(cues);
  connectLockScreen({ playback, library, deviceStatus, i18n, reportError });
  await connectDiagnostics({ diagnostics, settings, storage, playback, createId: createRecordId });
  services.push?.registerDevice().catch(reportError);

  return {
    notices,
    deviceStatus,
    settings,
    i18n,
    premium,
    library,
    trainerConfig,
    playback,
    sync,
    cues,
  };
}
