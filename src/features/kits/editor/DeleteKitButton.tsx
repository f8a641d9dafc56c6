import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlays/Dialog';
import { useLibrary } from '@/shared/library/libraryStore';
import type { CustomKit } from '@/shared/records/records';

interface DeleteKitButtonProps {
  kit: CustomKit;
  onDeleted: () => void;
}

export function DeleteKitButton({ kit, onDeleted }: DeleteKitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { deleteRecord } = useLibrary();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteKit(): Promise<void> {
    setIsConfirming(false);
    const { status } = await deleteRecord(kit);
    if (status === 'saved') onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('kits.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('kits.editor.deleteTitle', { name: kit.name })}
          message={t('kits.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => void deleteKit()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
