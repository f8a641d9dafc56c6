import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from '../Button';

interface PlayButtonProps extends Partial<ButtonProps> {
  isPlaying: boolean;
}

/** The Start and Stop button. */
export function PlayButton({ isPlaying, ...buttonProps }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={isPlaying ? t('common.stop') : t('common.start')}
      icon={isPlaying ? Square : Play}
      iconFilled
      variant="primary"
      size="large"
      // Commits a number that is being typed. A phone does not blur a field when a button is pressed.
      onPressIn={() => Keyboard.dismiss()}
      {...buttonProps}
    />
  );
}
