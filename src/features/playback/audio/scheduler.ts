import type { AudioContext } from 'react-native-audio-api';

import type { SourcePool } from './sourcePool';
import type { Program } from '../plan/program';
import type { Timeline } from '../plan/timeline';

/**
 * An edit leaves the clicks in this window as scheduled. The extra 0.1 µs keeps the boundary off
 * the frame grid, where a rounding error could put one click on both sides of it.
 */
const COMMIT_WINDOW_SEC = 0.1 + 1e-7;
const MIN_REPLAN_INTERVAL_SEC = 0.1;
/** Edits less than this far apart form a burst, such as a dial drag. */
const EDIT_BURST_GAP_SEC = 0.25;
/** A burst still queues this many clicks, which at common tempos is the full horizon. */
const MIN_PENDING_CLICK_COUNT = 8;
const MIN_HORIZON_SEC = 0.4;
const MAX_HORIZON_SEC = 4;
/** The render budget allows 450 sources. The rest are left for the heartbeat and previews. */
const MAX_SOURCE_COUNT = 430;
/** Keeps one call's commands within the native engine's queue. */
const MAX_NEW_SOURCES_PER_TICK = 100;

/** Hands the timeline's clicks to the audio engine ahead of time. It has no clock of its own. */
export interface Scheduler {
  /** Applies a deferred edit and fills the horizon. Called on every heartbeat. */
  refillQueue(): void;
  /** Plans a single edit at once. In a burst, the latest edit waits for a later `refillQueue`. */
  submitEdit(program: Program): void;
}

export function startScheduler(
  context: AudioContext,
  sourcePool: SourcePool,
  timeline: Timeline,
): Scheduler {
  let deferredProgram: Program | null = null;
  let lastEditSec = -Infinity;
  let lastReplanSec = -Infinity;
  let burstEndSec = -Infinity;

  /** Schedules at most `maxCount` clicks up to `untilSec`, and returns their count. */
  function scheduleClicks(untilSec: number, maxCount: number): number {
    timeline.extendTo(untilSec);
    let count = 0;
    for (; count < maxCount; count += 1) {
      const click = timeline.dequeueClick(untilSec);
      if (!click) break;
      sourcePool.scheduleClick(click);
    }
    return count;
  }

  /** A burst shortens the horizon, because its next edit cancels whatever is queued. */
  function getHorizonSec(nowSec: number): number {
    if (nowSec >= burstEndSec) return MAX_HORIZON_SEC;
    return MIN_HORIZON_SEC + 2 * (nowSec - lastEditSec);
  }

  function fillHorizon(nowSec: number): void {
    let budget = Math.min(MAX_NEW_SOURCES_PER_TICK, MAX_SOURCE_COUNT - sourcePool.countSources());
    // The minimum horizon ignores the budget, so cancelled sources never cause a gap.
    budget -= scheduleClicks(nowSec + MIN_HORIZON_SEC, Infinity);
    budget -= scheduleClicks(nowSec + getHorizonSec(nowSec), budget);
    if (nowSec < burstEndSec) {
      const missingCount = MIN_PENDING_CLICK_COUNT - sourcePool.countPendingClicks();
      if (missingCount > 0)
        scheduleClicks(nowSec + MAX_HORIZON_SEC, Math.min(budget, missingCount));
    }
  }

  /** After a stall longer than the horizon, playback continues on the original grid. */
  function skipClicksUntil(timeSec: number): void {
    timeline.extendTo(timeSec);
    while (timeline.dequeueClick(timeSec));
  }

  function isReplanAllowed(nowSec: number): boolean {
    return nowSec - lastReplanSec >= MIN_REPLAN_INTERVAL_SEC;
  }

  function refillQueue(): void {
    const nowSec = context.currentTime;
    const commitSec = nowSec + COMMIT_WINDOW_SEC;
    skipClicksUntil(commitSec);
    if (deferredProgram && isReplanAllowed(nowSec)) {
      sourcePool.cancelAfter(commitSec);
      timeline.replanAfter(commitSec, deferredProgram);
      deferredProgram = null;
      lastReplanSec = nowSec;
    }
    fillHorizon(nowSec);
  }

  function submitEdit(program: Program): void {
    const nowSec = context.currentTime;
    if (nowSec - lastEditSec < EDIT_BURST_GAP_SEC) burstEndSec = nowSec + EDIT_BURST_GAP_SEC;
    lastEditSec = nowSec;
    deferredProgram = program;
    if (isReplanAllowed(nowSec) && context.state === 'running') refillQueue();
  }

  fillHorizon(context.currentTime);
  return { refillQueue, submitEdit };
}
