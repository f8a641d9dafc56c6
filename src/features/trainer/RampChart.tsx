import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { useMeasuredSize } from '@/components/useMeasuredSize';
import { useTheme } from '@/shared/theme/theme';

import type { RampPoint } from './rampProgress';

const MARKER_RADIUS = 7;
/** The height of the shaded area under the slowest tempo. */
const BASE_HEIGHT = 16;

interface RampChartProps {
  points: readonly RampPoint[];
  currentPoint: RampPoint;
  height: number;
}

/** Tempo against time: solid and shaded up to `currentPoint`, dashed after it. */
export function RampChart({ points, currentPoint, height }: RampChartProps): ReactNode {
  const { colors } = useTheme();
  const { size, onLayout } = useMeasuredSize();

  const durationSec = Math.max(...points.map((point) => point.timeSec));
  const minBpm = Math.min(...points.map((point) => point.bpm));
  const maxBpm = Math.max(...points.map((point) => point.bpm));
  const plotWidth = (size?.width ?? 0) - 2 * MARKER_RADIUS;
  const plotHeight = height - MARKER_RADIUS - BASE_HEIGHT;
  const getX = ({ timeSec }: RampPoint): number =>
    MARKER_RADIUS + (timeSec / durationSec) * plotWidth;
  const getY = ({ bpm }: RampPoint): number =>
    MARKER_RADIUS + ((maxBpm - bpm) / (maxBpm - minBpm)) * plotHeight;
  const formatLine = (corners: RampPoint[]): string =>
    [...corners, currentPoint].map((point) => `${getX(point)},${getY(point)}`).join(' ');

  const playedLine = formatLine(points.filter(({ timeSec }) => timeSec <= currentPoint.timeSec));
  // Drawn from the target backwards, so that the dashes stay still as the marker moves.
  const remainingLine = formatLine(
    points.filter(({ timeSec }) => timeSec > currentPoint.timeSec).reverse(),
  );

  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {size && (
        <Svg
          width={size.width}
          height={height}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Polygon
            points={`${MARKER_RADIUS},${height} ${playedLine} ${getX(currentPoint)},${height}`}
            fill={colors.brass}
            fillOpacity={0.16}
          />
          <Polyline
            points={remainingLine}
            stroke={colors.idle}
            strokeWidth={2}
            strokeDasharray="2 6"
          />
          <Polyline points={playedLine} stroke={colors.brassText} strokeWidth={3} />
          <Circle
            cx={getX(currentPoint)}
            cy={getY(currentPoint)}
            r={MARKER_RADIUS}
            fill={colors.brassText}
          />
        </Svg>
      )}
    </View>
  );
}
