import { expect, test } from 'vitest';

import { createTapTempo } from './tapTempo';

function tapIntervals(intervalsMs) {
  const registerTap = createTapTempo();
  let timeMs = 5000;
  return [0, ...intervalsMs].map((intervalMs) => registerTap((timeMs += intervalMs))).at(-1);
}

test.each([
  ['gives no tempo for one tap', [], null],
  ['gives a tempo from the second tap', [600], 100],
  ['averages uneven intervals', [480, 520, 490, 510], 120],
  ['uses only the last four intervals', [1500, 500, 500, 500, 500], 120],
  ['rounds to a tenth', [453], 132.5],
  ['clamps fast taps to 300', [100], 300],
  ['clamps two taps with one timestamp to 300', [0], 300],
  ['accepts an interval of exactly 2 s', [2000], 30],
  ['gives no tempo after a pause of over 2 s', [500, 2001], null],
  ['forgets the intervals before a pause', [500, 2001, 1000], 60],
])('tap tempo %s', (_description, intervalsMs, expectedBpm) => {
  expect(tapIntervals(intervalsMs)).toBe(expectedBpm);
});
