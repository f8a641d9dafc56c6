import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary, useLibraryState } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';
import type { Preset, Setlist } from '@/shared/records/records';

import { useIsAddingLocked } from './freeTier';
import { useMoveActions } from './list/useMoveActions';
import { copyPresetToSetlist, duplicatePreset } from './presetCopies';
import { SetlistPicker } from './SetlistPicker';
import { useDeleteSong } from './useDeleteSong';
import { usePresets } from './usePresets';
import type { RecordMenu } from './useRecordMenu';

export type SongMenuStep = 'copy';

export function SongMenu({ menu }: { menu: RecordMenu<Preset, SongMenuStep> }): ReactNode {
  const { record: preset, step, showStep, closeMenu } = menu;
  const { id: presetId, setlistId } = preset;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const runGuardedWrite = useGuardedWrite();
  const deleteSong = useDeleteSong();
  const { showNotice } = useNotices();
  const isLocked = useIsAddingLocked('preset');
  const moveActions = useMoveActions(preset, usePresets(setlistId));
  const setlists = useLibraryState((state) => state.setlists);
  const otherSetlists = setlists.filter(({ id }) => id !== setlistId);

  async function copySong(target: Setlist): Promise<void> {
    if (await runGuardedWrite(() => copyPresetToSetlist(library, preset, target.id))) {
      showNotice({ messageKey: 'songs.copied', values: { setlist: target.name } });
    }
  }

  if (step === 'copy') {
    return (
      <SetlistPicker
        title={t('songs.copy')}
        setlists={otherSetlists}
        onSelect={(target) => void copySong(target)}
        onClose={closeMenu}
      />
    );
  }

  const copyAction: SheetAction = {
    label: t('songs.copy'),
    icon: ListPlus,
    locked: isLocked,
    onPress: () => showStep('copy'),
  };

  return (
    <ActionSheet
      title={preset.name}
      onClose={closeMenu}
      actions={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('PresetEditor', { setlistId, presetId }),
        },
        {
          label: t('songs.duplicate'),
          icon: Copy,
          locked: isLocked,
          onPress: () => void runGuardedWrite(() => duplicatePreset(library, preset)),
        },
        ...(otherSetlists.length > 0 ? [copyAction] : []),
        ...moveActions,
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => void deleteSong(presetId),
        },
      ]}
    />
  );
}
