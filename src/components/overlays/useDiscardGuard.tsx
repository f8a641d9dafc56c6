import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardGuard {
  /** Render this in the screen. */
  discardDialog: ReactNode;
  /** Call it before navigating away after a save or a delete. */
  allowLeaving: () => void;
}

/** Asks before any navigation, including a back gesture, discards an unsaved draft. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <Dialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        destructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
