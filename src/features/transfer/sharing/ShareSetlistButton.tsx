import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { useLibraryState } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';

import { formatSetlistCsv, formatSetlistText } from './formatSetlist';
import { deviceFiles } from '../files/deviceFiles';

/** Renders nothing for a setlist without songs. */
export function ShareSetlistButton({ setlistId }: { setlistId: string }): ReactNode {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const setlist = useLibraryState(({ setlists }) => setlists.find(({ id }) => id === setlistId));
  const presets = useLibraryState((state) => state.presetsBySetlistId.get(setlistId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!setlist || !presets) return null;

  const shareAsText = async (): Promise<void> => {
    const destination = await deviceFiles.shareText(formatSetlistText(setlist.name, presets));
    if (destination === 'clipboard') showNotice({ messageKey: 'transfer.share.copied' });
  };
  const shareAsCsv = (): Promise<void> =>
    deviceFiles.shareFile({
      baseName: setlist.name,
      extension: 'csv',
      content: formatSetlistCsv(presets),
    });
  const showFailure = (): void =>
    showNotice({ messageKey: 'transfer.errors.shareFailed', isError: true });

  return (
    <>
      <IconButton
        icon={Share}
        label={t('transfer.share.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('transfer.share.title')}
          actions={[
            {
              label: t('transfer.share.text'),
              description: t('transfer.share.textHint'),
              icon: MessageSquareText,
              onPress: () => shareAsText().catch(showFailure),
            },
            {
              label: t('transfer.share.csv'),
              description: t('transfer.share.csvHint'),
              icon: Table,
              onPress: () => shareAsCsv().catch(showFailure),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
