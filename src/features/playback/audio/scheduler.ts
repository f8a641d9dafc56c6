import type { AudioContext } from 'react-native-audio-api';

import type { SourcePool } from './sourcePool';
import type { Program } from '../plan/program';
import type { Timeline } from '../plan/timeline';

/**
 * An edit leaves the clicks in this window as scheduled. The extra 0.1 µs keeps the boundary off
 * the frame grid, where a rounding error could put one click on both sides of it.
 */
const COMMIT_WINDOW_SEC = 0.1 + 1e-7;
/** Edits less than this far apart form a burst, such as a dial drag. */
const EDIT_BURST_GAP_SEC = 0.25;
/** A burst still queues this many clicks, which at common tempos is the full horizon. */
const MIN_PENDING_CLICK_COUNT = 8;
/** Exceeds the commit window plus the heartbeat's short interval, with a margin for a late tick. */
const MIN_HORIZON_SEC = 0.4;
export const MAX_HORIZON_SEC = 4;
/** The render budget allows 450 sources. The rest are left for the heartbeat and previews. */
const MAX_SOURCE_COUNT = 430;
/** The native engine queues 1,023 commands between renders. A new source takes six of them. */
const MAX_NEW_SOURCES_PER_RENDER = 60;

/** Hands the timeline's clicks to the audio engine ahead of time. It has no clock of its own. */
export interface Scheduler {
  /** Applies a deferred edit and fills the horizon. Called on every heartbeat. */
  refillQueue(): void;
  /** Plans a single edit at once. In a burst, the latest edit waits for the next heartbeat. */
  submitEdit(program: Program): void;
}

export function startScheduler(
  context: AudioContext,
  sourcePool: SourcePool,
  timeline: Timeline,
): Scheduler {
  let deferredProgram: Program | null = null;
  let lastEditSec = -Infinity;
  let lastFillSec = -Infinity;
  let burstEndSec = -Infinity;
  let sourceBudget = 0;

  function scheduleClicks(untilSec: number, maxCount: number): void {
    timeline.extendTo(untilSec);
    for (let count = 0; count < maxCount; count += 1) {
      const click = timeline.dequeueClick(untilSec);
      if (!click) return;
      sourcePool.scheduleClick(click);
      sourceBudget -= 1;
    }
  }

  /** A burst shortens the horizon, because its next edit cancels whatever is queued. */
  function getHorizonSec(nowSec: number): number {
    if (nowSec >= burstEndSec) return MAX_HORIZON_SEC;
    return MIN_HORIZON_SEC + 2 * (nowSec - lastEditSec);
  }

  function fillHorizon(nowSec: number): void {
    // Heartbeats queued during a stall arrive with no render between them, and share one budget.
    if (nowSec > lastFillSec) sourceBudget = MAX_NEW_SOURCES_PER_RENDER;
    lastFillSec = nowSec;
    sourceBudget = Math.min(sourceBudget, MAX_SOURCE_COUNT - sourcePool.countSources());

    // The minimum horizon ignores the budget, so cancelled sources never cause a gap.
    scheduleClicks(nowSec + MIN_HORIZON_SEC, Infinity);
    scheduleClicks(nowSec + getHorizonSec(nowSec), sourceBudget);
    if (nowSec < burstEndSec) {
      const missingCount = MIN_PENDING_CLICK_COUNT - sourcePool.countPendingClicks();
      scheduleClicks(nowSec + MAX_HORIZON_SEC, Math.min(sourceBudget, missingCount));
    }
  }

  /** After a stall longer than the horizon, playback continues on the original grid. */
  function skipClicksUntil(timeSec: number): void {
    timeline.extendTo(timeSec);
    while (timeline.dequeueClick(timeSec));
  }

  function refillQueue(): void {
    const nowSec = context.currentTime;
    const commitSec = nowSec + COMMIT_WINDOW_SEC;
    skipClicksUntil(commitSec);
    if (deferredProgram) {
      sourcePool.cancelAfter(commitSec);
      timeline.replanAfter(commitSec, deferredProgram);
      deferredProgram = null;
    }
    fillHorizon(nowSec);
  }

  function submitEdit(program: Program): void {
    const nowSec = context.currentTime;
    const isBurst = nowSec - lastEditSec < EDIT_BURST_GAP_SEC;
    lastEditSec = nowSec;
    deferredProgram = program;
    if (isBurst) burstEndSec = nowSec + EDIT_BURST_GAP_SEC;
    else if (context.state === 'running') refillQueue();
  }

  fillHorizon(context.currentTime);
  return { refillQueue, submitEdit };
}
