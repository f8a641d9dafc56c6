// Draws the icon, adaptive icon, splash images and favicon in assets/ from the Barline mark.
import { chromium } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '@/shared/theme/tokens';

import { getChromiumLaunchOptions } from '../test/browser/support/preview';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The mark's height as a fraction of the image's. */
  markHeightRatio: number;
  markColor: string;
  background?: { color: string; cornerRadiusRatio: number };
}

const MARK_HEIGHT = 22;
/** The thick bar outweighs the dots, so the optical centre is left of the geometric one. */
const MARK_CENTER_X = 8.6;
const MARK_SHAPES = `
  <rect width="5" height="22" rx="1"/><rect x="8" width="2" height="22" rx="1"/>
  <circle cx="16" cy="7" r="2.4"/><circle cx="16" cy="15" r="2.4"/>`;

/** Android may crop an adaptive icon to a circle of 61% of its width. */
const ANDROID_SAFE_HEIGHT_RATIO = 0.36;

const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markHeightRatio: 0.56,
    markColor: DARK_COLORS.brass,
    background: { color: DARK_COLORS.background, cornerRadiusRatio: 0 },
  },
  {
    fileName: 'favicon.png',
    sizePx: 96,
    markHeightRatio: 0.68,
    markColor: DARK_COLORS.brass,
    background: { color: DARK_COLORS.background, cornerRadiusRatio: 0.22 },
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    markHeightRatio: ANDROID_SAFE_HEIGHT_RATIO,
    markColor: DARK_COLORS.brass,
  },
  {
    fileName: 'splash-dark.png',
    sizePx: 1024,
    markHeightRatio: 0.5,
    markColor: DARK_COLORS.brassText,
  },
  {
    fileName: 'splash-light.png',
    sizePx: 1024,
    markHeightRatio: 0.5,
    markColor: LIGHT_COLORS.brassText,
  },
];

function createSvg({ sizePx, markHeightRatio, markColor, background }: IconSpec): string {
  const scale = markHeightRatio / MARK_HEIGHT;
  const transform = `translate(0.5 0.5) scale(${scale}) translate(${-MARK_CENTER_X} ${-MARK_HEIGHT / 2})`;
  const backgroundShape = background
    ? `<rect width="1" height="1" rx="${background.cornerRadiusRatio}" fill="${background.color}"/>`
    : '';
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 1 1">
    ${backgroundShape}<g fill="${markColor}" transform="${transform}">${MARK_SHAPES}</g></svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(createSvg(icon));
    await page.locator('svg').screenshot({ path: `assets/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
