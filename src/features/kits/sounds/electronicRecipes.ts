import type { Recipe, ToneLayer } from './recipe';

/** The first odd harmonics of a square wave. A true square would alias. */
function createSquareTones(hz: number, holdMs: number): ToneLayer[] {
  return [1, 3, 5, 7].map((harmonic) => ({
    hz: hz * harmonic,
    gain: 1 / harmonic,
    holdMs,
    decayMs: 2,
  }));
}

export const HIGH_CLICK: Recipe = { durationMs: 25, peak: 0.6, tones: createSquareTones(2000, 9) };

export const LOW_CLICK: Recipe = { durationMs: 25, peak: 0.5, tones: createSquareTones(1335, 8.5) };

export const BLIP: Recipe = {
  durationMs: 18,
  peak: 0.52,
  tones: [{ hz: 1600, gain: 1, holdMs: 1.5, decayMs: 2.5, sweep: { fromHz: 6000, timeMs: 1.2 } }],
};

// The tones are A6, A5 and E6 at A = 440 Hz, so they are in tune with the player.
export const HIGH_TONE: Recipe = {
  durationMs: 60,
  peak: 0.33,
  tones: [{ hz: 1760, gain: 1, attackMs: 1, holdMs: 28, decayMs: 4 }],
};

export const LOW_TONE: Recipe = {
  durationMs: 60,
  peak: 0.3,
  tones: [{ hz: 880, gain: 1, attackMs: 1, holdMs: 28, decayMs: 4 }],
};

export const SHORT_TONE: Recipe = {
  durationMs: 25,
  peak: 0.45,
  tones: [{ hz: 1318.5, gain: 1, attackMs: 1, holdMs: 4, decayMs: 3 }],
};

/** The only sound that rises in pitch, so it stands apart from every kit. */
export const COUNT_IN: Recipe = {
  durationMs: 70,
  peak: 0.5,
  tones: [
    { hz: 1500, gain: 1, holdMs: 14, decayMs: 10, sweep: { fromHz: 700, timeMs: 14 } },
    { hz: 3000, gain: 0.2, holdMs: 14, decayMs: 7, sweep: { fromHz: 1400, timeMs: 14 } },
  ],
};
