import { generateNoise, generateTone, getDecayFactor } from './generators';
import type { Envelope, Recipe } from './recipe';

/** An attack starts at this share of its gain, so that the first frame is never silent. */
const ATTACK_FLOOR = 0.25;
/** After this many time constants a layer is 70 dB down, and is no longer computed. */
const AUDIBLE_DECAY_COUNT = 8;
const FADE_OUT_SHARE = 0.3;

function getFrameCount(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

function getAudibleMs({ attackMs = 0, holdMs = 0, decayMs }: Envelope): number {
  return attackMs + holdMs + decayMs * AUDIBLE_DECAY_COUNT;
}

function mixLayer(
  output: Float32Array,
  source: Float32Array,
  { gain, attackMs = 0, holdMs = 0, decayMs }: Envelope,
  sampleRate: number,
): void {
  const attackEndFrame = getFrameCount(attackMs, sampleRate);
  const holdEndFrame = getFrameCount(attackMs + holdMs, sampleRate);
  const decayFactor = getDecayFactor(decayMs, sampleRate);
  const frameCount = source.length;
  let level = attackEndFrame > 0 ? gain * ATTACK_FLOOR : gain;
  for (let frame = 0; frame < frameCount; frame += 1) {
    output[frame] = (output[frame] ?? 0) + (source[frame] ?? 0) * level;
    if (frame < attackEndFrame) level += (gain * (1 - ATTACK_FLOOR)) / attackEndFrame;
    else if (frame >= holdEndFrame) level *= decayFactor;
  }
}

/** Scales `samples` to `peak` in place, and fades their end to exactly 0 on the last frame. */
function applyOutputGain(samples: Float32Array, peak: number): void {
  const gain = peak / getPeak(samples);
  const lastFrame = samples.length - 1;
  const fadeSlope = gain / (lastFrame * FADE_OUT_SHARE);
  for (let frame = 0; frame <= lastFrame; frame += 1) {
    const fadeGain = (lastFrame - frame) * fadeSlope;
    samples[frame] = (samples[frame] ?? 0) * (fadeGain < gain ? fadeGain : gain);
  }
}

export function getPeak(samples: Float32Array): number {
  const frameCount = samples.length;
  let peak = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    const level = Math.abs(samples[frame] ?? 0);
    if (level > peak) peak = level;
  }
  return peak;
}

/** Renders `recipe` as mono samples. Equal arguments give equal samples. */
export function synthesizeSound(recipe: Recipe, sampleRate: number): Float32Array<ArrayBuffer> {
  const { durationMs, peak, drive, tones = [], noises = [] } = recipe;
  const countLayerFrames = (layer: Envelope): number =>
    getFrameCount(Math.min(durationMs, getAudibleMs(layer)), sampleRate);

  const mix = new Float32Array(getFrameCount(durationMs, sampleRate));
  for (const tone of tones) {
    mixLayer(mix, generateTone(tone, countLayerFrames(tone), sampleRate), tone, sampleRate);
  }
  for (const noise of noises) {
    mixLayer(mix, generateNoise(noise, countLayerFrames(noise), sampleRate), noise, sampleRate);
  }

  const samples = drive === undefined ? mix : mix.map((sample) => Math.tanh(sample * drive));
  applyOutputGain(samples, peak);
  return samples;
}
