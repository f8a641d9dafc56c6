import { describe, expect, test } from 'vitest';

import { DARK_COLORS, LIGHT_COLORS } from './tokens';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getRelativeLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const COLOR_PAIRS = [
  ['onBrass', 'brass'],
  ...['text', 'muted', 'brassText', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'raised'].map((background) => [foreground, background]),
  ),
];

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(5);
  });
});
