import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/overlays/ActionSheet';
import { useLibrary } from '@/shared/library/libraryStore';
import type { RecordRef } from '@/shared/records/records';

type MovableRecord = RecordRef<'setlist' | 'preset'>;

/** Returns the menu actions that move `record` among its `siblings` without a drag. */
export function useMoveActions(
  record: MovableRecord,
  siblings: readonly MovableRecord[],
): SheetAction[] {
  const { t } = useTranslation();
  const library = useLibrary();
  const index = siblings.findIndex(({ id }) => id === record.id);
  if (siblings.length < 2) return [];

  return [
    {
      label: t('setlists.list.moveUp'),
      icon: ArrowUp,
      disabled: index === 0,
      onPress: () => void library.moveRecord(record, index - 1),
    },
    {
      label: t('setlists.list.moveDown'),
      icon: ArrowDown,
      disabled: index === siblings.length - 1,
      onPress: () => void library.moveRecord(record, index + 1),
    },
  ];
}
