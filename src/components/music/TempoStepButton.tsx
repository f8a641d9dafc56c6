import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { clampBpm } from '@/shared/music/tempo';

import { IconButton } from '../IconButton';

const FINE_STEP_BPM = 0.1;
const LONG_PRESS_MS = 400;
const REPEAT_START_MS = 1000;
const REPEAT_INTERVAL_MS = 100;

interface TempoStepButtonProps {
  direction: 1 | -1;
  bpm: number;
  size?: number;
  onChange: (bpm: number) => void;
}

/** A press steps by 1. A long press steps by 0.1, and repeats once held past a second. */
export function TempoStepButton({
  direction,
  bpm,
  size = 56,
  onChange,
}: TempoStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);

  function stepTempo(stepBpm: number): void {
    onChange(clampBpm(bpm + direction * stepBpm));
  }
  const repeatFineStep = useEffectEvent(() => stepTempo(FINE_STEP_BPM));

  useEffect(() => {
    if (!isHeld) return undefined;
    let interval: ReturnType<typeof setInterval> | undefined;
    const timeout = setTimeout(() => {
      interval = setInterval(() => repeatFineStep(), REPEAT_INTERVAL_MS);
    }, REPEAT_START_MS - LONG_PRESS_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [isHeld]);

  return (
    <IconButton
      icon={direction === 1 ? Plus : Minus}
      label={direction === 1 ? t('music.increaseTempo') : t('music.decreaseTempo')}
      variant="raised"
      size={size}
      delayLongPress={LONG_PRESS_MS}
      // A phone keeps the tempo field focused, and its text would later overwrite the step.
      onPressIn={() => Keyboard.dismiss()}
      onPress={() => stepTempo(1)}
      onLongPress={() => {
        stepTempo(FINE_STEP_BPM);
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
