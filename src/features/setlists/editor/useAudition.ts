import { useEffect } from 'react';

import { usePlayback, usePlaybackState } from '@/features/playback';
import type { ClickSettings } from '@/shared/music/clickSettings';

export interface DraftAudition {
  isPlaying: boolean;
  toggleAudition: () => void;
}

/** Plays `click` in place of the working click. It follows every edit, and stops on unmount. */
export function useAudition(click: ClickSettings): DraftAudition {
  const playback = usePlayback();
  const isPlaying = usePlaybackState((state) => state.audition !== null);

  useEffect(() => {
    if (playback.getState().audition) playback.playAudition(click);
  }, [click, playback]);

  useEffect(() => playback.stopAudition, [playback]);

  return {
    isPlaying,
    toggleAudition: () => (isPlaying ? playback.stopAudition() : playback.playAudition(click)),
  };
}
