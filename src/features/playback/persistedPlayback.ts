import { boolean, object } from 'yup';

import { DEFAULT_CLICK_SETTINGS, type ClickSettings } from '@/shared/music/clickSettings';
import {
  AUTO_STOP_MODES,
  DEFAULT_PRACTICE_CONFIG,
  PRACTICE_RANGES,
  type PracticeConfig,
} from '@/shared/music/practiceConfig';
import { clickSettingsSchema } from '@/shared/records/clickSchemas';
import { createEnumSchema, createIntegerSchema } from '@/shared/records/fieldSchemas';
import type { PersistedState } from '@/shared/storage/persistedState';

export const PERSISTED_CLICK: PersistedState<ClickSettings> = {
  key: 'click',
  schema: clickSettingsSchema,
  defaults: DEFAULT_CLICK_SETTINGS,
};

export const PERSISTED_PRACTICE: PersistedState<PracticeConfig> = {
  key: 'practice',
  schema: object({
    countInEnabled: boolean().required(),
    countInBars: createIntegerSchema(PRACTICE_RANGES.countInBars),
    silentBarsEnabled: boolean().required(),
    playBars: createIntegerSchema(PRACTICE_RANGES.playBars),
    restBars: createIntegerSchema(PRACTICE_RANGES.restBars),
    hideCuesInRests: boolean().required(),
    dropPercent: createIntegerSchema(PRACTICE_RANGES.dropPercent),
    autoStopMode: createEnumSchema(AUTO_STOP_MODES),
    stopAfterBars: createIntegerSchema(PRACTICE_RANGES.stopAfterBars),
    stopAfterMinutes: createIntegerSchema(PRACTICE_RANGES.stopAfterMinutes),
  }),
  defaults: DEFAULT_PRACTICE_CONFIG,
};
