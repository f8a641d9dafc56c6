import { getBarDurationSec, getBeatDurationSec } from '@/shared/music/meter';
import { roundBpm } from '@/shared/music/tempo';
import { getRampBpm } from '@/shared/music/trainerRamp';

import { getFirstBarNumber, isAutoStopDue, isCountInBar } from './practiceRules';
import { applyMidBarChanges, type Program } from './program';
import type { TrainerRun } from '../playbackStore';

/**
 * Maps beat positions to the audio clock. It is replaced only when the beat's duration changes,
 * so a steady tempo accumulates no error.
 */
interface Anchor {
  timeSec: number;
  /** Beats since Start at `timeSec`. Fractional after a tempo change within a beat. */
  position: number;
  beatDurationSec: number;
}

/** One beat, with everything needed to plan the next. */
export interface PlannedBeat {
  /** The program in effect. Its `trainer` holds the ramp position at the start of the bar. */
  program: Program;
  anchor: Anchor;
  startSec: number;
  /** Counts beats since Start, from 0. */
  sequenceNumber: number;
  beatIndex: number;
  /** Counts the section's bars from 1. Count-in bars have numbers up to 0. */
  barNumber: number;
  /** The start of bar 1, or null during the count-in. */
  originSec: number | null;
}

export function getTimeAtPosition(anchor: Anchor, position: number): number {
  return anchor.timeSec + (position - anchor.position) * anchor.beatDurationSec;
}

export function getBeatEndSec(beat: PlannedBeat): number {
  return getTimeAtPosition(beat.anchor, beat.sequenceNumber + 1);
}

function getExactBpm({ trainer, click }: Program): number {
  return trainer ? getRampBpm(trainer.config, trainer) : click.bpm;
}

function createAnchor(program: Program, timeSec: number, position: number): Anchor {
  const beatDurationSec = getBeatDurationSec(getExactBpm(program), program.click);
  return { timeSec, position, beatDurationSec };
}

function selectAnchor(current: Anchor, candidate: Anchor): Anchor {
  return candidate.beatDurationSec === current.beatDurationSec ? current : candidate;
}

/** Copies the ramp's tempo to `click.bpm`, where displays read it. */
function applyRampTempo(program: Program): Program {
  if (!program.trainer) return program;
  return { ...program, click: { ...program.click, bpm: roundBpm(getExactBpm(program)) } };
}

/** Returns the ramp position at the bar line that follows `lastBeat`. */
function advanceTrainer(lastBeat: PlannedBeat, requested: Program): TrainerRun | null {
  const { trainer, sectionId, click } = lastBeat.program;
  if (!trainer || !requested.trainer || sectionId !== requested.sectionId) return requested.trainer;
  if (isCountInBar(lastBeat.barNumber)) return trainer;
  return {
    config: trainer.config,
    elapsedSec: trainer.elapsedSec + getBarDurationSec(getExactBpm(lastBeat.program), click),
    completedBarCount: trainer.completedBarCount + 1,
  };
}

export function planFirstBeat(program: Program, startSec: number): PlannedBeat {
  const barNumber = getFirstBarNumber(program.practice);
  return {
    program: applyRampTempo(program),
    anchor: createAnchor(program, startSec, 0),
    startSec,
    sequenceNumber: 0,
    beatIndex: 0,
    barNumber,
    originSec: isCountInBar(barNumber) ? null : startSec,
  };
}

/** Returns the beat after `previous`, or null when playback stops at the end of `previous`. */
export function planNextBeat(previous: PlannedBeat, requested: Program): PlannedBeat | null {
  const startSec = getBeatEndSec(previous);
  const sequenceNumber = previous.sequenceNumber + 1;
  const beatIndex = (previous.beatIndex + 1) % previous.program.click.beatsPerBar;
  if (beatIndex > 0) return { ...previous, startSec, sequenceNumber, beatIndex };

  const elapsedSec = startSec - (previous.originSec ?? startSec);
  const startsSection = requested.sectionId !== previous.program.sectionId;
  if (!startsSection && isAutoStopDue(requested.practice, previous.barNumber, elapsedSec))
    return null;

  const program = applyRampTempo({ ...requested, trainer: advanceTrainer(previous, requested) });
  // A new section counts from bar 1, after what remains of the count-in.
  const barNumber = startsSection && !isCountInBar(previous.barNumber) ? 1 : previous.barNumber + 1;
  return {
    program,
    anchor: selectAnchor(previous.anchor, createAnchor(program, startSec, sequenceNumber)),
    startSec,
    sequenceNumber,
    beatIndex,
    barNumber,
    originSec: barNumber === 1 ? startSec : previous.originSec,
  };
}

/** Applies an edit at `timeSec`, within `beat`. A new tempo keeps the position in the beat. */
export function reviseBeat(beat: PlannedBeat, requested: Program, timeSec: number): PlannedBeat {
  const { anchor } = beat;
  const program = applyRampTempo(applyMidBarChanges(beat.program, requested));
  const position = anchor.position + (timeSec - anchor.timeSec) / anchor.beatDurationSec;
  return {
    ...beat,
    program,
    anchor: selectAnchor(anchor, createAnchor(program, timeSec, position)),
  };
}
