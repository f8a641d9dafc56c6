import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBeatPulse } from '@/components/music/useBeatPulse';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlayback } from '@/features/playback';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

/** Blinks on every beat event, and so with the latency offset applied. */
export function LatencyLight(): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { intensity } = useBeatPulse(usePlayback().subscribeToBeats);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));

  return (
    <View style={[styles.light, isShort ? styles.small : styles.large]}>
      <Animated.View style={[styles.lit, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  light: {
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.full,
    borderColor: colors.idle,
  },
  small: { width: 72, height: 72 },
  large: { width: 136, height: 136, marginVertical: SPACING.lg },
  lit: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.brass },
}));
