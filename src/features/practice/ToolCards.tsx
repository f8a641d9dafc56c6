import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardRow } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Slider } from '@/components/Slider';
import { SwitchRow } from '@/components/SwitchRow';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import { AUTO_STOP_MODES, PRACTICE_RANGES } from '@/shared/music/practiceConfig';

import { PracticeStepper } from './PracticeStepper';
import { TOOL_ICONS } from './toolIcons';

const DROP_PERCENT_STEP = 5;

export function CountInCard(): ReactNode {
  const { t } = useTranslation();
  const { updatePractice } = usePlayback();
  const isEnabled = usePlaybackState((state) => state.practice.countInEnabled);
  return (
    <Card>
      <SwitchRow
        icon={TOOL_ICONS.countIn}
        title={t('practice.countIn.title')}
        subtitle={t('practice.countIn.detail')}
        value={isEnabled}
        onChange={(countInEnabled) => updatePractice({ countInEnabled })}
      />
      {isEnabled && <PracticeStepper field="countInBars" label={t('practice.countIn.bars')} />}
    </Card>
  );
}

export function SilentBarsCard(): ReactNode {
  const { t } = useTranslation();
  const { updatePractice } = usePlayback();
  const isEnabled = usePlaybackState((state) => state.practice.silentBarsEnabled);
  const hidesCues = usePlaybackState((state) => state.practice.hideCuesInRests);
  return (
    <Card>
      <SwitchRow
        icon={TOOL_ICONS.silentBars}
        title={t('practice.silentBars.title')}
        subtitle={t('practice.silentBars.detail')}
        value={isEnabled}
        onChange={(silentBarsEnabled) => updatePractice({ silentBarsEnabled })}
      />
      {isEnabled && <PracticeStepper field="playBars" label={t('practice.silentBars.playBars')} />}
      {isEnabled && <PracticeStepper field="restBars" label={t('practice.silentBars.restBars')} />}
      {isEnabled && (
        <SwitchRow
          title={t('practice.silentBars.hideCues')}
          subtitle={t('practice.silentBars.hideCuesDetail')}
          value={hidesCues}
          onChange={(hideCuesInRests) => updatePractice({ hideCuesInRests })}
        />
      )}
    </Card>
  );
}

export function DroppedBeatsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { updatePractice } = usePlayback();
  const percent = usePlaybackState((state) => state.practice.dropPercent);
  return (
    <Card>
      <ListRow
        icon={TOOL_ICONS.droppedBeats}
        title={t('practice.droppedBeats.title')}
        subtitle={t('practice.droppedBeats.detail')}
      />
      <CardRow>
        <Slider
          {...PRACTICE_RANGES.dropPercent}
          step={DROP_PERCENT_STEP}
          label={t('practice.droppedBeats.share')}
          value={percent}
          valueText={percent === 0 ? t('common.off') : formatPercent(percent)}
          onChange={(dropPercent) => updatePractice({ dropPercent })}
        />
      </CardRow>
    </Card>
  );
}

export function AutoStopCard(): ReactNode {
  const { t } = useTranslation();
  const { updatePractice } = usePlayback();
  const mode = usePlaybackState((state) => state.practice.autoStopMode);
  return (
    <Card>
      <ListRow
        icon={TOOL_ICONS.autoStop}
        title={t('practice.autoStop.title')}
        subtitle={t('practice.autoStop.detail')}
      />
      <CardRow>
        <SegmentedControl
          label={t('practice.autoStop.title')}
          options={AUTO_STOP_MODES.map((value) => ({
            value,
            label: t(`practice.autoStop.modes.${value}`),
          }))}
          value={mode}
          onChange={(autoStopMode) => updatePractice({ autoStopMode })}
        />
      </CardRow>
      {mode === 'bars' && (
        <PracticeStepper field="stopAfterBars" label={t('practice.autoStop.bars')} />
      )}
      {mode === 'minutes' && (
        <PracticeStepper field="stopAfterMinutes" label={t('practice.autoStop.minutes')} />
      )}
    </Card>
  );
}
