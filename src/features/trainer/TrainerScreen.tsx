import Lock from 'lucide-react-native/icons/lock';
import Power from 'lucide-react-native/icons/power';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow, useShallow } from 'zustand/shallow';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlayback, usePlaybackState, type PlaybackState } from '@/features/playback';
import { useIsPremium, useRequestUnlock } from '@/features/premium';
import type { Meter } from '@/shared/music/clickSettings';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import { MIN_TARGET_SIZE, SPACING } from '@/shared/theme/tokens';

import { RampCard } from './RampCard';
import { hasTempoChange } from './rampProgress';
import { useTrainerConfig, useTrainerConfigState } from './trainerConfigStore';
import { TrainerControls } from './TrainerControls';
import { TrainerForm } from './TrainerForm';
import { selectTrainerPhase } from './trainerPhase';

function selectMeter({ click: { beatsPerBar, beatUnit, tempoUnit } }: PlaybackState): Meter {
  return { beatsPerBar, beatUnit, tempoUnit };
}

export function TrainerScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useWindowLayout();
  const isPremium = useIsPremium();
  const requestUnlock = useRequestUnlock();
  const { armTrainer, disarmTrainer } = usePlayback();
  const { saveConfig } = useTrainerConfig();
  const meter = usePlaybackState(useShallow(selectMeter));
  const phase = usePlaybackState(selectTrainerPhase);
  const armedConfig = usePlaybackState((state) => state.trainer?.config);
  const savedConfig = useTrainerConfigState((state) => state);
  const [invalidConfig, setInvalidConfig] = useState<TrainerConfig | null>(null);
  // A loaded song arms a ramp of its own, which takes precedence over the saved one.
  const config = armedConfig ?? savedConfig;

  function changeConfig(editedConfig: TrainerConfig): void {
    const isValid = hasTempoChange(editedConfig);
    setInvalidConfig(isValid ? null : editedConfig);
    if (!isValid || shallow(editedConfig, config)) return;
    saveConfig(editedConfig);
    if (armedConfig) armTrainer(editedConfig);
  }

  return (
    <Screen
      title={t('trainer.title')}
      wide={hasTwoPanes}
      subtitle={!isPremium && <Text color="muted">{t('trainer.lockedHint')}</Text>}
      actions={
        armedConfig && (
          <Button
            label={t('trainer.turnOff')}
            icon={Power}
            variant="plain"
            onPress={disarmTrainer}
            style={styles.turnOff}
          />
        )
      }
      footer={
        isPremium ? (
          <TrainerControls config={config} isFormValid={invalidConfig === null} />
        ) : (
          <Button
            label={t('trainer.unlock')}
            variant="primary"
            size="large"
            icon={Lock}
            onPress={() => void requestUnlock('trainer')}
          />
        )
      }
    >
      <View style={[styles.panes, hasTwoPanes && styles.paneRow]}>
        <View style={hasTwoPanes && styles.pane}>
          <RampCard config={config} meter={meter} />
        </View>
        <View style={hasTwoPanes && styles.pane}>
          <Section hint={phase === 'idle' ? undefined : t('trainer.editHint')}>
            <TrainerForm
              config={invalidConfig ?? config}
              meter={meter}
              commitsWhileTyping={phase !== 'running'}
              onChange={changeConfig}
            />
          </Section>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { gap: SPACING.lg },
  paneRow: { flexDirection: 'row' },
  pane: { flex: 1 },
  turnOff: { maxWidth: '50%', minHeight: MIN_TARGET_SIZE },
});
