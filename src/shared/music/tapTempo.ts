import { clampBpm } from './tempo';

const MAX_INTERVAL_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;

/**
 * Returns a function that takes each tap's timestamp and gives the tempo of the mean of the last
 * four intervals. It gives null for the first tap of a series.
 */
export function createTapTempo(): (tapTimeMs: number) => number | null {
  let previousTapMs = -Infinity;
  let intervalsMs: number[] = [];

  return (tapTimeMs) => {
    const intervalMs = tapTimeMs - previousTapMs;
    previousTapMs = tapTimeMs;
    if (intervalMs > TAP_TIMEOUT_MS) {
      intervalsMs = [];
      return null;
    }
    intervalsMs = [...intervalsMs, intervalMs].slice(-MAX_INTERVAL_COUNT);
    const totalMs = intervalsMs.reduce((sum, value) => sum + value);
    return clampBpm((60_000 * intervalsMs.length) / totalMs);
  };
}
