import { useNavigation } from '@react-navigation/native';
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
        <ToolChip
          tool="silentBars"
          label={t('practice.silentBars.status', { playBars, restBars })}
        />
      )}
      {dropPercent > 0 && (
        <ToolChip
          tool="droppedBeats"
          label={t('practice.droppedBeats.status', { percent: formatPercent(dropPercent) })}
        />
      )}
      {practice.autoStopMode === 'bars' && (
        <ToolChip
          tool="autoStop"
          label={t('practice.autoStop.barsStatus', { count: stopAfterBars })}
        />
      )}
      {practice.autoStopMode === 'minutes' && (
        <ToolChip
          tool="autoStop"
          label={t('practice.autoStop.minutesStatus', { minutes: stopAfterMinutes })}
        />
      )}
      {practice.countInEnabled && (
        <ToolChip tool="countIn" label={t('practice.countIn.status', { count: countInBars })} />
      )}
    </>
  );
}

function ToolChip({ tool, label }: { tool: keyof typeof TOOL_ICONS; label: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <StatusChip
      icon={TOOL_ICONS[tool]}
      label={label}
      onPress={() => navigation.navigate('Practice')}
    />
  );
}
