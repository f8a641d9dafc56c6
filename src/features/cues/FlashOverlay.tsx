import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { startBlink } from '@/components/startBlink';
import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { useSettingsState } from '@/shared/settings/settingsStore';
import { useTheme } from '@/shared/theme/theme';

import { useCues } from './cues';
import { FLASH_COLOR_VALUES } from './flashColors';

const HOLD_MS = 60;
const FADE_MS = 110;
const UNACCENTED_OPACITY = 0.65;

/** Tints and frames the whole window on each flash cue. Touches pass through it. */
export function FlashOverlay(): ReactNode {
  const { flash } = useCues();
  const { isDark, colors } = useTheme();
  const flashColor = useSettingsState((settings) => settings.flashColor);
  const prefersReducedMotion = useDeviceStatus((status) => status.prefersReducedMotion);
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      flash.subscribeToCues(({ isAccent }) => {
        const peak = isAccent ? 1 : UNACCENTED_OPACITY;
        startBlink(opacity, { peak, holdMs: HOLD_MS, fadeMs: FADE_MS, prefersReducedMotion });
      }),
    [flash, opacity, prefersReducedMotion],
  );

  if (flashColor === 'off') return null;
  const backgroundColor = FLASH_COLOR_VALUES[flashColor];
  // White has almost no contrast with the light theme, so there its frame is dark.
  const borderColor = flashColor === 'white' && !isDark ? colors.text : backgroundColor;

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.frame, { borderColor }, animatedStyle]}
    >
      <View style={[styles.tint, { backgroundColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 12, pointerEvents: 'none' },
  tint: { flex: 1, opacity: 0.7 },
});
