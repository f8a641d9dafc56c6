import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type Direction = 1 | -1;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTION_BY_KEY: Record<string, Direction> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
};

interface AdjustableProps extends ViewProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  disabled?: boolean;
  onStep: (direction: Direction) => void;
}

/** Exposes a dragged control to screen readers and to a browser's arrow keys. */
export function Adjustable({
  label,
  value,
  valueText,
  min,
  max,
  disabled = false,
  onStep,
  ...viewProps
}: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      // iOS maps the adjustable trait from `accessibilityRole` only.
      accessibilityRole="adjustable"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={min}
      aria-valuemax={max}
      // The native prop is an integer.
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        if (!disabled) onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
      }}
      onKeyDown={(event) => {
        const direction = DIRECTION_BY_KEY[event.nativeEvent.key];
        if (disabled || direction === undefined) return;
        event.preventDefault();
        onStep(direction);
      }}
      {...viewProps}
    />
  );
}
