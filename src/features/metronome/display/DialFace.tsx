import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme/theme';

import { buildTicksPath, DEGREES_PER_BPM, DIAL_VIEW_BOX } from './dialGeometry';

const DISC_RADIUS = 132;
const MINOR_TICKS_PATH = buildTicksPath(360 / DEGREES_PER_BPM, 120, 126);
const MAJOR_TICKS_PATH = buildTicksPath(12, 116, 126);
const POINTER_PATH = buildTicksPath(1, 112, 126);

const Disc = memo(function Disc(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX} strokeLinecap="round">
      <Circle r={DISC_RADIUS} fill={colors.surface} />
      <Path d={MINOR_TICKS_PATH} stroke={colors.line} strokeWidth={1.5} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.idle} strokeWidth={1.5} />
      <Path d={POINTER_PATH} stroke={colors.brass} strokeWidth={4} />
    </Svg>
  );
});

/** The disc inside the ring, turned to the tempo. It fills its square parent. */
export function DialFace({ bpm }: { bpm: number }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.face]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ rotate: `${bpm * DEGREES_PER_BPM}deg` }] },
        ]}
      >
        <Disc />
      </View>
    </View>
  );
}

// The corners of the turned square must not make the parent scroll.
const styles = StyleSheet.create({ face: { overflow: 'hidden', pointerEvents: 'none' } });
