import { useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useWindowLayout } from '@/components/useWindowLayout';
import type { Preset, Setlist } from '@/shared/records/records';
import { SPACING } from '@/shared/theme/tokens';

import { ReorderableRecordList, type RecordListProps } from './ReorderableRecordList';

const MIN_SEARCHABLE_RECORD_COUNT = 10;

/**
 * The body of a list screen: the list, a search field when it is long, and the buttons in
 * `children`. A phone in landscape has height for the list alone, so the rest goes beside it.
 */
export function SearchableRecordList<Item extends Setlist | Preset>({
  searchLabel,
  children,
  ...listProps
}: PropsWithChildren<RecordListProps<Item> & { searchLabel: string }>): ReactNode {
  const { t } = useTranslation();
  const { isShort, hasTwoPanes } = useWindowLayout();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const hasSidePane = isShort && hasTwoPanes;
  const isSearching = searchText !== '';

  const searchField = (isSearching || listProps.records.length >= MIN_SEARCHABLE_RECORD_COUNT) && (
    <TextField
      label={searchLabel}
      labelHidden
      placeholder={searchLabel}
      value={searchText}
      onChangeText={setSearchText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );

  const buttons = isSearching ? (
    <Button label={t('setlists.list.clearSearch')} onPress={() => setSearchText('')} />
  ) : (
    children
  );

  return (
    <View style={[styles.body, hasSidePane && styles.twoPanes]}>
      <View style={[styles.listPane, hasSidePane && styles.fill]}>
        {!hasSidePane && searchField}
        <ReorderableRecordList query={query} {...listProps} />
      </View>
      {hasSidePane ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sidePane}
          contentContainerStyle={styles.sideContent}
        >
          {searchField}
          {buttons}
        </ScrollView>
      ) : (
        buttons
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md },
  twoPanes: { flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { flexShrink: 1, gap: SPACING.md },
  sidePane: { flexGrow: 0, width: '34%' },
  sideContent: { gap: SPACING.sm },
});
