import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Button';
import { useTapTempo } from './useTapTempo';

interface TapButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  onChange: (bpm: number) => void;
}

/** Times taps by the touch-down event's own timestamp, which a busy JavaScript thread cannot shift. */
export function TapButton({ onChange, ...buttonProps }: TapButtonProps): ReactNode {
  const { t } = useTranslation();
  const registerTap = useTapTempo(onChange);
  const hasTouchDown = useRef(false);
  return (
    <Button
      label={t('music.tap')}
      onPressIn={({ timeStamp }) => {
        hasTouchDown.current = true;
        registerTap(timeStamp);
      }}
      onPress={({ timeStamp }) => {
        // TalkBack activates a button without a touch-down.
        if (!hasTouchDown.current) registerTap(timeStamp);
        hasTouchDown.current = false;
      }}
      {...buttonProps}
    />
  );
}
