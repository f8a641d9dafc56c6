import { LATENCY_OFFSET_MS_RANGE } from '@/shared/settings/settings';

import { LONG_INTERVAL_SEC, startAdaptiveHeartbeat } from './audio/adaptiveHeartbeat';
import type { OpenOutput } from './audio/audioOutput';
import { startScheduler } from './audio/scheduler';
import { createBeatEvent } from './beatEvent';
import type { Program } from './plan/program';
import { createTimeline } from './plan/timeline';
import type { Playhead } from './playbackProgress';
import type { PlaybackServices } from './playbackServices';
import type { BeatEvent } from './playbackStore';

/** Offsets part of the wait for the next display frame. The output's latency offsets the rest. */
const DISPLAY_LEAD_SEC = 0.004;
const MAX_TIMER_DELAY_SEC = 1.5 * LONG_INTERVAL_SEC;
const MAX_LATENCY_SEC = LATENCY_OFFSET_MS_RANGE.max / 1000;

interface RunListeners {
  /** Called on every heartbeat and before every beat event, also in the background. */
  onProgress: (playhead: Playhead) => void;
  onBeat: (beat: BeatEvent) => void;
  onAutoStop: () => void;
  onSuspend: () => void;
}

/** The playback between one Start and its Stop. */
export interface PlaybackRun {
  output: OpenOutput;
  submitEdit(program: Program): void;
  /** Returns the position that the user hears, or null before the first beat. */
  getPlayhead(): Playhead | null;
  /** Cancels every click, and returns the position that the audio clock had reached. */
  stopRun(): Playhead | null;
}

export function startPlaybackRun(
  { audioBackend, settings, deviceStatus, reportError }: PlaybackServices,
  output: OpenOutput,
  program: Program,
  listeners: RunListeners,
): PlaybackRun {
  const { context, clickSources, leadSec } = output;
  const startFrame = Math.round((context.currentTime + leadSec) * context.sampleRate);
  const timeline = createTimeline(program, startFrame / context.sampleRate);
  const scheduler = startScheduler(context, clickSources, timeline);
  let beatTimer: ReturnType<typeof setTimeout> | undefined;
  let lastEmittedSequenceNumber = -1;
  /** The time that displays show. It never decreases, even when the latency offset is raised. */
  let displayTimeSec = -Infinity;
  let isStopped = false;

  function readDisplayClockSec(): number {
    return context.currentTime - settings.getState().latencyOffsetMs / 1000 + DISPLAY_LEAD_SEC;
  }

  function getPlayhead(): Playhead | null {
    displayTimeSec = Math.max(displayTimeSec, readDisplayClockSec());
    const beat = timeline.findBeatAt(displayTimeSec);
    return beat ? { beat, timeSec: displayTimeSec - DISPLAY_LEAD_SEC } : null;
  }

  /** Only the current beat is emitted, so a stall is not followed by a burst of cues. */
  function emitBeat({ beat, timeSec }: Playhead): void {
    if (beat.sequenceNumber <= lastEmittedSequenceNumber) return;
    lastEmittedSequenceNumber = beat.sequenceNumber;
    listeners.onBeat(createBeatEvent(beat, timeSec));
  }

  /** Heartbeats are too far apart to time a display, so a timer fires on the next beat. */
  function armBeatTimer(): void {
    clearTimeout(beatTimer);
    const beatSec = timeline.findBeatAfter(displayTimeSec)?.startSec ?? Infinity;
    const delaySec = beatSec - readDisplayClockSec();
    if (delaySec > MAX_TIMER_DELAY_SEC) return;
    beatTimer = setTimeout(
      () => {
        // The audio clock advances one output buffer at a time, and may not show beatSec yet.
        displayTimeSec = Math.max(displayTimeSec, beatSec);
        runIfPlaying(reportPlayhead);
      },
      Math.max(0, delaySec * 1000),
    );
  }

  function reportPlayhead(): void {
    const playhead = getPlayhead();
    const { isForeground } = deviceStatus.getState();
    if (isForeground) armBeatTimer();
    if (!playhead) return;
    if (timeline.hasEndedAt(playhead.timeSec)) {
      listeners.onAutoStop();
      return;
    }
    listeners.onProgress(playhead);
    if (isForeground && !isStopped) emitBeat(playhead);
  }

  function handleHeartbeat(): void {
    scheduler.refillQueue();
    timeline.discardBefore(context.currentTime - MAX_LATENCY_SEC);
    reportPlayhead();
  }

  /** Heartbeats can arrive after Stop, and the native engine swallows a handler's errors. */
  function runIfPlaying(task: () => void): void {
    if (isStopped) return;
    try {
      task();
    } catch (error) {
      reportError(error);
    }
  }

  const heartbeat = startAdaptiveHeartbeat(context, audioBackend.startHeartbeat, {
    onTick: () => runIfPlaying(handleHeartbeat),
    onSuspend: listeners.onSuspend,
  });
  armBeatTimer();

  return {
    output,
    submitEdit(editedProgram) {
      scheduler.submitEdit(editedProgram);
      heartbeat.shortenInterval();
    },
    getPlayhead,
    stopRun() {
      const timeSec = context.currentTime;
      isStopped = true;
      // After an automatic stop nothing is queued, and the last click may decay.
      if (!timeline.hasEndedAt(timeSec)) clickSources.cancelAll();
      heartbeat.stopHeartbeat();
      clearTimeout(beatTimer);
      const beat = timeline.findBeatAt(timeSec);
      return beat ? { beat, timeSec } : null;
    },
  };
}
