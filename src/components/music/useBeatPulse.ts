import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { useDeviceStatus } from '@/shared/device/deviceStatus';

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
          const fade = withTiming(0, { duration: prefersReducedMotion ? 0 : FADE_MS });
          beatIndex.set(beat.beatIndex);
          intensity.set(1);
          // Under reduced motion Reanimated would skip the delay, and the beat would never light.
          intensity.set(withDelay(holdMs, fade, ReduceMotion.Never));
        }),
      [subscribeToBeats, prefersReducedMotion, beatIndex, intensity],
    ),
  );

  return useMemo(() => ({ beatIndex, intensity }), [beatIndex, intensity]);
}
