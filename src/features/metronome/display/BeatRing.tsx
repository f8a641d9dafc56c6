import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BeatLight, type BeatPulse } from '@/components/music/BeatLight';
import type { BeatLevel } from '@/shared/music/clickSettings';
import { useTheme } from '@/shared/theme/theme';

import { useSoundingClick } from '../useSoundingClick';
import { buildArcPath, DIAL_VIEW_BOX } from './dialGeometry';

const RING_RADIUS = 153;
const ARC_INSET_DEG = 5;
const STROKE_WIDTHS: Record<BeatLevel, number> = { accent: 16, normal: 9, ghost: 4, mute: 3.5 };
const MUTE_DASH_PATTERN = [0.1, 10];

interface BeatArcProps {
  beatIndex: number;
  beatCount: number;
  level: BeatLevel;
  color: string;
}

function BeatArc({ beatIndex, beatCount, level, color }: BeatArcProps): ReactNode {
  const sweepDeg = 360 / beatCount;
  const startDeg = beatIndex * sweepDeg;
  return (
    <Path
      d={buildArcPath(RING_RADIUS, startDeg + ARC_INSET_DEG, startDeg + sweepDeg - ARC_INSET_DEG)}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTHS[level]}
      strokeLinecap="round"
      strokeDasharray={level === 'mute' ? MUTE_DASH_PATTERN : undefined}
    />
  );
}

/** One arc for each beat, as thick as the beat is loud. It fills its square parent. */
export const BeatRing = memo(function BeatRing({ pulse }: { pulse: BeatPulse }): ReactNode {
  const { colors } = useTheme();
  const accents = useSoundingClick((click) => click.accents);
  const arcs = accents.map((level, beatIndex) => ({ level, beatIndex, beatCount: accents.length }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
        {arcs.map((arc) => (
          <BeatArc key={arc.beatIndex} {...arc} color={colors.idle} />
        ))}
      </Svg>
      {arcs.map((arc) => (
        <BeatLight key={arc.beatIndex} pulse={pulse} beatIndex={arc.beatIndex}>
          <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
            <BeatArc {...arc} color={colors.brass} />
          </Svg>
        </BeatLight>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ ring: { pointerEvents: 'none' } });
