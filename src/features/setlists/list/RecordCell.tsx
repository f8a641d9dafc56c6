import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { DragHandle } from './DragHandle';

export interface RecordRowProps<Item> {
  record: Item;
  /** The index in the whole list, also during a search. */
  index: number;
  /** The menu button and the drag handle. */
  actions: ReactNode;
}

interface RecordCellProps<Item> extends Omit<RecordRowProps<Item>, 'actions'> {
  canDrag: boolean;
  RowComponent: ComponentType<RecordRowProps<Item>>;
  onOpenMenu: (record: Item) => void;
}

function RowWithActions<Item extends { name: string }>({
  record,
  index,
  canDrag,
  RowComponent,
  onOpenMenu,
}: RecordCellProps<Item>): ReactNode {
  const { t } = useTranslation();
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
  return <RowComponent record={record} index={index} actions={actions} />;
}

/** A write renders only the rows that it changed. The cast restores the type parameter. */
export const RecordCell = memo(RowWithActions) as typeof RowWithActions;
