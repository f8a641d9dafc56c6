type Coefficients = [number, number, number];

function applyBiquad(
  samples: Float32Array,
  [b0, b1, b2]: Coefficients,
  [a0, a1, a2]: Coefficients,
): Float32Array {
  let delay1 = 0;
  let delay2 = 0;
  return samples.map((input) => {
    const output = (b0 * input + delay1) / a0;
    delay1 = b1 * input - a1 * output + delay2;
    delay2 = b2 * input - a2 * output;
    return output;
  });
}

function getDenominator(warpedFrequency: number, q: number): Coefficients {
  const square = warpedFrequency ** 2;
  return [1 + warpedFrequency / q + square, 2 * (square - 1), 1 - warpedFrequency / q + square];
}

function applyHighPass(
  samples: Float32Array,
  hz: number,
  q: number,
  sampleRate: number,
): Float32Array {
  return applyBiquad(samples, [1, -2, 1], getDenominator(Math.tan((Math.PI * hz) / sampleRate), q));
}

/** Models a phone speaker as a fourth-order Butterworth high-pass at 400 Hz. */
export function applyPhoneSpeaker(samples: Float32Array, sampleRate: number): Float32Array {
  const firstStage = applyHighPass(samples, 400, 0.5412, sampleRate);
  return applyHighPass(firstStage, 400, 1.3066, sampleRate);
}

/** The K-weighting of ITU-R BS.1770: a 4 dB high shelf, then a high-pass at 38 Hz. */
export function applyKWeighting(samples: Float32Array, sampleRate: number): Float32Array {
  const warpedFrequency = Math.tan((Math.PI * 1682) / sampleRate);
  const square = warpedFrequency ** 2;
  const shelfGain = 10 ** (4 / 20);
  const slope = Math.sqrt(2 * shelfGain) * warpedFrequency;
  const shelved = applyBiquad(
    samples,
    [shelfGain + slope + square, 2 * (square - shelfGain), shelfGain - slope + square],
    getDenominator(warpedFrequency, Math.SQRT1_2),
  );
  return applyHighPass(shelved, 38.1, 0.5, sampleRate);
}
