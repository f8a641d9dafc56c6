import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';
import { usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';

import { getRampProgress } from './rampProgress';

/** The armed trainer's target and time left. */
export function TrainerStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatBpm, formatDuration } = useFormat();
  const trainer = usePlaybackState((state) => state.trainer);
  const click = usePlaybackState((state) => state.click);
  if (!trainer) return null;

  const { config } = trainer;
  const { remainingSec } = getRampProgress(config, click, trainer);
  const target = formatBpm(config.targetBpm);
  return (
    <StatusChip
      icon={config.targetBpm > config.startBpm ? TrendingUp : TrendingDown}
      label={
        remainingSec > 0
          ? t('trainer.status.ramping', { target, time: formatDuration(remainingSec) })
          : t('trainer.status.holding', { target })
      }
    />
  );
}
