import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';

import { NameDialog } from './NameDialog';

/** Names a new setlist, and opens it. */
export function NewSetlistDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const runGuardedWrite = useGuardedWrite();
  // One id for the dialog's lifetime, so that a repeated Save writes the same record.
  const [id] = useState(library.createRecordId);

  async function createSetlist(name: string): Promise<void> {
    const draft = { kind: 'setlist', id, name } as const;
    if (!(await runGuardedWrite(() => library.saveRecords([draft])))) return;
    onClose();
    navigation.navigate('SetlistDetail', { setlistId: id });
  }

  return <NameDialog title={t('setlists.new')} onSave={createSetlist} onCancel={onClose} />;
}
