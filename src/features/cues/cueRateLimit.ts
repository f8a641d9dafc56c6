import type { BeatEvent } from '@/features/playback';
import type { BeatLevel } from '@/shared/music/clickSettings';

/** At most `maxCount` cues in any period of `windowSec`. */
export interface RateLimit {
  maxCount: number;
  windowSec: number;
}

/** A pulse lasts up to 60 ms on Android, so closer pulses merge into one vibration. */
export const HAPTICS_RATE_LIMIT: RateLimit = { maxCount: 1, windowSec: 0.1 };

/** The photosensitivity threshold of WCAG 2.3.1. */
export const FLASH_RATE_LIMIT: RateLimit = { maxCount: 3, windowSec: 1 };

const MAX_DELAY_SEC = 0.08;

/** Without this margin, timer jitter would drop random cues at a tempo just under the limit. */
const JITTER_MARGIN_SEC = 0.02;

const LEVEL_PRIORITY: Record<BeatLevel, number> = { mute: 0, ghost: 1, normal: 2, accent: 3 };
const ACCENTED_DOWNBEAT_PRIORITY = 4;

function getBeatPriority(accents: readonly BeatLevel[], beatIndex: number): number {
  const indexInBar = beatIndex % accents.length;
  const level = accents[indexInBar] ?? 'mute';
  return indexInBar === 0 && level === 'accent'
    ? ACCENTED_DOWNBEAT_PRIORITY
    : LEVEL_PRIORITY[level];
}

function wouldBlockHigherPriorityBeat(beat: BeatEvent, beatsPerCue: number): boolean {
  const { accents } = beat.click;
  const priority = getBeatPriority(accents, beat.beatIndex);
  for (let offset = 1; offset < beatsPerCue; offset++) {
    if (getBeatPriority(accents, beat.beatIndex + offset) > priority) return true;
  }
  return false;
}

/** Whether one more cue fits. `cueAgesSec` holds the time since each recent cue. */
export function isUnderRateLimit(cueAgesSec: readonly number[], limit: RateLimit): boolean {
  return cueAgesSec.filter((ageSec) => ageSec < limit.windowSec).length < limit.maxCount;
}

/**
 * Whether `beat` fires a cue. Where beats come faster than `limit` allows, cues are spaced by a
 * whole number of beats, and a beat is skipped if its cue would block an accent's.
 */
export function shouldCueBeat(
  beat: BeatEvent,
  cueAgesSec: readonly number[],
  limit: RateLimit,
): boolean {
  if (!beat.triggersCues || beat.delaySec > MAX_DELAY_SEC) return false;

  const minIntervalSec = (limit.windowSec + JITTER_MARGIN_SEC) / limit.maxCount;
  const beatsPerCue = Math.ceil(minIntervalSec / beat.durationSec);
  const beatsSinceLastCue = Math.max(1, Math.round(Math.min(...cueAgesSec) / beat.durationSec));
  return (
    beatsSinceLastCue >= beatsPerCue &&
    !wouldBlockHigherPriorityBeat(beat, beatsPerCue) &&
    isUnderRateLimit(cueAgesSec, limit)
  );
}
