import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useOptimistic,
  useRef,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { Text } from '@/components/Text';
import { useLibrary } from '@/shared/library/libraryStore';
import type { Preset, Setlist } from '@/shared/records/records';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { filterByName } from './nameSearch';
import { RecordCell, type RecordRowProps } from './RecordCell';
import { useDragWindowSize } from './useDragWindowSize';
import { useInitialScroll } from './useInitialScroll';

const DRAG_ACTIVATION_DISTANCE = 4;
/** Turns off the library's fade and zoom, since `RecordCell` outlines the dragged row. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

export interface RecordListProps<Item> {
  records: readonly Item[];
  /** The row to have in view when the list opens. */
  initialIndex?: number;
  RowComponent: ComponentType<RecordRowProps<Item>>;
  onOpenMenu: (record: Item) => void;
}

/** Finds the record by id, so that applying a move to its own result changes nothing. */
function applyMove<Item extends { id: string }>(
  records: readonly Item[],
  move: { id: string; toIndex: number },
): readonly Item[] {
  const fromIndex = records.findIndex(({ id }) => id === move.id);
  return fromIndex < 0 ? records : reorderItems([...records], fromIndex, move.toIndex);
}

/** The list measures rows by index, and a browser reports no layout for a row that only shifted. */
function getRowKey(record: { id: string }, index: number): string {
  return `${index}:${record.id}`;
}

/** A virtualised card of setlists or songs. Rows can be dragged unless `query` filters them. */
export function ReorderableRecordList<Item extends Setlist | Preset>({
  records,
  initialIndex = 0,
  query,
  RowComponent,
  onOpenMenu,
}: RecordListProps<Item> & { query: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const library = useLibrary();
  const listRef = useRef<FlatList<Item>>(null);
  const windowProps = useDragWindowSize();
  // The store changes only after the write, and a dropped row must not jump back meanwhile.
  const [orderedRecords, showMove] = useOptimistic(records, applyMove<Item>);
  const matches = useMemo(() => filterByName(orderedRecords, query), [orderedRecords, query]);
  const scrollProps = useInitialScroll(listRef, initialIndex, matches.length);
  const canDrag = query === '' && records.length > 1;
  // Horizontal swipes are left to the navigator's back gesture.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function moveRecord({ from, to }: ReorderableListReorderEvent): void {
    const record = orderedRecords[from];
    if (!record) return;
    startTransition(async () => {
      showMove({ id: record.id, toIndex: to });
      await library.moveRecord(record, to);
    });
  }

  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <RecordCell
        record={item}
        index={orderedRecords.indexOf(item)}
        hasDivider={index > 0}
        canDrag={canDrag}
        RowComponent={RowComponent}
        onOpenMenu={onOpenMenu}
      />
    ),
    [RowComponent, canDrag, onOpenMenu, orderedRecords],
  );

  return (
    <ReorderableList
      ref={listRef}
      data={matches}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListEmptyComponent={
        <Text color="muted" align="center" style={styles.noMatches}>
          {t('setlists.list.noMatches', { query })}
        </Text>
      }
      onReorder={moveRecord}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      panGesture={panGesture}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      {...windowProps}
      {...scrollProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, borderRadius: RADIUS.md, backgroundColor: colors.raised },
  noMatches: { padding: SPACING.xl, backgroundColor: colors.surface },
}));
