import { usePlayback, usePlaybackState } from '@/features/playback';
import type { TempoUnit } from '@/shared/music/clickSettings';

interface TempoProps {
  bpm: number;
  tempoUnit: TempoUnit;
  onChange: (bpm: number) => void;
}

/** Binds a tempo control to the working click. */
export function useTempoProps(): TempoProps {
  const { updateClick } = usePlayback();
  return {
    bpm: usePlaybackState((state) => state.click.bpm),
    tempoUnit: usePlaybackState((state) => state.click.tempoUnit),
    onChange: (bpm) => updateClick({ bpm }),
  };
}
