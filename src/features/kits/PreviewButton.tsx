import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { usePlayback, type PreviewNote } from '@/features/playback';

interface PreviewButtonProps {
  name: string;
  notes: readonly PreviewNote[];
}

export function PreviewButton({ name, notes }: PreviewButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playPreview } = usePlayback();
  return (
    <IconButton
      icon={Play}
      iconFilled
      iconSize={16}
      variant="outlined"
      label={t('kits.preview', { name })}
      onPress={() => void playPreview(notes)}
    />
  );
}
