import { useRef } from 'react';

import { appendTap, calculateTapBpm } from '@/shared/music/tapTempo';

/** Returns a function that takes each tap's timestamp, and reports the tempo from the second on. */
export function useTapTempo(onChange: (bpm: number) => void): (tapTimeMs: number) => void {
  const tapTimesMs = useRef<number[]>([]);
  return (tapTimeMs) => {
    tapTimesMs.current = appendTap(tapTimesMs.current, tapTimeMs);
    const bpm = calculateTapBpm(tapTimesMs.current);
    if (bpm !== null) onChange(bpm);
  };
}
