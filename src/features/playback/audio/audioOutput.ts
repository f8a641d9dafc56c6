import type { AudioContext } from 'react-native-audio-api';

import { createTaskQueue } from '@/shared/storage/taskQueue';

import { createSourcePool, type SourcePool } from './sourcePool';
import type { PlaybackServices } from '../playbackServices';

export const RUNNING_LEAD_SEC = 0.04;
/** A Bluetooth link that has just resumed cuts off a sound that starts sooner. */
const RESUMED_LEAD_SEC = 0.15;
const IDLE_TIMEOUT_SEC = 5;
/** A browser that blocks audio leaves `resume()` pending and never rejects it. */
const RESUME_TIMEOUT_MS = 5000;

interface AudioGraph {
  context: AudioContext;
  clickSources: SourcePool;
  previewSources: SourcePool;
}

export interface OpenOutput extends AudioGraph {
  /** How far ahead of the audio clock to schedule the first sound. */
  leadSec: number;
}

/** Owns the app's one audio context, and holds audio focus while that context runs. */
export interface AudioOutput {
  /** Takes audio focus and resumes the context. Rejects when either fails. */
  openOutput(): Promise<OpenOutput>;
  /** Suspends the context and gives up audio focus. */
  closeOutput(): void;
  /** Closes the output after `busySec` plus the idle timeout, or at once in the background. */
  closeOutputWhenIdle(busySec?: number): void;
}

function resumeContext(context: AudioContext): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    const message = `AudioContext.resume() timed out after ${RESUME_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new Error(message)), RESUME_TIMEOUT_MS);
  });
  return Promise.race([context.resume(), timeout]).finally(() => clearTimeout(timer));
}

function createGraph(context: AudioContext): AudioGraph {
  return {
    context,
    clickSources: createSourcePool(context),
    previewSources: createSourcePool(context),
  };
}

export function createAudioOutput(services: PlaybackServices): AudioOutput {
  const { audioBackend, audioSession, deviceStatus, reportError } = services;
  let graph: AudioGraph | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isOpenRequested = false;
  // The native resume() and suspend() run on a thread pool, so overlapping calls could swap order.
  const enqueueTransition = createTaskQueue();

  async function activateOutput(): Promise<OpenOutput> {
    await audioSession.activateSession();
    const leadSec = graph?.context.state === 'running' ? RUNNING_LEAD_SEC : RESUMED_LEAD_SEC;
    graph ??= createGraph(audioBackend.createContext());
    await resumeContext(graph.context);
    return { ...graph, leadSec };
  }

  async function deactivateOutput(): Promise<void> {
    await graph?.context.suspend().catch(reportError);
    // An unfinished sound would otherwise continue when the context next resumes.
    graph?.clickSources.cancelAll();
    graph?.previewSources.cancelAll();
    await audioSession.deactivateSession();
  }

  function clearIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = undefined;
  }

  function closeOutput(): void {
    clearIdleTimer();
    if (!isOpenRequested) return;
    isOpenRequested = false;
    enqueueTransition(deactivateOutput).catch(reportError);
  }

  // Android freezes the idle timer in the background.
  deviceStatus.subscribe(({ isForeground }) => {
    if (!isForeground && idleTimer !== undefined) closeOutput();
  });

  return {
    openOutput() {
      clearIdleTimer();
      isOpenRequested = true;
      return enqueueTransition(activateOutput);
    },
    closeOutput,
    closeOutputWhenIdle(busySec = 0) {
      clearIdleTimer();
      if (deviceStatus.getState().isForeground) {
        idleTimer = setTimeout(closeOutput, (busySec + IDLE_TIMEOUT_SEC) * 1000);
      } else {
        closeOutput();
      }
    },
  };
}
