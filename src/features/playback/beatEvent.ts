import { getBeatLevel } from './plan/beatClicks';
import { getBeatEndSec, type PlannedBeat } from './plan/planner';
import { isDroppedBeat, isInSilentBar } from './plan/practiceRules';
import type { BeatEvent } from './playbackStore';

export function createBeatEvent(beat: PlannedBeat, timeSec: number): BeatEvent {
  const level = getBeatLevel(beat);
  const isVisible = !(beat.program.practice.hideCuesInRests && isInSilentBar(beat));
  return {
    sequenceNumber: beat.sequenceNumber,
    beatIndex: beat.beatIndex,
    level,
    click: beat.program.click,
    durationSec: getBeatEndSec(beat) - beat.startSec,
    delaySec: Math.max(0, timeSec - beat.startSec),
    triggersCues: isVisible && level !== 'mute' && !isDroppedBeat(beat),
    isVisible,
  };
}
