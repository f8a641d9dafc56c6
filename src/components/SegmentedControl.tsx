import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING, type ColorName } from '@/shared/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Draws the option instead of its label, which remains the accessible name. */
  renderContent?: (color: ColorName) => ReactNode;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | undefined;
  /** The most options in one row. Options also wrap when their labels do not fit. */
  columnCount?: number;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  columnCount = options.length,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  // With the gaps, one more option of this width does not fit in a row.
  const minWidth = `${100 / (columnCount + 1)}%` as const;

  function renderOption(option: SegmentOption<Value>): ReactNode {
    const isSelected = option.value === value;
    const color = isSelected ? 'onBrass' : 'text';
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.option, { minWidth }, isSelected && styles.selected]}
      >
        {option.renderContent?.(color) ?? (
          <Text variant="bodyStrong" color={color} align="center" tabular style={styles.label}>
            {option.label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.brass },
  label: { paddingHorizontal: SPACING.sm },
}));
