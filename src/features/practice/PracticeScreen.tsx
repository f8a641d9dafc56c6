import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '@/components/music/PlayButton';
import { Screen } from '@/components/Screen';
import { usePlayback, usePlaybackState } from '@/features/playback';

import { PracticeCounters } from './PracticeCounters';
import { AutoStopCard, CountInCard, DroppedBeatsCard, SilentBarsCard } from './ToolCards';

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { togglePlayback } = usePlayback();
  const isPlaying = usePlaybackState((state) => state.status !== 'stopped');

  return (
    <Screen
      title={t('practice.title')}
      footer={<PlayButton isPlaying={isPlaying} onPress={togglePlayback} />}
    >
      <PracticeCounters />
      <CountInCard />
      <SilentBarsCard />
      <DroppedBeatsCard />
      <AutoStopCard />
    </Screen>
  );
}
