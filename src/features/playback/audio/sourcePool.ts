import type { AudioBuffer, AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

import { connectSource } from './bufferSources';
import type { PlannedClick } from '../plan/beatClicks';

/** The native engine truncates a start time to a frame, and `frame / rate` can fall just short. */
const FRAME_EPSILON = 1e-5;
/** Bounds the cache while a volume drag produces a new gain for every edit. */
const MAX_CACHED_GAINS_PER_SOUND = 4;

interface ScheduledSource {
  node: AudioBufferSourceNode;
  startSec: number;
  /** When the audio engine frees the source. */
  releaseSec: number;
  isCancelled: boolean;
}

/** Creates one buffer source for each click, and tracks it until the audio engine frees it. */
export interface SourcePool {
  /** Skips a click whose time has passed, which the audio engine would play late. */
  scheduleClick(click: PlannedClick): void;
  cancelAfter(timeSec: number): void;
  cancelAll(): void;
  /** Counts pending, sounding and cancelled sources. All of them cost render time. */
  countSources(): number;
  countPendingClicks(): number;
}

export function createSourcePool(context: AudioContext): SourcePool {
  const { sampleRate } = context;
  const bufferCache = new WeakMap<Float32Array, Map<number, AudioBuffer>>();
  let sources: ScheduledSource[] = [];

  /** Gain is applied to the samples, so a click needs one node and never changes as it sounds. */
  function getBuffer({ samples, gain }: PlannedClick): AudioBuffer {
    const buffersByGain = bufferCache.get(samples) ?? new Map<number, AudioBuffer>();
    const cachedBuffer = buffersByGain.get(gain);
    if (cachedBuffer) return cachedBuffer;

    const scaledSamples = samples.map((sample) => sample * gain);
    const buffer = context.createBuffer(1, samples.length, sampleRate);
    buffer.copyToChannel(scaledSamples, 0);
    if (buffersByGain.size >= MAX_CACHED_GAINS_PER_SOUND) buffersByGain.clear();
    bufferCache.set(samples, buffersByGain.set(gain, buffer));
    return buffer;
  }

  function removeReleasedSources(): void {
    const nowSec = context.currentTime;
    sources = sources.filter((source) => source.releaseSec >= nowSec);
  }

  function cancelAfter(timeSec: number): void {
    removeReleasedSources();
    for (const source of sources) {
      if (source.isCancelled || source.startSec <= timeSec) continue;
      // On a phone, disconnect() leaks a pending source and stop(startSec) plays one sample.
      source.node.stop(0);
      source.isCancelled = true;
      source.releaseSec = source.startSec;
    }
  }

  return {
    scheduleClick(click) {
      const buffer = getBuffer(click);
      const startSec = click.timeSec;
      if (startSec < context.currentTime) return;

      const node = connectSource(context, buffer);
      node.start((Math.round(startSec * sampleRate) + FRAME_EPSILON) / sampleRate);
      sources.push({ node, startSec, releaseSec: startSec + buffer.duration, isCancelled: false });
    },
    cancelAfter,
    cancelAll: () => cancelAfter(-Infinity),
    countSources() {
      removeReleasedSources();
      return sources.length;
    },
    countPendingClicks() {
      const nowSec = context.currentTime;
      return sources.filter((source) => !source.isCancelled && source.startSec > nowSec).length;
    },
  };
}
