import type { StoreApi } from 'zustand/vanilla';

import type { ClickSettings } from '@/shared/music/clickSettings';

import { createAudioOutput, RUNNING_LEAD_SEC } from './audio/audioOutput';
import { createProgram } from './createProgram';
import { getFirstBarNumber } from './plan/practiceRules';
import { getProgress, hasVisibleChange, type EngineState, type Playhead } from './playbackProgress';
import { startPlaybackRun, type PlaybackRun } from './playbackRun';
import type { PlaybackServices } from './playbackServices';
import type { BeatEvent, PreviewNote } from './playbackStore';
import { schedulePreview } from './schedulePreview';

/** Starts and stops the sound, and updates the store's `status` and progress fields. */
export interface Transport {
  /** Starts `audition`, or the working click when it is null, in place of whatever is playing. */
  startTransport: (audition: ClickSettings | null) => Promise<void>;
  stopTransport: () => void;
  /** Writes `changes` to the store, and plans again if playing. */
  applyEdit: (changes?: Partial<EngineState>) => void;
  playPreview: (notes: readonly PreviewNote[]) => Promise<void>;
}

export function createTransport(
  services: PlaybackServices,
  store: StoreApi<EngineState>,
  onBeat: (beat: BeatEvent) => void,
): Transport {
  const audioOutput = createAudioOutput(services);
  let run: PlaybackRun | null = null;
  let dropSeed = 0;
  /** Incremented by every Start and Stop, which invalidates a Start that awaits the output. */
  let requestId = 0;

  function publishProgress(playhead: Playhead): void {
    const state = store.getState();
    if (state.audition) return;
    const progress = getProgress(state, playhead);
    if (hasVisibleChange(state, progress)) store.setState(progress);
  }

  /** Silences the run, and returns the state with the trainer paused at the exact position. */
  function endRun(): EngineState {
    const state = store.getState();
    const playhead = run?.stopRun();
    run = null;
    requestId += 1;
    const progress = playhead && !state.audition ? getProgress(state, playhead) : null;
    return { ...state, ...progress, outgoingClick: null };
  }

  function stopTransport(): void {
    if (store.getState().status === 'stopped') return;
    const state = endRun();
    audioOutput.closeOutputWhenIdle();
    store.setState({ ...state, status: 'stopped', audition: null });
  }

  function stopAndCloseOutput(): void {
    stopTransport();
    audioOutput.closeOutput();
  }

  function reportStartFailure(error: unknown): void {
    services.showNotice({ messageKey: 'playback.startFailed', isError: true });
    services.reportError(error);
  }

  async function startTransport(audition: ClickSettings | null): Promise<void> {
    const state = endRun();
    const startRequestId = requestId;
    const counters = { barNumber: Math.max(0, getFirstBarNumber(state.practice)), elapsedSec: 0 };
    try {
      store.setState({ ...state, ...(audition ? null : counters), status: 'starting', audition });
      const output = await audioOutput.openOutput();
      if (requestId !== startRequestId) return;
      output.previewSources.cancelAll();
      dropSeed = Math.floor(Math.random() * 2 ** 32);
      const program = createProgram(
        services,
        store.getState(),
        output.context.sampleRate,
        dropSeed,
      );
      run = startPlaybackRun(services, output, program, {
        onProgress: publishProgress,
        onBeat,
        onAutoStop: stopTransport,
        onSuspend: stopAndCloseOutput,
      });
      store.setState({ status: 'playing' });
    } catch (error) {
      if (requestId !== startRequestId) return;
      stopAndCloseOutput();
      reportStartFailure(error);
    }
  }

  function applyEdit(changes?: Partial<EngineState>): void {
    const state = { ...store.getState(), ...changes };
    run?.submitEdit(createProgram(services, state, run.output.context.sampleRate, dropSeed));
    if (!changes) return;
    // One update, so that no subscriber sees the new settings without `outgoingClick`.
    const playhead = state.audition ? null : run?.getPlayhead();
    store.setState(playhead ? { ...state, ...getProgress(state, playhead) } : state);
  }

  async function playPreview(notes: readonly PreviewNote[]): Promise<void> {
    let busySec = 0;
    try {
      const output = run
        ? { ...run.output, leadSec: RUNNING_LEAD_SEC }
        : await audioOutput.openOutput();
      busySec = schedulePreview(services, output, notes);
    } catch (error) {
      reportStartFailure(error);
    }
    if (store.getState().status === 'stopped') audioOutput.closeOutputWhenIdle(busySec);
  }

  services.audioSession.subscribeToInterruptions(stopAndCloseOutput);
  return { startTransport, stopTransport, applyEdit, playPreview };
}
