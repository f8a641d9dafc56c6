import { useState } from 'react';

import type * as native from './useFontScale';

const DEFAULT_ROOT_FONT_SIZE_PX = 16;

function readFontScale(): number {
  return (
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE_PX
  );
}

/** A browser applies the user's text size setting to the root element. */
export const useFontScale: typeof native.useFontScale = () => useState(readFontScale)[0];
