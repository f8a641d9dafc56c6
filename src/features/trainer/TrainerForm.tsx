import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardRow } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import type { Meter } from '@/shared/music/clickSettings';
import { MAX_BPM, MIN_BPM } from '@/shared/music/tempo';
import { TRAINER_MODES, TRAINER_RANGES, type TrainerConfig } from '@/shared/music/trainerConfig';
import { SPACING } from '@/shared/theme/tokens';

import { hasTempoChange } from './rampProgress';
import { RampSummary } from './RampSummary';

const FIELD_RULES = {
  startBpm: { min: MIN_BPM, max: MAX_BPM, fractionDigits: 1 },
  targetBpm: { min: MIN_BPM, max: MAX_BPM, fractionDigits: 1 },
  durationMin: TRAINER_RANGES.durationMin,
  stepBpm: { ...TRAINER_RANGES.stepBpm, fractionDigits: 1 },
  stepBars: TRAINER_RANGES.stepBars,
} as const;

const FIELDS_BY_MODE = {
  smooth: ['startBpm', 'targetBpm', 'durationMin'],
  step: ['startBpm', 'targetBpm', 'stepBpm', 'stepBars'],
} as const;

function getIncrement(field: keyof typeof FIELD_RULES, value: number): number {
  if (field !== 'stepBpm') return 1;
  // Halves from the minimum of 0.1 would never reach a whole number.
  return value < 0.5 ? 0.1 : 0.5;
}

interface TrainerFormProps {
  config: TrainerConfig;
  /** Determines the duration of a stepped ramp. */
  meter: Meter;
  /** Set to false while the ramp plays, so that a half-typed tempo is never heard. */
  commitsWhileTyping?: boolean;
  /** Every field is in range, but `targetBpm` may equal `startBpm`. */
  onChange: (config: TrainerConfig) => void;
}

export function TrainerForm({
  config,
  meter,
  commitsWhileTyping,
  onChange,
}: TrainerFormProps): ReactNode {
  const { t } = useTranslation();
  const isValid = hasTempoChange(config);
  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t('trainer.mode')}
        options={TRAINER_MODES.map((mode) => ({ value: mode, label: t(`trainer.modes.${mode}`) }))}
        value={config.mode}
        onChange={(mode) => onChange({ ...config, mode })}
      />
      <Card>
        {FIELDS_BY_MODE[config.mode].map((field) => (
          <CardRow key={field}>
            <Stepper
              {...FIELD_RULES[field]}
              label={t(`trainer.fields.${field}`)}
              value={config[field]}
              step={getIncrement(field, config[field])}
              error={field === 'targetBpm' && !isValid ? t('trainer.targetEqualsStart') : undefined}
              commitsWhileTyping={commitsWhileTyping}
              onChange={(value) => onChange({ ...config, [field]: value })}
            />
          </CardRow>
        ))}
      </Card>
      {isValid && <RampSummary config={config} meter={meter} />}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
