import type { PlaybackStore } from '@/features/playback';
import type { PremiumStore } from '@/features/premium';
import type { DeviceStatusStore } from '@/shared/device/deviceStatus';
import type { Settings } from '@/shared/settings/settings';
import type { SettingsStore } from '@/shared/settings/settingsStore';
import { createRequiredContext } from '@/shared/store/createRequiredContext';

import {
  FLASH_RATE_LIMIT,
  HAPTICS_RATE_LIMIT,
  isUnderRateLimit,
  shouldCueBeat,
  type RateLimit,
} from './cueRateLimit';

export type HapticStrength = Exclude<Settings['haptics'], 'off'>;
export type FlashColor = Exclude<Settings['flashColor'], 'off'>;

type CueListener<Setting> = (cue: { setting: Setting; isAccent: boolean }) => void;

/** Decides when one kind of cue fires. Its listeners only produce the pulse or the flash. */
interface CueEmitter<Setting> {
  /** Returns the unsubscribe function. */
  subscribeToCues: (listener: CueListener<Setting>) => () => void;
  /** Fires one cue with the current setting. It counts toward the same rate limit as beats. */
  previewCue: () => void;
}

export interface Cues {
  haptics: CueEmitter<HapticStrength>;
  flash: CueEmitter<FlashColor>;
}

interface CueDependencies {
  playback: PlaybackStore;
  settings: SettingsStore;
  premium: PremiumStore;
  deviceStatus: DeviceStatusStore;
}

function createCueEmitter<Setting>(
  { playback, settings, premium, deviceStatus }: CueDependencies,
  limit: RateLimit,
  selectSetting: (settings: Settings) => Setting | 'off',
): CueEmitter<Setting> {
  const listeners = new Set<CueListener<Setting>>();
  let cueTimesMs: number[] = [];

  function getCueAgesSec(): number[] {
    return cueTimesMs.map((timeMs) => (performance.now() - timeMs) / 1000);
  }

  function emitCue(isAccent: boolean): void {
    const setting = selectSetting(settings.getState());
    const isAllowed = premium.getState().isPremium && deviceStatus.getState().isForeground;
    if (setting === 'off' || !isAllowed) return;

    listeners.forEach((listener) => listener({ setting, isAccent }));
    cueTimesMs = [...cueTimesMs, performance.now()].slice(-limit.maxCount);
  }

  playback.subscribeToBeats((beat) => {
    if (shouldCueBeat(beat, getCueAgesSec(), limit)) emitCue(beat.level === 'accent');
  });

  return {
    subscribeToCues(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    previewCue() {
      if (isUnderRateLimit(getCueAgesSec(), limit)) emitCue(true);
    },
  };
}

export function createCues(dependencies: CueDependencies): Cues {
  return {
    haptics: createCueEmitter(dependencies, HAPTICS_RATE_LIMIT, (settings) => settings.haptics),
    flash: createCueEmitter(dependencies, FLASH_RATE_LIMIT, (settings) => settings.flashColor),
  };
}

export const [CuesContext, useCues] = createRequiredContext<Cues>('Cues');
