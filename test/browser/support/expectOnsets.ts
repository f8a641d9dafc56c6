import { expect } from '@playwright/test';

/** Lists `count` times from 0, `intervalSec` apart. */
export function listGridTimes(count: number, intervalSec: number): number[] {
  return Array.from({ length: count }, (_, index) => index * intervalSec);
}

/** Asserts one onset within one sample of each expected time, measured from the first onset. */
export function expectOnsetsAt(frames: number[], sampleRate: number, timesSec: number[]): void {
  const errorsInSamples = timesSec.map((timeSec, index) =>
    Math.abs(frames[index] - frames[0] - timeSec * sampleRate),
  );
  expect(frames.length, 'onset count').toBe(timesSec.length);
  expect(Math.max(...errorsInSamples), 'largest error in samples').toBeLessThanOrEqual(1);
}
