import type { Recipe } from './recipe';

/** The escapement of a clockwork metronome, ringing in its wooden case. */
export const TICK = {
  durationMs: 45,
  peak: 0.67,
  drive: 1.5,
  tones: [
    { hz: 560, gain: 0.3, decayMs: 9 },
    { hz: 1240, gain: 0.8, decayMs: 5.5 },
    { hz: 1930, gain: 0.7, decayMs: 4.5 },
    { hz: 3170, gain: 0.45, decayMs: 3 },
  ],
  noises: [{ hz: 3800, q: 0.8, gain: 1.3, decayMs: 2 }],
} satisfies Recipe;

/** The same tick, with the small bell that marks the first beat. */
export const BELL: Recipe = {
  durationMs: 180,
  peak: 0.7,
  drive: 1.25,
  tones: [
    ...TICK.tones,
    { hz: 2093, gain: 0.29, decayMs: 49 },
    { hz: 5440, gain: 0.13, decayMs: 24 },
    { hz: 9630, gain: 0.06, decayMs: 12 },
  ],
  noises: TICK.noises,
};

export const LIGHT_TICK: Recipe = {
  durationMs: 25,
  peak: 0.63,
  drive: 1.4,
  tones: [
    { hz: 1480, gain: 0.8, decayMs: 4 },
    { hz: 2350, gain: 0.6, decayMs: 3.2 },
    { hz: 3720, gain: 0.35, decayMs: 2.2 },
  ],
  noises: [{ hz: 4500, q: 0.8, gain: 1, decayMs: 1.5 }],
};

/** A woodblock is one strong cavity resonance under a few fast, inharmonic modes of the wood. */
export const HIGH_BLOCK: Recipe = {
  durationMs: 80,
  peak: 0.7,
  drive: 1.3,
  tones: [
    { hz: 1180, gain: 1, decayMs: 13 },
    { hz: 1790, gain: 0.3, decayMs: 6 },
    { hz: 3040, gain: 0.3, decayMs: 4 },
  ],
  noises: [{ hz: 3000, q: 1, gain: 0.9, decayMs: 1.5 }],
};

export const LOW_BLOCK: Recipe = {
  durationMs: 70,
  peak: 0.65,
  drive: 1,
  tones: [
    { hz: 830, gain: 1, decayMs: 12 },
    { hz: 1270, gain: 0.3, decayMs: 6 },
    { hz: 2140, gain: 0.3, decayMs: 4 },
  ],
  noises: [{ hz: 2400, q: 1, gain: 0.9, decayMs: 1.5 }],
};

export const MUTED_BLOCK: Recipe = {
  durationMs: 35,
  peak: 0.62,
  drive: 1.3,
  tones: [
    { hz: 990, gain: 1, decayMs: 5.5 },
    { hz: 1510, gain: 0.3, decayMs: 3.5 },
    { hz: 2550, gain: 0.25, decayMs: 2.5 },
  ],
  noises: [{ hz: 2600, q: 1, gain: 0.7, decayMs: 1.2 }],
};

/** A phone speaker cannot play the fundamental, so the shell and the beater carry the beat. */
export const KICK: Recipe = {
  durationMs: 130,
  peak: 0.7,
  drive: 1.2,
  tones: [
    { hz: 62, gain: 0.68, decayMs: 30, sweep: { fromHz: 260, timeMs: 11 } },
    { hz: 540, gain: 0.8, decayMs: 9, sweep: { fromHz: 1500, timeMs: 3 } },
  ],
  noises: [{ hz: 2600, q: 0.9, gain: 3.5, decayMs: 5 }],
};

export const SNARE: Recipe = {
  durationMs: 130,
  peak: 0.58,
  drive: 0.8,
  tones: [
    { hz: 195, gain: 0.5, decayMs: 18, sweep: { fromHz: 260, timeMs: 6 } },
    { hz: 340, gain: 0.3, decayMs: 13 },
  ],
  noises: [
    { hz: 1400, q: 0.9, gain: 1.8, decayMs: 6 },
    { hz: 4200, q: 0.5, gain: 0.9, decayMs: 30 },
  ],
};

export const HI_HAT: Recipe = {
  durationMs: 50,
  peak: 0.37,
  drive: 1.7,
  tones: [
    { hz: 6230, gain: 0.15, decayMs: 9 },
    { hz: 7910, gain: 0.15, decayMs: 9 },
    { hz: 10_340, gain: 0.12, decayMs: 8 },
  ],
  noises: [{ hz: 8800, q: 1.4, gain: 1.8, decayMs: 7.5 }],
};

export const COWBELL: Recipe = {
  durationMs: 150,
  peak: 0.68,
  drive: 1.15,
  tones: [
    { hz: 562, gain: 0.4, decayMs: 28 },
    { hz: 845, gain: 0.6, decayMs: 23 },
    { hz: 1510, gain: 0.35, decayMs: 18 },
    { hz: 2270, gain: 0.3, decayMs: 14 },
    { hz: 3420, gain: 0.2, decayMs: 9 },
  ],
  noises: [{ hz: 3200, q: 1, gain: 0.8, decayMs: 2 }],
};

export const CLAVE: Recipe = {
  durationMs: 70,
  peak: 0.53,
  tones: [
    { hz: 2380, gain: 1, decayMs: 13 },
    { hz: 6150, gain: 0.15, decayMs: 3 },
  ],
  noises: [{ hz: 4000, q: 1, gain: 0.4, decayMs: 0.8 }],
};

export const SHAKER: Recipe = {
  durationMs: 50,
  peak: 0.35,
  drive: 1.8,
  noises: [{ hz: 5800, q: 1.8, gain: 2.4, attackMs: 3, decayMs: 6 }],
};

/** A marimba bar, whose first overtone is two octaves up, under a felt mallet. */
export const HIGH_MALLET: Recipe = {
  durationMs: 130,
  peak: 0.37,
  tones: [
    { hz: 880, gain: 1, attackMs: 2, decayMs: 24 },
    { hz: 3520, gain: 0.06, attackMs: 2, decayMs: 6 },
  ],
};

export const LOW_MALLET: Recipe = {
  durationMs: 110,
  peak: 0.3,
  tones: [
    { hz: 659, gain: 1, attackMs: 2, decayMs: 20 },
    { hz: 2636, gain: 0.06, attackMs: 2, decayMs: 6 },
  ],
};

export const FELT_TAP: Recipe = {
  durationMs: 45,
  peak: 0.35,
  tones: [
    { hz: 659, gain: 1, attackMs: 1.5, decayMs: 7 },
    { hz: 1090, gain: 0.2, attackMs: 1.5, decayMs: 4 },
  ],
};
