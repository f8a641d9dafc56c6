import { OfflineAudioContext, type AudioContext } from 'react-native-audio-api';

import type { PlaybackState, PlaybackStore } from '@/features/playback';
import type { ClickSettings } from '@/shared/music/clickSettings';
import type { PracticeConfig } from '@/shared/music/practiceConfig';
import type { TrainerConfig } from '@/shared/music/trainerConfig';

import { createPagePlayback } from './pagePlayback';

const TICK_INTERVAL_SEC = 0.25;
const SILENCE_THRESHOLD = 1e-5;
const MIN_GAP_SEC = 0.01;

export interface Scenario {
  durationSec: number;
  sampleRate: number;
  click?: Partial<ClickSettings>;
  practice?: Partial<PracticeConfig>;
  trainer?: TrainerConfig;
  /** When to press Start/Stop again. Multiples of TICK_INTERVAL_SEC. */
  toggleTimesSec?: number[];
}

export interface Rendering {
  onsetFrames: number[];
  /** The audio clock at each of `toggleTimesSec`, which the context rounds to a render quantum. */
  toggleFrames: number[];
  finalStatus: PlaybackState['status'];
}

function findOnsetFrames(samples: Float32Array, sampleRate: number): number[] {
  const onsetFrames = [];
  let lastAudibleFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame += 1) {
    if (Math.abs(samples[frame] ?? 0) < SILENCE_THRESHOLD) continue;
    if (frame - lastAudibleFrame > MIN_GAP_SEC * sampleRate) onsetFrames.push(frame);
    lastAudibleFrame = frame;
  }
  return onsetFrames;
}

/** Presents `context` as a running output, because the render loop alone may suspend and resume it. */
function wrapAsOutput(context: OfflineAudioContext): AudioContext {
  return Object.create(context, {
    state: { value: 'running' },
    resume: { value: async () => {} },
    suspend: { value: async () => {} },
  });
}

async function togglePlayback(playback: PlaybackStore): Promise<void> {
  if (playback.getState().status === 'stopped') await playback.startPlayback();
  else playback.stopPlayback();
}

/** Renders through the audio library faster than real time. Each pause is one heartbeat. */
async function renderScenario(
  scenario: Scenario,
  afterTick?: (timeSec: number) => Promise<void>,
): Promise<Rendering> {
  const { durationSec, sampleRate, click = {}, practice = {}, trainer, toggleTimesSec } = scenario;
  const context = new OfflineAudioContext(1, durationSec * sampleRate, sampleRate);
  const toggleFrames = [];
  let emitTick = (): void => {};
  const playback = await createPagePlayback({
    createContext: () => wrapAsOutput(context),
    startHeartbeat(_context, _intervalSec, { onTick }) {
      emitTick = onTick;
      return () => (emitTick = () => {});
    },
  });
  playback.updateClick(click);
  playback.updatePractice(practice);
  if (trainer) playback.armTrainer(trainer);
  await playback.startPlayback();

  let suspension = context.suspend(TICK_INTERVAL_SEC);
  const rendering = context.startRendering();
  for (let timeSec = TICK_INTERVAL_SEC; timeSec < durationSec; timeSec += TICK_INTERVAL_SEC) {
    await suspension;
    emitTick();
    await afterTick?.(timeSec);
    if (toggleTimesSec?.includes(timeSec)) {
      toggleFrames.push(Math.round(context.currentTime * sampleRate));
      await togglePlayback(playback);
    }
    const nextTimeSec = timeSec + TICK_INTERVAL_SEC;
    if (nextTimeSec < durationSec) suspension = context.suspend(nextTimeSec);
    await context.resume();
  }

  const onsetFrames = findOnsetFrames((await rendering).getChannelData(0), sampleRate);
  return { onsetFrames, toggleFrames, finalStatus: playback.getState().status };
}

declare global {
  interface Window {
    renderScenario: typeof renderScenario;
  }
}

window.renderScenario = renderScenario;
