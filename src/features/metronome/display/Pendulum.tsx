import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { MAX_BPM, MIN_BPM } from '@/shared/music/tempo';
import { useTheme } from '@/shared/theme/theme';

import { usePendulumStyle } from './usePendulumStyle';

// The origin of the drawing is the arm's pivot, 80% of the way down.
const VIEW_BOX = '-120 -192 240 240';
const PIVOT = '50% 80%';
const BODY_PATH = 'M-12-184h24q8 0 10 8l49 204q2 14-11 14h-120q-13 0-11-14l49-204q2-8 10-8z';
const BASE_PATH = 'M-64.5 0h129l6.5 28q2 14-11 14h-120q-13 0-11-14z';
const SCALE_PATH = Array.from({ length: 9 }, (_, index) => {
  const halfWidth = index % 2 === 0 ? 10 : 5;
  return `M${-halfWidth} ${index * 16 - 156}h${halfWidth * 2}`;
}).join('');
const ARM_PATH = 'M0 0v-178';
const WEIGHT_PATH = 'M-17-15h34l-5 30h-24z';
const SLOWEST_WEIGHT_Y = -152;
const FASTEST_WEIGHT_Y = -40;

/** A mechanical metronome whose weight sits lower at a faster tempo. It fills its square parent. */
export function Pendulum({ bpm }: { bpm: number }): ReactNode {
  const { colors, isDark } = useTheme();
  const armStyle = usePendulumStyle();
  const tempoShare = (bpm - MIN_BPM) / (MAX_BPM - MIN_BPM);
  const weightY = SLOWEST_WEIGHT_Y + (FASTEST_WEIGHT_Y - SLOWEST_WEIGHT_Y) * tempoShare;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pendulum]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={BODY_PATH} fill={colors.surface} stroke={colors.line} strokeWidth={1.5} />
        <Path d={SCALE_PATH} stroke={colors.line} strokeWidth={2} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, styles.arm, armStyle]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={ARM_PATH} stroke={colors.text} strokeWidth={4} />
          <Path
            d={WEIGHT_PATH}
            transform={`translate(0 ${weightY})`}
            fill={colors.brass}
            stroke={colors.brass}
            strokeWidth={4}
          />
        </Svg>
      </Animated.View>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path d={BASE_PATH} fill={isDark ? colors.idle : colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pendulum: { overflow: 'hidden', pointerEvents: 'none' },
  arm: { transformOrigin: PIVOT },
});
