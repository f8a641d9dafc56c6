import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { usePlayback, usePlaybackState } from '@/features/playback';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import { SPACING } from '@/shared/theme/tokens';

import { selectTrainerPhase } from './trainerPhase';

interface TrainerControlsProps {
  config: TrainerConfig;
  /** False while the form shows an error. A running ramp can still be paused. */
  isFormValid: boolean;
}

export function TrainerControls({ config, isFormValid }: TrainerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { armTrainer, startPlayback, stopPlayback } = usePlayback();
  const phase = usePlaybackState(selectTrainerPhase);
  const isRunning = phase === 'running';
  const labels = {
    idle: t('common.start'),
    running: t('trainer.pause'),
    paused: t('trainer.resume'),
  };

  function startTrainer(): void {
    Keyboard.dismiss();
    if (phase === 'idle') armTrainer(config);
    void startPlayback();
  }

  return (
    <View style={styles.controls}>
      <Button
        label={t('trainer.reset')}
        size="large"
        disabled={phase === 'idle' || !isFormValid}
        onPress={() => armTrainer(config)}
        style={styles.reset}
      />
      <Button
        label={labels[phase]}
        icon={isRunning ? Pause : Play}
        iconFilled
        variant="primary"
        size="large"
        disabled={!isRunning && !isFormValid}
        onPress={isRunning ? stopPlayback : startTrainer}
        style={styles.play}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reset: { flexGrow: 1 },
  play: { flexGrow: 2, minWidth: '50%' },
});
