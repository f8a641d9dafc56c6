import type { NoiseLayer, ToneLayer } from './recipe';

/** In radians. A sine that started at 0 would leave the first frame silent. */
const START_PHASE = 0.4;
/** Keeps tones from aliasing and the filter stable on low-rate outputs, such as a headset. */
const MAX_CYCLES_PER_FRAME = 0.45;
/** The rate at which the noise has unit amplitude. Other rates match its spectral density. */
const NOISE_REFERENCE_RATE = 48_000;

// The Park-Miller generator. Its fixed seed makes every device play the same sound.
const NOISE_SEED = 44_000;
const NOISE_MULTIPLIER = 48_271;
const NOISE_MODULUS = 2 ** 31 - 1;

function getRadiansPerFrame(hz: number, sampleRate: number): number {
  return 2 * Math.PI * Math.min(hz / sampleRate, MAX_CYCLES_PER_FRAME);
}

/** Returns the factor per frame of an exponential decay with the time constant `timeMs`. */
export function getDecayFactor(timeMs: number, sampleRate: number): number {
  return Math.exp(-1000 / (timeMs * sampleRate));
}

export function generateTone(
  { hz, sweep }: ToneLayer,
  frameCount: number,
  sampleRate: number,
): Float32Array {
  const samples = new Float32Array(frameCount);
  const finalStep = getRadiansPerFrame(hz, sampleRate);
  const sweepFactor = sweep ? getDecayFactor(sweep.timeMs, sampleRate) : 0;
  let sweepStep = getRadiansPerFrame(sweep?.fromHz ?? hz, sampleRate) - finalStep;
  let phase = START_PHASE;
  for (let frame = 0; frame < frameCount; frame += 1) {
    samples[frame] = Math.sin(phase);
    phase += finalStep + sweepStep;
    sweepStep *= sweepFactor;
  }
  return samples;
}

export function generateNoise(
  { hz, q }: NoiseLayer,
  frameCount: number,
  sampleRate: number,
): Float32Array {
  // A band-pass biquad with unit gain at its centre, in transposed direct form II.
  const centerRadiansPerFrame = getRadiansPerFrame(hz, sampleRate);
  const alpha = Math.sin(centerRadiansPerFrame) / (2 * q);
  const b0 = alpha / (1 + alpha);
  const a1 = (-2 * Math.cos(centerRadiansPerFrame)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);

  const samples = new Float32Array(frameCount);
  const amplitude = Math.sqrt(sampleRate / NOISE_REFERENCE_RATE);
  let randomState = NOISE_SEED;
  let delay1 = 0;
  let delay2 = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    randomState = (randomState * NOISE_MULTIPLIER) % NOISE_MODULUS;
    const input = amplitude * ((2 * randomState) / NOISE_MODULUS - 1);
    const output = b0 * input + delay1;
    delay1 = delay2 - a1 * output;
    delay2 = -b0 * input - a2 * output;
    samples[frame] = output;
  }
  return samples;
}
