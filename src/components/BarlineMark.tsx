import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/shared/theme/theme';

/** The start-repeat sign. */
export function BarlineMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={(size * 19) / 22}
      height={size}
      viewBox="0 0 19 22"
      fill={colors.brassText}
    >
      <Rect width={5} height={22} rx={1} />
      <Rect x={8} width={2} height={22} rx={1} />
      <Circle cx={16} cy={7} r={2.4} />
      <Circle cx={16} cy={15} r={2.4} />
    </Svg>
  );
}
