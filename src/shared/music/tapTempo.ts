import { clampBpm } from './tempo';

const MAX_INTERVAL_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;

/** Appends a tap to the recent taps, or starts a new series after the timeout. */
export function appendTap(tapTimesMs: readonly number[], tapTimeMs: number): number[] {
  const previousTimeMs = tapTimesMs.at(-1) ?? tapTimeMs;
  if (tapTimeMs - previousTimeMs > TAP_TIMEOUT_MS) return [tapTimeMs];
  return [...tapTimesMs.slice(-MAX_INTERVAL_COUNT), tapTimeMs];
}

/** Returns the tempo of the mean interval between the taps, or null before the second tap. */
export function calculateTapBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const meanIntervalMs = (Math.max(...tapTimesMs) - Math.min(...tapTimesMs)) / intervalCount;
  return clampBpm(60_000 / meanIntervalMs);
}
