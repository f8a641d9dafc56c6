import type { TFunction } from 'i18next';

import type { PlaybackState } from '@/features/playback';
import type { findSongPosition } from '@/features/setlists';
import { formatTimeSignature } from '@/shared/music/meter';

import type { NowPlaying } from './mediaControls';

function describeTempo(click: PlaybackState['click'], t: TFunction): string {
  const { bpm, tempoUnit } = click;
  const tempo = t('background.tempo', { bpm, signature: formatTimeSignature(click) });
  return tempoUnit === 'quarter' ? tempo : `${t(`music.tempoUnits.${tempoUnit}`)} = ${tempo}`;
}

export function describeNowPlaying(
  { status, click, activePreset, audition }: PlaybackState,
  songPosition: ReturnType<typeof findSongPosition>,
  t: TFunction,
): NowPlaying {
  return {
    title: (songPosition?.preset ?? activePreset)?.name ?? t('background.defaultTitle'),
    subtitle: describeTempo(audition ?? click, t),
    setlistName: songPosition?.setlist.name ?? '',
    isPlaying: status !== 'stopped',
    hasPrevious: songPosition?.previous !== undefined,
    hasNext: songPosition?.next !== undefined,
  };
}
