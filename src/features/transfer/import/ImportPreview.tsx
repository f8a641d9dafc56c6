import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { NameField } from '@/components/NameField';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useNameForm } from '@/components/useNameForm';
import { useLibrary, useLibraryState } from '@/shared/library/libraryStore';
import { LIBRARY_CAPACITY } from '@/shared/library/limits';
import { SPACING } from '@/shared/theme/tokens';

import { ColumnPicker } from './ColumnPicker';
import { FreeLimitCard } from './FreeLimitCard';
import { PreviewList } from './PreviewList';
import { StartOverButton } from './StartOverButton';
import { useImportDestination } from './useImportDestination';
import { usePreviewRows } from './usePreviewRows';
import { useSaveImport } from './useSaveImport';
import type { SongList } from '../parsing/parseSongList';
import { isHeadingRow, isWarning } from '../parsing/song';

interface ImportPreviewProps {
  songList: SongList;
  setlistId: string | undefined;
  onStartOver: () => void;
}

export function ImportPreview({ songList, setlistId, onStartOver }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [importId] = useState(useLibrary().createRecordId);
  const isLibraryLoaded = useLibraryState((state) => state.isLoaded);
  const { setlist, remainingFreeSongCount, remainingCapacity } = useImportDestination(
    setlistId,
    importId,
  );
  const { rows, table, hasEdits, editRow, changeColumns } = usePreviewRows(
    songList,
    remainingFreeSongCount,
  );
  const { progress, discardDialog, saveRows } = useSaveImport(setlist, importId);
  const nameForm = useNameForm(songList.title || t('transfer.preview.defaultSetlistName'));
  const [showsWarningsOnly, setShowsWarningsOnly] = useState(false);

  const songRows = useMemo(() => rows.filter((row) => !isHeadingRow(row)), [rows]);
  const selectedRows = useMemo(() => rows.filter((row) => row.isSelected), [rows]);
  const warningRows = useMemo(() => rows.filter((row) => row.flags.some(isWarning)), [rows]);
  const isFiltered = showsWarningsOnly && warningRows.length > 0;
  const isSaving = progress !== null;
  const excessCount = selectedRows.length - remainingCapacity;

  const importSelectedRows = setlist
    ? () => saveRows(selectedRows, setlist.name)
    : nameForm.handleSubmit(({ name }) => saveRows(selectedRows, name));

  const summary = (
    <View style={styles.summary}>
      <Text color="muted">{t('transfer.preview.songCount', { count: songRows.length })}</Text>
      {warningRows.length > 0 && (
        <StatusChip
          icon={isFiltered ? X : TriangleAlert}
          label={
            isFiltered
              ? t('transfer.preview.showAll')
              : t('transfer.preview.warningCount', { count: warningRows.length })
          }
          onPress={() => setShowsWarningsOnly(!isFiltered)}
        />
      )}
    </View>
  );
  const footer = (
    <>
      {isSaving && <ProgressBar label={t('transfer.preview.importing')} progress={progress} />}
      {!isSaving && excessCount > 0 && (
        <FieldError
          message={t('transfer.preview.overCapacity', {
            count: excessCount,
            max: LIBRARY_CAPACITY.preset,
          })}
        />
      )}
      <Button
        label={t('transfer.preview.import', { count: selectedRows.length })}
        variant="primary"
        size="large"
        locked={selectedRows.length > remainingFreeSongCount}
        busy={isSaving || !isLibraryLoaded}
        disabled={selectedRows.length === 0 || excessCount > 0}
        onPress={() => importSelectedRows()}
      />
    </>
  );

  return (
    <Screen
      title={t('transfer.preview.title')}
      actions={!isSaving && <StartOverButton hasEdits={hasEdits} onStartOver={onStartOver} />}
      footer={footer}
      scrollable={false}
    >
      <PreviewList rows={isFiltered ? warningRows : rows} onEdit={editRow}>
        {summary}
        {setlist ? (
          <Text color="muted">{t('transfer.preview.destination', { name: setlist.name })}</Text>
        ) : (
          <NameField
            control={nameForm.control}
            name="name"
            label={t('transfer.preview.setlistName')}
          />
        )}
        {songRows.length > remainingFreeSongCount && (
          <FreeLimitCard remainingFreeSongCount={remainingFreeSongCount} />
        )}
        {table && <ColumnPicker table={table} onChange={changeColumns} />}
      </PreviewList>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
