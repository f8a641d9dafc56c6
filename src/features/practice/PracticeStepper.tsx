import type { ReactNode } from 'react';

import { CardRow } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { PRACTICE_RANGES } from '@/shared/music/practiceConfig';

interface PracticeStepperProps {
  field: keyof typeof PRACTICE_RANGES;
  label: string;
}

export function PracticeStepper({ field, label }: PracticeStepperProps): ReactNode {
  const { updatePractice } = usePlayback();
  const value = usePlaybackState((state) => state.practice[field]);
  const isStopped = usePlaybackState((state) => state.status === 'stopped');
  return (
    <CardRow>
      <Stepper
        {...PRACTICE_RANGES[field]}
        label={label}
        value={value}
        // During playback, the 6 of a half-typed "stop after 64 bars" would stop the click.
        commitsWhileTyping={isStopped}
        onChange={(editedValue) => updatePractice({ [field]: editedValue })}
      />
    </CardRow>
  );
}
