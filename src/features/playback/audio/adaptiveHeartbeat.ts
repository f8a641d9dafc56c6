import type { AudioContext } from 'react-native-audio-api';

import { MAX_HORIZON_SEC } from './scheduler';
import type { HeartbeatListeners, StartHeartbeat } from '../playbackServices';

const SHORT_INTERVAL_SEC = 0.1;
export const LONG_INTERVAL_SEC = 0.25;

interface AdaptiveHeartbeat {
  /** Call it on every edit. */
  shortenInterval(): void;
  stopHeartbeat(): void;
}

/**
 * Ticks at the short interval for one horizon after Start or an edit, when the queue may be short.
 * A full queue needs fewer ticks, and waking the JavaScript thread is most of the engine's CPU time.
 */
export function startAdaptiveHeartbeat(
  context: AudioContext,
  startHeartbeat: StartHeartbeat,
  { onTick, onSuspend }: HeartbeatListeners,
): AdaptiveHeartbeat {
  const listeners = { onTick: handleTick, onSuspend };
  let lastEditSec = context.currentTime;
  let currentIntervalSec = SHORT_INTERVAL_SEC;
  let stopSource: (() => void) | null = startHeartbeat(context, currentIntervalSec, listeners);

  function changeInterval(intervalSec: number): void {
    // A tick that was queued before Stop must not start a new source.
    if (!stopSource || intervalSec === currentIntervalSec) return;
    stopSource();
    currentIntervalSec = intervalSec;
    stopSource = startHeartbeat(context, intervalSec, listeners);
  }

  function handleTick(): void {
    if (context.currentTime > lastEditSec + MAX_HORIZON_SEC) changeInterval(LONG_INTERVAL_SEC);
    onTick();
  }

  return {
    shortenInterval() {
      lastEditSec = context.currentTime;
      if (context.state === 'running') changeInterval(SHORT_INTERVAL_SEC);
    },
    stopHeartbeat() {
      stopSource?.();
      stopSource = null;
    },
  };
}
