import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme/theme';
import type { ColorName } from '@/shared/theme/tokens';

import { WAVEFORM_WIDTH, WaveformSlot } from './WaveformSlot';

const HEIGHT = 36;
const LINE_WIDTH = 2;

interface WaveformProps {
  /** Levels from 0 to 1. */
  peaks: readonly number[];
  color: ColorName;
}

export function Waveform({ peaks, color }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const lineSpacing = WAVEFORM_WIDTH / peaks.length;
  // The square root keeps a quiet tail visible.
  const lineHeights = peaks.map((peak) => Math.sqrt(peak) * HEIGHT);
  const path = lineHeights
    .map((height, index) => `M${(index + 0.5) * lineSpacing} ${(HEIGHT - height) / 2}v${height}`)
    .join('');
  return (
    <WaveformSlot>
      <Svg width={WAVEFORM_WIDTH} height={HEIGHT}>
        <Path d={path} stroke={colors[color]} strokeWidth={LINE_WIDTH} strokeLinecap="round" />
      </Svg>
    </WaveformSlot>
  );
}
