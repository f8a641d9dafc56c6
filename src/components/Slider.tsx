import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/shared/theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';

import { Adjustable } from './Adjustable';
import { Text } from './Text';
import { useMeasuredSize } from './useMeasuredSize';

const THUMB_SIZE = 28;
/** A drag must be this horizontal before it takes over from a scroll view. */
const ACTIVATION_DISTANCE = 4;

interface SliderProps {
  label: string;
  /** `label` matches a section title; `bodyStrong` matches a row in a card. */
  labelVariant?: 'label' | 'bodyStrong';
  value: number;
  /** The formatted value, shown beside the label. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  labelVariant = 'bodyStrong',
  value,
  valueText,
  min,
  max,
  step = 1,
  disabled = false,
  onChange,
}: SliderProps): ReactNode {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const width = size?.width ?? 0;

  function changeValue(rawValue: number): void {
    onChange(Math.min(max, Math.max(min, Math.round(rawValue / step) * step)));
  }

  function moveThumb({ x }: { x: number }): void {
    changeValue(min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .enabled(!disabled)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(moveThumb),
    Gesture.Tap()
      .runOnJS(true)
      .enabled(!disabled)
      .maxDistance(ACTIVATION_DISTANCE)
      .onStart(moveThumb),
  );

  return (
    <View>
      <View aria-hidden style={styles.header}>
        <Text
          variant={labelVariant}
          color={labelVariant === 'label' ? 'muted' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant={labelVariant} color={disabled ? 'muted' : 'brassText'} tabular>
          {valueText}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={onLayout}>
          <Adjustable
            label={label}
            value={value}
            valueText={valueText}
            min={min}
            max={max}
            disabled={disabled}
            onStep={(direction) => changeValue(value + direction * step)}
            style={[styles.control, disabled && styles.disabled]}
          >
            <View style={[styles.track, styles.filledTrack, { flex: value - min }]} />
            <View style={styles.thumb} />
            <View style={[styles.track, { flex: max - value }]} />
          </Adjustable>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 3,
  },
  disabled: { opacity: 0.38 },
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.line },
  filledTrack: { backgroundColor: colors.brass },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    // Covers the rounded inner ends of both tracks.
    marginHorizontal: -3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
}));
