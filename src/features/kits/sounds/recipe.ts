/** A linear attack, a hold at `gain`, then an exponential decay. */
export interface Envelope {
  gain: number;
  attackMs?: number;
  holdMs?: number;
  /** The time in which the amplitude falls to 1/e. */
  decayMs: number;
}

/** A sine wave: one resonance of a struck object, or one harmonic of a beep. */
export interface ToneLayer extends Envelope {
  hz: number;
  /** Glides exponentially from `fromHz` to `hz`, with the time constant `timeMs`. */
  sweep?: { fromHz: number; timeMs: number };
}

/** White noise through a band-pass filter that is centred on `hz`, with quality factor `q`. */
export interface NoiseLayer extends Envelope {
  hz: number;
  q: number;
}

export interface Recipe {
  durationMs: number;
  /** The largest absolute sample of the finished sound. */
  peak: number;
  /** Gain into a soft clipper, which makes a short sound louder at the same `peak`. */
  drive?: number;
  tones?: readonly ToneLayer[];
  noises?: readonly NoiseLayer[];
}
