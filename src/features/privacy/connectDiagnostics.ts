import type { PlaybackState } from '@/features/playback';
import type { Diagnostics } from '@/shared/services/diagnostics';
import type { SettingsStore } from '@/shared/settings/settingsStore';
import type { DocumentStorage } from '@/shared/storage/documentStorage';
import type { ReadonlyStore } from '@/shared/store/createStoreContext';

import { listFeaturesInUse } from './listFeaturesInUse';
import { loadInstallId } from './loadInstallId';

interface DiagnosticsServices {
  diagnostics: Diagnostics;
  settings: SettingsStore;
  storage: DocumentStorage;
  playback: ReadonlyStore<PlaybackState>;
  createId: () => string;
}

/** Makes reporting follow the Privacy switch, and records each feature's first use in a launch. */
export async function connectDiagnostics(services: DiagnosticsServices): Promise<void> {
  const { diagnostics, settings, storage, playback, createId } = services;
  const installId = await loadInstallId(storage, createId);
  const recordedFeatures = new Set<string>();

  if (settings.getState().diagnosticsEnabled) diagnostics.enableReporting(installId);

  settings.subscribe(({ diagnosticsEnabled }, previous) => {
    if (diagnosticsEnabled === previous.diagnosticsEnabled) return;
    if (diagnosticsEnabled) diagnostics.enableReporting(installId);
    else diagnostics.disableReporting();
  });

  playback.subscribe((playbackState) => {
    for (const feature of listFeaturesInUse(playbackState, settings.getState())) {
      if (!recordedFeatures.has(feature)) diagnostics.recordUsage('feature', feature);
      recordedFeatures.add(feature);
    }
  });
}
