import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/theme/tokens';

import { CorrectionDialog } from './CorrectionDialog';
import { PreviewListRow } from './PreviewListRow';
import type { PreviewRow, RowEdit } from './previewRows';

interface PreviewListProps {
  rows: readonly PreviewRow[];
  onEdit: (index: number, edit: RowEdit) => void;
}

/** `children` scroll with the list, above its first row. */
export function PreviewList({
  rows,
  onEdit,
  children,
}: PropsWithChildren<PreviewListProps>): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openRow = rows.find(({ index }) => index === openIndex);

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={(row) => String(row.index)}
        renderItem={({ item, index }) => (
          <PreviewListRow
            {...item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onEdit={onEdit}
            onOpen={setOpenIndex}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping the header would take the focus from its text field.
        removeClippedSubviews={false}
        windowSize={7}
      />
      {openRow && (
        <CorrectionDialog
          row={openRow}
          onSave={(song) => {
            onEdit(openRow.index, { song, isSelected: true });
            setOpenIndex(null);
          }}
          onCancel={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
