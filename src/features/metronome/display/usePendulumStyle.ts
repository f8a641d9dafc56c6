import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { usePlayback, usePlaybackState } from '@/features/playback';

const AMPLITUDE_DEG = 24;
const RETURN_TO_REST_MS = 250;

/** Rotates the arm so that it is at one end as each beat sounds. */
export function usePendulumStyle(): AnimatedStyle<ViewStyle> {
  const { subscribeToBeats } = usePlayback();
  const isStopped = usePlaybackState((state) => state.status === 'stopped');
  const phaseBeats = useSharedValue(0);
  const amplitudeDeg = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      function returnToRest(): void {
        amplitudeDeg.set(withTiming(0, { duration: RETURN_TO_REST_MS }));
      }
      if (isStopped) return returnToRest();

      return subscribeToBeats(({ isVisible, sequenceNumber, durationSec, delaySec }) => {
        if (!isVisible) return returnToRest();
        const remainingMs = Math.max(0, durationSec - delaySec) * 1000;
        amplitudeDeg.set(AMPLITUDE_DEG);
        phaseBeats.set(sequenceNumber + delaySec / durationSec);
        phaseBeats.set(
          withTiming(sequenceNumber + 1, { duration: remainingMs, easing: Easing.linear }),
        );
      });
    }, [isStopped, subscribeToBeats, phaseBeats, amplitudeDeg]),
  );

  return useAnimatedStyle(() => {
    const angleDeg = amplitudeDeg.get() * Math.cos(Math.PI * phaseBeats.get());
    return { transform: [{ rotate: `${angleDeg.toFixed(2)}deg` }] };
  });
}
