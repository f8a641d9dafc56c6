import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useDeviceStatus } from '@/shared/device/deviceStatus';

import { startBlink } from '../startBlink';
import type { BeatPulse } from './BeatLight';

const FADE_MS = 150;
const MAX_HOLD_MS = 300;
const HOLD_SHARE_OF_BEAT = 0.4;

type BeatListener = (beat: { beatIndex: number; durationSec: number; isVisible: boolean }) => void;

/** Follows the engine's beats while the screen is focused. */
export function useBeatPulse(subscribeToBeats: (listener: BeatListener) => () => void): BeatPulse {
  const prefersReducedMotion = useDeviceStatus((status) => status.prefersReducedMotion);
  const beatIndex = useSharedValue(0);
  const intensity = useSharedValue(0);

  useFocusEffect(
    useCallback(
      () =>
        subscribeToBeats((beat) => {
          if (!beat.isVisible) return;
          const holdMs = Math.min(MAX_HOLD_MS, beat.durationSec * 1000 * HOLD_SHARE_OF_BEAT);
          beatIndex.set(beat.beatIndex);
          startBlink(intensity, { peak: 1, holdMs, fadeMs: FADE_MS, prefersReducedMotion });
        }),
      [subscribeToBeats, prefersReducedMotion, beatIndex, intensity],
    ),
  );

  return useMemo(() => ({ beatIndex, intensity }), [beatIndex, intensity]);
}
