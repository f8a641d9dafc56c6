import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Dialog } from '@/components/overlays/Dialog';
import { useNotices } from '@/shared/notices/noticeStore';

import { useSync } from './syncStore';

export function DeleteCloudDataRow(): ReactNode {
  const { t } = useTranslation();
  const { deleteCloudData } = useSync();
  const { showNotice } = useNotices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await deleteCloudData();
    setIsDeleting(false);
    setIsConfirming(false);
    showNotice(
      isDeleted
        ? { messageKey: 'sync.deleteCloud.done' }
        : { messageKey: 'sync.deleteCloud.failed', isError: true },
    );
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('sync.deleteCloud.action')}
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('sync.deleteCloud.title')}
          message={t('sync.deleteCloud.message')}
          confirmLabel={t('common.delete')}
          destructive
          busy={isDeleting}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
