import type { FlashColor } from './cues';

export const FLASH_COLOR_VALUES: Record<FlashColor, string> = {
  white: '#FFFFFF',
  red: '#F2453D',
  green: '#22B861',
  blue: '#2F80F5',
  amber: '#FFA000',
};
