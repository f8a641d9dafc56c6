import type { BeatLevel, ClickSettings } from '@/shared/music/clickSettings';
import { getRoleGain } from '@/shared/music/kits';
import { CLICKS_PER_BEAT, supportsSwing } from '@/shared/music/meter';

import { getTimeAtPosition, type PlannedBeat } from './planner';
import { isCountInBar, isDroppedBeat, isInSilentBar } from './practiceRules';

/** The gain of a count-in's unaccented beats, so that its bars can be counted. */
const COUNT_IN_WEAK_GAIN = 0.6;

export interface PlannedClick {
  timeSec: number;
  samples: Float32Array<ArrayBuffer>;
  gain: number;
}

/** A count-in plays every beat, and accents beat 1 and the bar's own accents. */
export function getBeatLevel({ program, barNumber, beatIndex }: PlannedBeat): BeatLevel {
  const level = program.click.accents[beatIndex] ?? 'normal';
  if (!isCountInBar(barNumber)) return level;
  return beatIndex === 0 || level === 'accent' ? 'accent' : 'normal';
}

/** Returns a click's offset in its beat, from 0 to 1. Swing delays the second click of a pair. */
function getClickOffset({ subdivision, swing }: ClickSettings, clickIndex: number): number {
  const isSwung = supportsSwing(subdivision) && clickIndex % 2 === 1;
  const gridPosition = isSwung ? clickIndex - 1 + (2 * swing) / 100 : clickIndex;
  return gridPosition / CLICKS_PER_BEAT[subdivision];
}

/** Lists the audible clicks of `beat` in time order. */
export function listBeatClicks(beat: PlannedBeat): PlannedClick[] {
  const { click, sounds, masterGain } = beat.program;
  const level = getBeatLevel(beat);

  if (isCountInBar(beat.barNumber)) {
    const gain = masterGain * (level === 'accent' ? 1 : COUNT_IN_WEAK_GAIN);
    return [{ timeSec: beat.startSec, samples: sounds.countIn, gain }];
  }
  if (level === 'mute' || isDroppedBeat(beat) || isInSilentBar(beat)) return [];

  return Array.from({ length: CLICKS_PER_BEAT[click.subdivision] }, (_, clickIndex) => {
    const role = clickIndex === 0 ? level : 'ghost';
    const position = beat.sequenceNumber + getClickOffset(click, clickIndex);
    return {
      timeSec: getTimeAtPosition(beat.anchor, position),
      samples: sounds[role],
      gain: masterGain * getRoleGain(role),
    };
  });
}
