import { expect, test } from 'vitest';

import { createFormatters } from './createFormatters';

test.each([
  ['en', 132.5, '132.5'],
  ['de', 132.5, '132,5'],
  ['de', 120, '120'],
])('%s formats the tempo %d as %s', (language, bpm, expectedText) => {
  expect(createFormatters(language).formatBpm(bpm)).toBe(expectedText);
});

test.each([
  ['en', '58%'],
  ['de', '58\u00a0%'],
  ['tr', '%58'],
])('%s formats 58 percent as %s', (language, expectedText) => {
  expect(createFormatters(language).formatPercent(58)).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [245, '4:05'],
  [3845, '1:04:05'],
])('%d s is formatted as %s', (durationSec, expectedText) => {
  expect(createFormatters('en').formatDuration(durationSec)).toBe(expectedText);
});
