import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BeatLevel } from '@/shared/music/clickSettings';
import { createThemedStyles, useTheme } from '@/shared/theme/theme';
import { RADIUS, type ColorName } from '@/shared/theme/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BeatLight, type BeatPulse } from './BeatLight';

const FILLED_BAR_COUNT: Record<BeatLevel, number> = { accent: 3, normal: 2, ghost: 1, mute: 0 };
const BAR_NUMBERS_FROM_TOP = [3, 2, 1];

interface AccentChipProps {
  beatIndex: number;
  level: BeatLevel;
  height: number;
  pulse?: BeatPulse;
  onPress: () => void;
}

export function AccentChip({
  beatIndex,
  level,
  height,
  pulse,
  onPress,
}: AccentChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const beatNumber = beatIndex + 1;
  return (
    <Touchable
      aria-label={t(`music.beatLabels.${level}`, { beat: beatNumber })}
      onPress={onPress}
      style={[styles.chip, { height }]}
    >
      <ChipFace beatNumber={beatNumber} level={level} color="text" />
      {pulse && (
        <BeatLight pulse={pulse} beatIndex={beatIndex} style={[styles.chip, styles.lit]}>
          <ChipFace beatNumber={beatNumber} level={level} color="onBrass" />
        </BeatLight>
      )}
    </Touchable>
  );
}

interface ChipFaceProps {
  beatNumber: number;
  level: BeatLevel;
  color: ColorName;
}

function ChipFace({ beatNumber, level, color }: ChipFaceProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <>
      {BAR_NUMBERS_FROM_TOP.map((barNumber) => (
        <View
          key={barNumber}
          style={[
            styles.bar,
            { backgroundColor },
            barNumber > FILLED_BAR_COUNT[level] && styles.emptyBar,
          ]}
        />
      ))}
      <Text variant="label" color={color} maxScale={1.1} tabular>
        {beatNumber}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
  lit: { backgroundColor: colors.brass },
  bar: { width: 28, height: 4.5, borderRadius: RADIUS.full },
  emptyBar: { opacity: 0.15 },
}));
