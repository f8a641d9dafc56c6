import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';

import { DragHandle } from './DragHandle';

export interface RecordRowProps<Item> {
  record: Item;
  /** The index in the whole list, also during a search. */
  index: number;
  /** The menu button and the drag handle. */
  actions: ReactNode;
}

interface RecordCellProps<Item> extends Omit<RecordRowProps<Item>, 'actions'> {
  hasDivider: boolean;
  canDrag: boolean;
  RowComponent: ComponentType<RecordRowProps<Item>>;
  onOpenMenu: (record: Item) => void;
}

function RowWithActions<Item extends { name: string }>({
  record,
  index,
  hasDivider,
  canDrag,
  RowComponent,
  onOpenMenu,
}: RecordCellProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDragged = useIsActive();

  const actions = (
    <>
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        color="muted"
        label={t('setlists.list.options', { name: record.name })}
        onPress={() => onOpenMenu(record)}
      />
      {canDrag && <DragHandle />}
    </>
  );

  return (
    <View style={[styles.cell, hasDivider && styles.divider, isDragged && styles.dragged]}>
      <RowComponent record={record} index={index} actions={actions} />
      {isDragged && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
    </View>
  );
}

/** A write renders only the rows that it changed. The cast restores the type parameter. */
export const RecordCell = memo(RowWithActions) as typeof RowWithActions;

const useStyles = createThemedStyles((colors) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  divider: { borderTopWidth: 1, borderTopColor: colors.line },
  dragged: { borderRadius: RADIUS.md },
  outline: {
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: colors.brassText,
    pointerEvents: 'none',
  },
}));
