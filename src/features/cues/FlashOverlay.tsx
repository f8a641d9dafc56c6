import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useSettingsState } from '@/shared/settings/settingsStore';

import { useCues } from './cues';
import { FLASH_COLOR_VALUES } from './flashColors';

const HOLD_MS = 60;
const FADE_MS = 110;
const UNACCENTED_OPACITY = 0.65;

/** Covers the app with the flash colour on each flash cue. Touches pass through it. */
export function FlashOverlay(): ReactElement {
  const { flash } = useCues();
  const flashColor = useSettingsState((settings) => settings.flashColor);
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      flash.subscribeToCues((_color, isAccent) => {
        // Reduced motion removes the fade. It must keep the hold, or no frame would show the flash.
        const fade = withTiming(0, { duration: FADE_MS, reduceMotion: ReduceMotion.System });
        opacity.set(isAccent ? 1 : UNACCENTED_OPACITY);
        opacity.set(withDelay(HOLD_MS, fade, ReduceMotion.Never));
      }),
    [flash, opacity],
  );

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, animatedStyle]}>
      {flashColor !== 'off' && (
        <View style={[styles.fill, { backgroundColor: FLASH_COLOR_VALUES[flashColor] }]} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  fill: { flex: 1, opacity: 0.7 },
});
