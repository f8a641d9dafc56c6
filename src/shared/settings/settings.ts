import { boolean, object } from 'yup';

import { LANGUAGES, type Language } from '../i18n/languages';
import { createEnumSchema, createIntegerSchema } from '../records/fieldSchemas';
import type { PersistedState } from '../storage/persistedState';

export const VISUALS = ['circle', 'pendulum'] as const;
export const HAPTIC_STRENGTHS = ['off', 'light', 'medium', 'heavy'] as const;
export const FLASH_COLORS = ['off', 'white', 'red', 'green', 'blue', 'amber'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const VOLUME_PERCENT_RANGE = { min: 0, max: 100 };
export const LATENCY_OFFSET_MS_RANGE = { min: 0, max: 400 };

export interface Settings {
  visual: (typeof VISUALS)[number];
  haptics: (typeof HAPTIC_STRENGTHS)[number];
  flashColor: (typeof FLASH_COLORS)[number];
  theme: (typeof THEME_PREFERENCES)[number];
  language: Language | 'system';
  syncEnabled: boolean;
  volumePercent: number;
  /** Delays the display, haptics and flash to match a slow audio output. */
  latencyOffsetMs: number;
  playOverOtherApps: boolean;
  diagnosticsEnabled: boolean;
}

export const PERSISTED_SETTINGS: PersistedState<Settings> = {
  key: 'settings',
  schema: object({
    visual: createEnumSchema(VISUALS),
    haptics: createEnumSchema(HAPTIC_STRENGTHS),
    flashColor: createEnumSchema(FLASH_COLORS),
    theme: createEnumSchema(THEME_PREFERENCES),
    language: createEnumSchema([...LANGUAGES, 'system']),
    syncEnabled: boolean().required(),
    volumePercent: createIntegerSchema(VOLUME_PERCENT_RANGE),
    latencyOffsetMs: createIntegerSchema(LATENCY_OFFSET_MS_RANGE),
    playOverOtherApps: boolean().required(),
    diagnosticsEnabled: boolean().required(),
  }),
  defaults: {
    visual: 'circle',
    haptics: 'off',
    flashColor: 'off',
    theme: 'system',
    language: 'system',
    syncEnabled: false,
    volumePercent: 100,
    latencyOffsetMs: 0,
    playOverOtherApps: false,
    diagnosticsEnabled: true,
  },
};
