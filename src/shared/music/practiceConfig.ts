export const PRACTICE_RANGES = {
  countInBars: { min: 1, max: 4 },
  playBars: { min: 1, max: 16 },
  restBars: { min: 1, max: 16 },
  dropPercent: { min: 0, max: 90 },
  stopAfterBars: { min: 1, max: 999 },
  stopAfterMinutes: { min: 1, max: 180 },
} as const;

export const AUTO_STOP_MODES = ['off', 'bars', 'minutes'] as const;
export type AutoStopMode = (typeof AUTO_STOP_MODES)[number];

/** A tool that is switched off keeps its numbers. */
export interface PracticeConfig {
  countInEnabled: boolean;
  countInBars: number;
  silentBarsEnabled: boolean;
  playBars: number;
  restBars: number;
  /** Hides the beat display, haptics and flash during silent bars. */
  hideCuesInRests: boolean;
  /** The probability that a beat is dropped, in percent. 0 is off. */
  dropPercent: number;
  autoStopMode: AutoStopMode;
  stopAfterBars: number;
  stopAfterMinutes: number;
}

export const DEFAULT_PRACTICE_CONFIG: PracticeConfig = {
  countInEnabled: false,
  countInBars: 1,
  silentBarsEnabled: false,
  playBars: 3,
  restBars: 1,
  hideCuesInRests: false,
  dropPercent: 0,
  autoStopMode: 'off',
  stopAfterBars: 32,
  stopAfterMinutes: 10,
};

export function hasActivePracticeTool(practice: PracticeConfig): boolean {
  const { countInEnabled, silentBarsEnabled, dropPercent, autoStopMode } = practice;
  return countInEnabled || silentBarsEnabled || dropPercent > 0 || autoStopMode !== 'off';
}
