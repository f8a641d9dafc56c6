import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/overlays/ActionSheet';
import { Dialog } from '@/components/overlays/Dialog';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import type { Setlist } from '@/shared/records/records';

import { useMoveActions } from './list/useMoveActions';
import { NameDialog } from './NameDialog';
import { usePresets } from './usePresets';
import type { RecordMenu } from './useRecordMenu';

export type SetlistMenuStep = 'rename' | 'delete';

interface SetlistMenuProps {
  menu: RecordMenu<Setlist, SetlistMenuStep>;
  /** The list in which Move up and Move down are offered. */
  siblings?: readonly Setlist[];
  /** Called just before the setlist is deleted. */
  onDelete?: () => void;
}

export function SetlistMenu({ menu, siblings = [], onDelete }: SetlistMenuProps): ReactNode {
  const { record: setlist, step, showStep, closeMenu } = menu;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const runGuardedWrite = useGuardedWrite();
  const moveActions = useMoveActions(setlist, siblings);
  const songCount = usePresets(setlist.id).length;

  async function renameSetlist(name: string): Promise<void> {
    const draft = { kind: 'setlist', id: setlist.id, name } as const;
    if (await runGuardedWrite(() => library.saveRecords([draft]))) closeMenu();
  }

  function deleteSetlist(): void {
    closeMenu();
    onDelete?.();
    void library.deleteRecord(setlist);
  }

  if (step === 'rename') {
    return (
      <NameDialog
        title={t('setlists.renameTitle')}
        initialName={setlist.name}
        onSave={renameSetlist}
        onCancel={closeMenu}
      />
    );
  }

  if (step === 'delete') {
    return (
      <Dialog
        title={t('setlists.delete.title', { name: setlist.name })}
        message={
          songCount > 0
            ? t('setlists.delete.message', { count: songCount })
            : t('setlists.delete.emptyMessage')
        }
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={deleteSetlist}
        onCancel={closeMenu}
      />
    );
  }

  return (
    <ActionSheet
      title={setlist.name}
      onClose={closeMenu}
      actions={[
        { label: t('common.rename'), icon: Pencil, onPress: () => showStep('rename') },
        {
          label: t('setlists.importSongs'),
          icon: Download,
          onPress: () => navigation.navigate('Import', { setlistId: setlist.id }),
        },
        ...moveActions,
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => showStep('delete'),
        },
      ]}
    />
  );
}
