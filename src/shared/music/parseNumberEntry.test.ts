import { expect, test } from 'vitest';

import { parseNumberEntry } from './parseNumberEntry';

const readTempo = (text) => parseNumberEntry(text, { min: 20, max: 300, fractionDigits: 1 }, 120);

test.each(['92.5', '92,5', ' 92.5 bpm', '92.5BPM', '９２．５', '９２。５', '92.46'])(
  'reads %j as 92.5',
  (text) => {
    expect(readTempo(text)).toEqual({ value: 92.5, isValid: true });
  },
);

test.each([
  ['350', 300],
  ['19.9', 20],
  ['-80', 20],
])('clamps %j to %d and reports it', (text, expectedValue) => {
  expect(readTempo(text)).toEqual({ value: expectedValue, isValid: false });
});

test.each(['', ' ', 'fast', '1e2', '0x50', '9 2', '1.2.3', '9'.repeat(1000)])(
  'keeps the fallback for unreadable text %#',
  (text) => {
    expect(readTempo(text)).toEqual({ value: 120, isValid: false });
  },
);
