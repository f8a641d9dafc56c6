import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createTapTempo } from '@/shared/music/tapTempo';

import { Button, type ButtonProps } from '../Button';

interface TapButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  onChange: (bpm: number) => void;
}

/** Times taps by the touch-down event's own timestamp, which a busy JavaScript thread cannot shift. */
export function TapButton({ onChange, ...buttonProps }: TapButtonProps): ReactNode {
  const { t } = useTranslation();
  const [registerTap] = useState(createTapTempo);
  const hasTouchDown = useRef(false);

  function handleTap(tapTimeMs: number): void {
    Keyboard.dismiss();
    const bpm = registerTap(tapTimeMs);
    if (bpm !== null) onChange(bpm);
  }

  return (
    <Button
      label={t('music.tap')}
      onPressIn={(event) => {
        hasTouchDown.current = true;
        // A key press in a browser has no touch timestamp.
        handleTap(event.nativeEvent.timestamp ?? event.timeStamp);
      }}
      onPress={({ timeStamp }) => {
        // TalkBack activates a button without a touch-down.
        if (!hasTouchDown.current) handleTap(timeStamp);
        hasTouchDown.current = false;
      }}
      {...buttonProps}
    />
  );
}
