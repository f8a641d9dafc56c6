import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/overlays/ActionSheet';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';
import type { Preset } from '@/shared/records/records';

import { findSongChanges } from './songChanges';

/** Returns Revert and Update while the click differs from the loaded song, otherwise nothing. */
export function useSongChangeActions(preset: Preset): SheetAction[] {
  const { t } = useTranslation();
  const library = useLibrary();
  const playback = usePlayback();
  const runGuardedWrite = useGuardedWrite();
  const { showNotice } = useNotices();
  const isChanged = usePlaybackState((state) => findSongChanges(preset, state) !== null);

  async function updateSong(): Promise<void> {
    const updatedPreset = { ...preset, ...findSongChanges(preset, playback.getState()) };
    if (!(await runGuardedWrite(() => library.saveRecords([updatedPreset])))) return;

    // Next may have loaded another song during the write.
    if (playback.getState().activePreset?.id === preset.id) playback.setActivePreset(updatedPreset);
    showNotice({ messageKey: 'songs.strip.updated', values: { name: preset.name } });
  }

  if (!isChanged) return [];
  return [
    { label: t('songs.strip.update'), icon: Check, onPress: () => void updateSong() },
    // Last, so that a press that just misses Next does not overwrite the song.
    { label: t('songs.strip.revert'), icon: Undo, onPress: () => playback.loadPreset(preset) },
  ];
}
