import { LATENCY_OFFSET_MS_RANGE } from '@/shared/settings/settings';

import type { OpenOutput } from './audio/audioOutput';
import { HEARTBEAT_INTERVAL_SEC } from './audio/bufferSources';
import { startScheduler } from './audio/scheduler';
import { createBeatEvent } from './beatEvent';
import type { Program } from './plan/program';
import { createTimeline } from './plan/timeline';
import type { Playhead } from './playbackProgress';
import type { PlaybackServices } from './playbackServices';
import type { BeatEvent } from './playbackStore';

/** Half a 60 Hz frame. A beat emitted this early is drawn on the frame nearest to its click. */
const DISPLAY_LEAD_SEC = 0.008;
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
  let isStopped = false;

  function getHeardTimeSec(): number {
    return context.currentTime - settings.getState().latencyOffsetMs / 1000;
  }

  function getPlayhead(): Playhead | null {
    const timeSec = getHeardTimeSec();
    const beat = timeline.findBeatAt(timeSec + DISPLAY_LEAD_SEC);
    return beat ? { beat, timeSec } : null;
  }

  /** Only the current beat is emitted, so a stall is not followed by a burst of cues. */
  function emitBeat({ beat, timeSec }: Playhead): void {
    if (beat.sequenceNumber <= lastEmittedSequenceNumber) return;
    lastEmittedSequenceNumber = beat.sequenceNumber;
    listeners.onBeat(createBeatEvent(beat, timeSec));
  }

  /** Heartbeats are too far apart to time a display, so a timer adds a tick on the next beat. */
  function armBeatTimer(afterSec: number): void {
    clearTimeout(beatTimer);
    const nextBeat = timeline.findBeatAfter(afterSec);
    if (!nextBeat) return;
    const delaySec = nextBeat.startSec - DISPLAY_LEAD_SEC - getHeardTimeSec();
    if (delaySec > 2 * HEARTBEAT_INTERVAL_SEC || context.state !== 'running') return;
    beatTimer = setTimeout(handleTick, Math.max(0, Math.ceil(delaySec * 1000)));
  }

  function reportPlayhead(): void {
    const playhead = getPlayhead();
    const { isForeground } = deviceStatus.getState();
    if (isForeground) armBeatTimer(playhead?.beat.startSec ?? -Infinity);
    if (!playhead) return;
    if (timeline.hasEndedAt(playhead.timeSec)) {
      listeners.onAutoStop();
      return;
    }
    listeners.onProgress(playhead);
    if (isForeground && !isStopped) emitBeat(playhead);
  }

  function handleTick(): void {
    // Heartbeats that were queued before Stop can still arrive.
    if (isStopped) return;
    try {
      scheduler.refillQueue();
      timeline.discardBefore(context.currentTime - MAX_LATENCY_SEC);
      reportPlayhead();
    } catch (error) {
      // The native engine swallows an error thrown by an event handler.
      reportError(error);
    }
  }

  const stopHeartbeat = audioBackend.startHeartbeat(context, {
    onTick: handleTick,
    onSuspend: listeners.onSuspend,
  });
  armBeatTimer(-Infinity);

  return {
    output,
    submitEdit: scheduler.submitEdit,
    getPlayhead,
    stopRun() {
      const timeSec = context.currentTime;
      isStopped = true;
      // After an automatic stop nothing is queued, and the last click may decay.
      if (!timeline.hasEndedAt(timeSec)) clickSources.cancelAll();
      stopHeartbeat();
      clearTimeout(beatTimer);
      const beat = timeline.findBeatAt(timeSec);
      return beat ? { beat, timeSec } : null;
    },
  };
}
