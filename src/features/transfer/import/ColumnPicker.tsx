import Check from 'lucide-react-native/icons/check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/shared/theme/tokens';

import { truncateText } from './truncateText';
import type { ColumnMap } from '../parsing/keywords';
import type { Table } from '../parsing/parseTable';

const FIELDS = ['name', 'tempo', 'timeSignature'] as const;
const FIELD_LABEL_KEYS = {
  name: 'common.name',
  tempo: 'music.tempo',
  timeSignature: 'music.timeSignature',
} as const;
const SAMPLE_CELL_COUNT = 3;

interface ColumnOption {
  /** Undefined for the option that assigns no column. */
  columnIndex?: number;
  sampleText?: string;
}

/** Lists the columns that hold a value below the header. */
function listColumnOptions({ rows, headerIndex }: Table): ColumnOption[] {
  const samplesByColumn: string[][] = [];
  for (const row of rows.slice(headerIndex + 1)) {
    row.forEach((cell, columnIndex) => {
      const samples = (samplesByColumn[columnIndex] ??= []);
      if (cell !== '' && samples.length < SAMPLE_CELL_COUNT) samples.push(truncateText(cell));
    });
  }
  return samplesByColumn
    .map((samples, columnIndex) => ({ columnIndex, sampleText: truncateText(samples.join(' · ')) }))
    .filter(({ sampleText }) => sampleText !== '');
}

interface ColumnPickerProps {
  table: Table;
  onChange: (columns: ColumnMap) => void;
}

/** A summary row that opens the choice of columns. It opens by itself when no name was found. */
export function ColumnPicker({ table, onChange }: ColumnPickerProps): ReactNode {
  const { t } = useTranslation();
  const { rows, headerIndex, columns } = table;
  const lacksNameColumn = columns.name === undefined;
  const [isOpen, setIsOpen] = useState(lacksNameColumn);
  const [activeField, setActiveField] = useState<(typeof FIELDS)[number]>('name');

  function getColumnLabel(columnIndex: number | undefined): string {
    if (columnIndex === undefined) return t('transfer.columns.none');
    const header = rows[headerIndex]?.[columnIndex];
    return header
      ? truncateText(header)
      : t('transfer.columns.numbered', { number: columnIndex + 1 });
  }

  function renderOption({ columnIndex, sampleText }: ColumnOption): ReactNode {
    const isSelected = columns[activeField] === columnIndex;
    return (
      <ListRow
        key={columnIndex}
        role="radio"
        aria-checked={isSelected}
        titleColor={isSelected ? 'brassText' : 'text'}
        title={getColumnLabel(columnIndex)}
        subtitle={sampleText}
        titleLineCount={1}
        trailing={isSelected && <Icon icon={Check} color="brassText" />}
        onPress={() => onChange({ ...columns, [activeField]: columnIndex })}
      />
    );
  }

  const usedColumns = FIELDS.flatMap((field) => columns[field] ?? []);
  return (
    <>
      <Card>
        <ListRow
          icon={Columns3}
          title={t('transfer.columns.title')}
          subtitle={usedColumns.map(getColumnLabel).join(' · ')}
          chevron
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet title={t('transfer.columns.title')} onClose={() => setIsOpen(false)}>
          <SegmentedControl
            label={t('transfer.columns.title')}
            options={FIELDS.map((field) => ({ value: field, label: t(FIELD_LABEL_KEYS[field]) }))}
            value={activeField}
            onChange={setActiveField}
          />
          {lacksNameColumn && <FieldError message={t('transfer.columns.chooseName')} />}
          <View
            role="radiogroup"
            aria-label={t(FIELD_LABEL_KEYS[activeField])}
            style={styles.options}
          >
            {listColumnOptions(table).map(renderOption)}
            {activeField !== 'name' && renderOption({})}
          </View>
        </Sheet>
      )}
    </>
  );
}

// Cancels the rows' own padding, so that they align with the title.
const styles = StyleSheet.create({ options: { marginHorizontal: -SPACING.lg } });
