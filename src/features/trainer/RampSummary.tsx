import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Meter } from '@/shared/music/clickSettings';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import { getRampDurationSec } from '@/shared/music/trainerRamp';

/** The sentence that says what the ramp will do. */
export function RampSummary({ config, meter }: { config: TrainerConfig; meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const { formatBpm, formatDuration } = useFormat();
  const direction = config.targetBpm > config.startBpm ? 'Up' : 'Down';
  return (
    <Text variant="caption" color="muted">
      {t(`trainer.summary.${config.mode}${direction}`, {
        target: formatBpm(config.targetBpm),
        step: formatBpm(config.stepBpm),
        count: config.stepBars,
        duration: formatDuration(getRampDurationSec(config, meter)),
      })}
    </Text>
  );
}
