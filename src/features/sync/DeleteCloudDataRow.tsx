import { setStringAsync } from 'expo-clipboard';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Dialog } from '@/components/overlays/Dialog';
import { Text } from '@/components/Text';
import { useNotices, type Notice } from '@/shared/notices/noticeStore';

import type { SyncFailure } from './syncError';
import { useSync } from './syncStore';

function createResultNotice(failure: SyncFailure | null): Notice {
  if (failure === null) return { messageKey: 'sync.deleteCloud.done' };
  const messageKey =
    failure === 'accountChanged' ? 'sync.deleteCloud.accountChanged' : 'sync.deleteCloud.failed';
  return { messageKey, isError: true };
}

export function DeleteCloudDataRow({ accountId }: { accountId: string }): ReactNode {
  const { t } = useTranslation();
  const { deleteCloudData } = useSync();
  const { showNotice } = useNotices();
  const [openDialog, setOpenDialog] = useState<'confirm' | 'askSupport' | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const failure = await deleteCloudData();
    setIsDeleting(false);
    // After a refund the store returns no receipt, so only the operator can delete the account.
    if (failure === 'receiptRefused') {
      setOpenDialog('askSupport');
      return;
    }
    setOpenDialog(null);
    showNotice(createResultNotice(failure));
  }

  async function copyAccountId(): Promise<void> {
    if (!(await setStringAsync(accountId))) return;
    setOpenDialog(null);
    showNotice({ messageKey: 'sync.deleteCloud.idCopied' });
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('sync.deleteCloud.action')}
        titleColor="danger"
        onPress={() => setOpenDialog('confirm')}
      />
      {openDialog === 'confirm' && (
        <Dialog
          title={t('sync.deleteCloud.title')}
          message={t('sync.deleteCloud.message')}
          confirmLabel={t('common.delete')}
          destructive
          busy={isDeleting}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'askSupport' && (
        <Dialog
          title={t('sync.deleteCloud.action')}
          message={t('sync.deleteCloud.askSupport')}
          confirmLabel={t('sync.deleteCloud.copyId')}
          cancelLabel={t('common.close')}
          onConfirm={() => void copyAccountId()}
          onCancel={() => setOpenDialog(null)}
        >
          <Text variant="bodyStrong">{accountId}</Text>
        </Dialog>
      )}
    </>
  );
}
