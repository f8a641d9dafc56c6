import type { TFunction } from 'i18next';

import type { PlaybackState } from '@/features/playback';
import type { findSongPosition } from '@/features/setlists';
import { formatTimeSignature } from '@/shared/music/meter';

import type { NowPlaying } from './mediaControls';

export function describeNowPlaying(
  { status, click, activePreset, audition }: PlaybackState,
  songPosition: ReturnType<typeof findSongPosition>,
  t: TFunction,
): NowPlaying {
  const soundingClick = audition?.click ?? click;
  return {
    title: activePreset?.name ?? t('background.defaultTitle'),
    subtitle: t('background.tempo', {
      bpm: soundingClick.bpm,
      signature: formatTimeSignature(soundingClick),
    }),
    setlistName: songPosition?.setlist.name ?? '',
    isPlaying: status !== 'stopped',
    hasPrevious: songPosition?.previous !== undefined,
    hasNext: songPosition?.next !== undefined,
  };
}
