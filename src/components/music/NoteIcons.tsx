import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { Subdivision, TempoUnit } from '@/shared/music/clickSettings';
import { CLICKS_PER_BEAT } from '@/shared/music/meter';
import { useTheme } from '@/shared/theme/theme';
import type { ColorName } from '@/shared/theme/tokens';
import { FONTS } from '@/shared/theme/typography';

const STEM_OFFSET = 2.1;
const STEM_WIDTH = 1.4;
const STEM_HEIGHT = 17;

const SUBDIVISION_SHAPES: Record<Subdivision, { spacing: number; beamCount: number }> = {
  quarter: { spacing: 0, beamCount: 0 },
  eighth: { spacing: 11, beamCount: 1 },
  triplet: { spacing: 10, beamCount: 1 },
  sixteenth: { spacing: 9.5, beamCount: 2 },
  sixteenthTriplet: { spacing: 7.2, beamCount: 2 },
};

/** A note whose head is centred on (`x`, 0). With `outline`, the head is hollow. */
function Note({ x, outline }: { x: number; outline?: string }): ReactNode {
  return (
    <G transform={`translate(${x} 0)`}>
      {outline === undefined ? (
        <Ellipse rx={3.6} ry={2.6} transform="rotate(-22)" />
      ) : (
        <Ellipse
          rx={3}
          ry={2}
          transform="rotate(-22)"
          fill="none"
          stroke={outline}
          strokeWidth={1.3}
        />
      )}
      <Rect x={STEM_OFFSET} y={-STEM_HEIGHT} width={STEM_WIDTH} height={STEM_HEIGHT - 0.5} />
    </G>
  );
}

export function SubdivisionIcon({
  subdivision,
  color,
}: {
  subdivision: Subdivision;
  color: ColorName;
}): ReactNode {
  const fill = useTheme().colors[color];
  const { spacing, beamCount } = SUBDIVISION_SHAPES[subdivision];
  const noteCount = CLICKS_PER_BEAT[subdivision];
  const groupWidth = (noteCount - 1) * spacing;
  const firstNoteX = -groupWidth / 2;
  const isTuplet = noteCount % 3 === 0;

  return (
    <Svg aria-hidden width={44} height={46} viewBox="-23 -33 46 48" fill={fill}>
      {Array.from({ length: noteCount }, (_, index) => (
        <Note key={index} x={firstNoteX + index * spacing} />
      ))}
      {Array.from({ length: beamCount }, (_, index) => (
        <Rect
          key={index}
          x={firstNoteX + STEM_OFFSET}
          y={index * 4.4 - STEM_HEIGHT}
          width={groupWidth + STEM_WIDTH}
          height={2.6}
        />
      ))}
      {isTuplet && (
        <SvgText
          x={STEM_OFFSET}
          y={-20}
          fill={fill}
          fontFamily={FONTS.extraBold}
          fontSize={10}
          textAnchor="middle"
        >
          {noteCount}
        </SvgText>
      )}
    </Svg>
  );
}

interface TempoUnitIconProps {
  tempoUnit: TempoUnit;
  color: ColorName;
  size: number;
}

export function TempoUnitIcon({ tempoUnit, color, size }: TempoUnitIconProps): ReactNode {
  const fill = useTheme().colors[color];
  return (
    <Svg aria-hidden width={(size * 14) / 22} height={size} viewBox="-4.5 -18 14 22" fill={fill}>
      <Note x={0} outline={tempoUnit === 'half' ? fill : undefined} />
      {tempoUnit === 'dottedQuarter' && <Circle cx={7.2} r={1.5} />}
      {tempoUnit === 'eighth' && (
        <Path d="M3.3-17c.5 4 5.6 5 5.6 9.6 0 1.5-.5 2.8-1.3 3.9.9-3.9-1-6.5-4.3-7.8z" />
      )}
    </Svg>
  );
}
