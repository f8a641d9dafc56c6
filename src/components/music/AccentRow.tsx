import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cycleBeatLevel } from '@/shared/music/accents';
import type { BeatLevel } from '@/shared/music/clickSettings';
import { MIN_TARGET_SIZE } from '@/shared/theme/tokens';

import { useMeasuredSize } from '../useMeasuredSize';
import { useWindowLayout } from '../useWindowLayout';
import { AccentChip } from './AccentChip';
import type { BeatPulse } from './BeatLight';

const CHIP_GAP = 6;
const CHIP_HEIGHT = 64;
const COMPACT_CHIP_HEIGHT = 50;

interface AccentRowProps {
  accents: readonly BeatLevel[];
  /** Lights each chip as its beat sounds. */
  pulse?: BeatPulse;
  onChange: (accents: BeatLevel[]) => void;
}

/** One chip for each beat, wrapped into even rows before a chip gets too narrow to tap. */
export function AccentRow({ accents, pulse, onChange }: AccentRowProps): ReactNode {
  const { isShort } = useWindowLayout();
  const { size, onLayout } = useMeasuredSize();
  const maxColumnCount = size
    ? Math.floor(size.width / (MIN_TARGET_SIZE + CHIP_GAP))
    : accents.length;
  const rowCount = Math.ceil(accents.length / maxColumnCount);
  const columnCount = Math.ceil(accents.length / rowCount);
  // Just under 100% in total, so that rounding never wraps the last chip of a row.
  const cellWidth = `${99.99 / columnCount}%` as const;
  const chipHeight = isShort || rowCount > 1 ? COMPACT_CHIP_HEIGHT : CHIP_HEIGHT;

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {accents.map((level, beatIndex) => (
        <View key={beatIndex} style={[styles.cell, { width: cellWidth }]}>
          <AccentChip
            beatIndex={beatIndex}
            level={level}
            height={chipHeight}
            pulse={pulse}
            onPress={() => onChange(cycleBeatLevel(accents, beatIndex))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHIP_GAP / 2 },
  cell: { padding: CHIP_GAP / 2 },
});
