import { listBeatClicks, type PlannedClick } from './beatClicks';
import {
  getBeatEndSec,
  planFirstBeat,
  planNextBeat,
  reviseBeat,
  type PlannedBeat,
} from './planner';
import type { Program } from './program';

/** A sliding window of planned beats, and a queue of their clicks that are not yet scheduled. */
export interface Timeline {
  /** Plans up to and including the first beat after `timeSec`. */
  extendTo(timeSec: number): void;
  /** Drops the beats that end before `timeSec`. */
  discardBefore(timeSec: number): void;
  /** Plans again after `timeSec`. The queue then holds exactly the clicks after `timeSec`. */
  replanAfter(timeSec: number, program: Program): void;
  /** Removes and returns the next click, if its time is at most `timeSec`. */
  dequeueClick(timeSec: number): PlannedClick | undefined;
  findBeatAt(timeSec: number): PlannedBeat | undefined;
  findBeatAfter(timeSec: number): PlannedBeat | undefined;
  /** Returns whether an automatic stop falls at or before `timeSec`. */
  hasEndedAt(timeSec: number): boolean;
}

export function createTimeline(initialProgram: Program, startSec: number): Timeline {
  let program = initialProgram;
  let lastBeat = planFirstBeat(program, startSec);
  let beats = [lastBeat];
  let queuedClicks = listBeatClicks(lastBeat);
  let endSec = Infinity;

  function findBeatAt(timeSec: number): PlannedBeat | undefined {
    return beats.findLast((beat) => beat.startSec <= timeSec);
  }

  function extendTo(timeSec: number): void {
    while (lastBeat.startSec <= timeSec) {
      const nextBeat = planNextBeat(lastBeat, program);
      if (!nextBeat) {
        endSec = getBeatEndSec(lastBeat);
        return;
      }
      lastBeat = nextBeat;
      beats.push(nextBeat);
      queuedClicks.push(...listBeatClicks(nextBeat));
    }
  }

  function replanAfter(timeSec: number, requested: Program): void {
    extendTo(timeSec);
    if (timeSec >= endSec) return;

    const currentBeat = findBeatAt(timeSec);
    program = requested;
    lastBeat = currentBeat
      ? reviseBeat(currentBeat, program, timeSec)
      : planFirstBeat(program, startSec);
    beats = [...beats.filter((beat) => beat.sequenceNumber < lastBeat.sequenceNumber), lastBeat];
    queuedClicks = listBeatClicks(lastBeat).filter((click) => click.timeSec > timeSec);
    endSec = Infinity;
  }

  return {
    extendTo,
    replanAfter,
    findBeatAt,
    discardBefore(timeSec) {
      const currentBeat = findBeatAt(timeSec);
      if (currentBeat) beats.splice(0, beats.indexOf(currentBeat));
    },
    dequeueClick(timeSec) {
      const nextClick = queuedClicks[0];
      return nextClick && nextClick.timeSec <= timeSec ? queuedClicks.shift() : undefined;
    },
    findBeatAfter: (timeSec) => beats.find((beat) => beat.startSec > timeSec),
    hasEndedAt: (timeSec) => timeSec >= endSec,
  };
}
