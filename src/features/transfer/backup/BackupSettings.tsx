import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Save from 'lucide-react-native/icons/save';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { useLibrary, useLibraryState, type RecordDraft } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';

import { formatBackup, parseBackup } from './backupFile';
import { planRestore } from './planRestore';
import { RestoreSummarySheet, type RestoreSummary } from './RestoreSummarySheet';
import { deviceFiles } from '../files/deviceFiles';
import { pickFile } from '../files/pickFile';
import { MAX_BACKUP_MEGABYTES } from '../sizeLimits';
import { createErrorNotice } from '../transferError';
import { useBulkSave } from '../useBulkSave';

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const { showNotice } = useNotices();
  const { progress, savePlan } = useBulkSave();
  const isLibraryEmpty = useLibraryState(
    ({ isLoaded, setlists, customKits }) => isLoaded && setlists.length + customKits.length === 0,
  );
  const [isRestoring, setIsRestoring] = useState(false);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  const isBusy = isRestoring || progress !== null;

  async function shareBackup(): Promise<void> {
    try {
      await library.loadResult;
      const now = new Date();
      await deviceFiles.shareFile({
        baseName: `barline-backup-${now.toISOString().slice(0, 10)}`,
        extension: 'json',
        content: formatBackup(library.getState(), now),
      });
    } catch {
      showNotice({ messageKey: 'transfer.errors.shareFailed', isError: true });
    }
  }

  async function restoreBackup(): Promise<void> {
    try {
      const file = await pickFile(MAX_BACKUP_MEGABYTES);
      if (!file) return;
      setIsRestoring(true);
      const { records, invalidCount } = await parseBackup(file.bytes);
      await library.loadResult;
      const plan = await savePlan(() => planRestore(records, library));
      if (plan) setSummary({ ...plan, invalidCount });
    } catch (error) {
      showNotice(createErrorNotice(error, 'transfer.errors.readFailed'));
    } finally {
      setIsRestoring(false);
    }
  }

  async function replaceFromBackup(drafts: RecordDraft[]): Promise<void> {
    setSummary(null);
    setSummary(await savePlan(() => ({ drafts, supersededDrafts: [], invalidCount: 0 })));
  }

  return (
    <Section title={t('transfer.backup.title')} hint={t('transfer.backup.hint')}>
      <Card>
        <ListRow
          icon={Save}
          title={t('transfer.backup.create')}
          subtitle={t(
            isLibraryEmpty ? 'transfer.backup.nothingToBackUp' : 'transfer.backup.createHint',
          )}
          disabled={isLibraryEmpty || isBusy}
          onPress={shareBackup}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('transfer.backup.restore')}
          trailing={isBusy && <Spinner />}
          disabled={isBusy}
          onPress={restoreBackup}
        />
      </Card>
      {isBusy && <ProgressBar label={t('transfer.backup.restoring')} progress={progress ?? 0} />}
      {summary && (
        <RestoreSummarySheet
          summary={summary}
          onReplace={() => void replaceFromBackup(summary.supersededDrafts)}
          onClose={() => setSummary(null)}
        />
      )}
    </Section>
  );
}
