export const MIN_BPM = 20;
export const MAX_BPM = 300;

/** Rounds to one decimal place, the resolution of every stored tempo. */
export function roundBpm(bpm: number): number {
  return Math.round(bpm * 10) / 10;
}

/** Returns the valid tempo nearest to `bpm`. */
export function clampBpm(bpm: number): number {
  return Math.min(MAX_BPM, Math.max(MIN_BPM, roundBpm(bpm)));
}
