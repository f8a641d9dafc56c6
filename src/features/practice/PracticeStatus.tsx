import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';
import { usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';

import { TOOL_ICONS } from './toolIcons';

/** One chip for each practice tool that is on, so that the cause of a silence is always shown. */
export function PracticeStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const practice = usePlaybackState((state) => state.practice);
  const { countInBars, playBars, restBars, dropPercent, stopAfterBars, stopAfterMinutes } =
    practice;

  return (
    <>
      {practice.silentBarsEnabled && (
        <StatusChip
          icon={TOOL_ICONS.silentBars}
          label={t('practice.silentBars.status', { playBars, restBars })}
        />
      )}
      {dropPercent > 0 && (
        <StatusChip
          icon={TOOL_ICONS.droppedBeats}
          label={t('practice.droppedBeats.status', { percent: formatPercent(dropPercent) })}
        />
      )}
      {practice.autoStopMode === 'bars' && (
        <StatusChip
          icon={TOOL_ICONS.autoStop}
          label={t('practice.autoStop.barsStatus', { count: stopAfterBars })}
        />
      )}
      {practice.autoStopMode === 'minutes' && (
        <StatusChip
          icon={TOOL_ICONS.autoStop}
          label={t('practice.autoStop.minutesStatus', { minutes: stopAfterMinutes })}
        />
      )}
      {practice.countInEnabled && (
        <StatusChip
          icon={TOOL_ICONS.countIn}
          label={t('practice.countIn.status', { count: countInBars })}
        />
      )}
    </>
  );
}
