import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { usePlayback } from '@/features/playback';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';
import type { Preset } from '@/shared/records/records';
import { SPACING } from '@/shared/theme/tokens';

import { findSongChanges } from './songChanges';

/** Revert and Update, for a loaded song whose click the user has changed. */
export function SongChangeButtons({ preset }: { preset: Preset }): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const playback = usePlayback();
  const runGuardedWrite = useGuardedWrite();
  const { showNotice } = useNotices();

  async function updateSong(): Promise<void> {
    const updatedPreset = { ...preset, ...findSongChanges(playback.getState()) };
    if (!(await runGuardedWrite(() => library.saveRecords([updatedPreset])))) return;

    // Next may have loaded another song during the write.
    if (playback.getState().activePreset?.id === preset.id) playback.setActivePreset(updatedPreset);
    showNotice({ messageKey: 'songs.strip.updated', values: { name: preset.name } });
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Undo}
        iconSize={20}
        variant="raised"
        label={t('songs.strip.revert')}
        onPress={() => playback.loadPreset(preset)}
      />
      <IconButton
        icon={Check}
        iconSize={20}
        variant="primary"
        label={t('songs.strip.update')}
        onPress={() => void updateSong()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.xs, marginLeft: SPACING.xs },
});
