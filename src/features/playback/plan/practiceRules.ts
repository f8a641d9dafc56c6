import type { PracticeConfig } from '@/shared/music/practiceConfig';

import type { PlannedBeat } from './planner';

/** A bar line that equals the time limit must not miss it by a floating-point error. */
const TIME_LIMIT_TOLERANCE_SEC = 1e-6;

export function getFirstBarNumber(practice: PracticeConfig): number {
  return practice.countInEnabled ? 1 - practice.countInBars : 1;
}

export function isCountInBar(barNumber: number): boolean {
  return barNumber < 1;
}

export function isInSilentBar({ program: { practice }, barNumber }: PlannedBeat): boolean {
  if (!practice.silentBarsEnabled || isCountInBar(barNumber)) return false;
  return (barNumber - 1) % (practice.playBars + practice.restBars) >= practice.playBars;
}

/** Hashes `seed` and `index` to a number in [0, 1), with MurmurHash3's 32-bit mixing constants. */
function hashToUnitInterval(seed: number, index: number): number {
  let hash = seed + Math.imul(index, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Uses a hash and no generator state, so planning a beat again gives the same result. */
export function isDroppedBeat({ program, barNumber, sequenceNumber }: PlannedBeat): boolean {
  // Without its first beat, Start would appear to have failed.
  if (sequenceNumber === 0 || isCountInBar(barNumber)) return false;
  return hashToUnitInterval(program.dropSeed, sequenceNumber) < program.practice.dropPercent / 100;
}

/** Returns whether playback stops at the bar line after `completedBarCount` bars. */
export function isAutoStopDue(
  practice: PracticeConfig,
  completedBarCount: number,
  elapsedSec: number,
): boolean {
  switch (practice.autoStopMode) {
    case 'off':
      return false;
    case 'bars':
      return completedBarCount >= practice.stopAfterBars;
    case 'minutes':
      return elapsedSec >= practice.stopAfterMinutes * 60 - TIME_LIMIT_TOLERANCE_SEC;
  }
}
