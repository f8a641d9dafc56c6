import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BeatLight, type BeatPulse } from '@/components/music/BeatLight';
import type { BeatLevel } from '@/shared/music/clickSettings';
import { useTheme } from '@/shared/theme/theme';

import { useSoundingClick } from '../useSoundingClick';
import { buildArcPath, DIAL_CANVAS_SIZE, DIAL_VIEW_BOX, getPointOnCircle } from './dialGeometry';

const RING_RADIUS = 153;
const RING_MARGIN = DIAL_CANVAS_SIZE / 2 - RING_RADIUS;
const ARC_INSET_DEG = 5;
const STROKE_WIDTHS: Record<BeatLevel, number> = { accent: 16, normal: 9, ghost: 4, mute: 3.5 };
const MUTE_DASH_PATTERN = [0.1, 10];

interface ArcShape {
  level: BeatLevel;
  sweepDeg: number;
}

function BeatArc({
  level,
  sweepDeg,
  middleDeg,
  color,
}: ArcShape & { middleDeg: number; color: string }): ReactNode {
  const halfSweepDeg = sweepDeg / 2 - ARC_INSET_DEG;
  return (
    <Path
      d={buildArcPath(RING_RADIUS, middleDeg - halfSweepDeg, middleDeg + halfSweepDeg)}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTHS[level]}
      strokeLinecap="round"
      strokeDasharray={level === 'mute' ? MUTE_DASH_PATTERN : undefined}
    />
  );
}

/** An arc at the top of the ring, cropped to its bounds, since Android backs each SVG with a bitmap. */
function LitArc({ level, sweepDeg }: ArcShape): ReactNode {
  const { colors } = useTheme();
  const width = 2 * (getPointOnCircle(RING_RADIUS, Math.min(sweepDeg / 2, 90)).x + RING_MARGIN);
  const height = RING_RADIUS + getPointOnCircle(RING_RADIUS, sweepDeg / 2).y + 2 * RING_MARGIN;
  return (
    <View style={{ width: `${(100 * width) / DIAL_CANVAS_SIZE}%`, aspectRatio: width / height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-width / 2} ${-DIAL_CANVAS_SIZE / 2} ${width} ${height}`}
      >
        <BeatArc level={level} sweepDeg={sweepDeg} middleDeg={0} color={colors.brass} />
      </Svg>
    </View>
  );
}

/** One arc for each beat, as thick as the beat is loud. It fills its square parent. */
export const BeatRing = memo(function BeatRing({ pulse }: { pulse: BeatPulse }): ReactNode {
  const { colors } = useTheme();
  const accents = useSoundingClick((click) => click.accents);
  const sweepDeg = 360 / accents.length;
  const arcs = accents.map((level, beatIndex) => ({
    level,
    middleDeg: (beatIndex + 0.5) * sweepDeg,
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
        {arcs.map((arc, beatIndex) => (
          <BeatArc key={beatIndex} {...arc} sweepDeg={sweepDeg} color={colors.idle} />
        ))}
      </Svg>
      {arcs.map(({ level, middleDeg }, beatIndex) => (
        <BeatLight
          key={beatIndex}
          pulse={pulse}
          beatIndex={beatIndex}
          style={[styles.light, { transform: [{ rotate: `${middleDeg}deg` }] }]}
        >
          <LitArc level={level} sweepDeg={sweepDeg} />
        </BeatLight>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { overflow: 'hidden', pointerEvents: 'none' },
  light: { alignItems: 'center' },
});
