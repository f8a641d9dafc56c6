import { getPeak } from '@/features/kits/sounds/synthesizeSound';

import { applyKWeighting, applyPhoneSpeaker } from './filters';

const LOUDNESS_WINDOW_SEC = 0.4;
const LUFS_OFFSET = -0.691;

interface SoundMeasurement {
  durationMs: number;
  peak: number;
  /** The absolute mean of the samples. */
  dcOffset: number;
  /** The time until a sample first reaches half of the peak. */
  attackMs: number;
  /** Momentary loudness of one click in a 400 ms window. */
  loudnessLufs: number;
  /** The same through a phone speaker. */
  speakerLoudnessLufs: number;
  /** The share of the energy above 400 Hz, from 0 to 1. */
  speakerEnergyShare: number;
}

function getEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0);
}

function getLoudnessLufs(samples: Float32Array, sampleRate: number): number {
  const meanSquare = getEnergy(applyKWeighting(samples, sampleRate)) / samples.length;
  return LUFS_OFFSET + 10 * Math.log10(meanSquare);
}

export function measureSound(samples: Float32Array, sampleRate: number): SoundMeasurement {
  const paddedSamples = new Float32Array(Math.round(LOUDNESS_WINDOW_SEC * sampleRate));
  paddedSamples.set(samples);
  const speakerSamples = applyPhoneSpeaker(paddedSamples, sampleRate);
  const peak = getPeak(samples);
  const attackFrame = samples.findIndex((sample) => Math.abs(sample) >= peak / 2);
  return {
    durationMs: (samples.length / sampleRate) * 1000,
    peak,
    dcOffset: Math.abs(samples.reduce((sum, sample) => sum + sample, 0)) / samples.length,
    attackMs: (attackFrame / sampleRate) * 1000,
    loudnessLufs: getLoudnessLufs(paddedSamples, sampleRate),
    speakerLoudnessLufs: getLoudnessLufs(speakerSamples, sampleRate),
    speakerEnergyShare: getEnergy(speakerSamples) / getEnergy(paddedSamples),
  };
}
