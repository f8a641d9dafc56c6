import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlays/Dialog';

interface StartOverButtonProps {
  /** Asks for confirmation first. */
  hasEdits: boolean;
  onStartOver: () => void;
}

export function StartOverButton({ hasEdits, onStartOver }: StartOverButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={RotateCcw}
        label={t('transfer.preview.startOver')}
        onPress={() => (hasEdits ? setIsConfirming(true) : onStartOver())}
      />
      {isConfirming && (
        <Dialog
          title={t('common.discard.title')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          destructive
          onConfirm={onStartOver}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
