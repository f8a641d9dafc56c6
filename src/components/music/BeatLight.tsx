import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

/** The beat being played, as animated values, so that a beat never causes a React render. */
export interface BeatPulse {
  beatIndex: SharedValue<number>;
  /** 1 as the beat sounds, fading to 0. */
  intensity: SharedValue<number>;
}

interface BeatLightProps {
  pulse: BeatPulse;
  beatIndex: number;
  style?: StyleProp<ViewStyle>;
}

/** Covers its parent with the lit look of a beat while that beat sounds. */
export function BeatLight({
  pulse,
  beatIndex,
  style,
  children,
}: PropsWithChildren<BeatLightProps>): ReactNode {
  const { beatIndex: litBeatIndex, intensity } = pulse;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: litBeatIndex.get() === beatIndex ? intensity.get() : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.light, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ light: { pointerEvents: 'none' } });
