import type { ReactNode } from 'react';

import { useFormat } from '@/shared/i18n/useFormat';

import { Text } from '../Text';

/** The decimal separator and one digit. */
const FRACTION_LENGTH = 2;
const FRACTION_SIZE_RATIO = 0.38;

/** A large tempo with its tenths set small. */
export function BpmText({ bpm, size }: { bpm: number; size: number }): ReactNode {
  const text = useFormat().formatNumber(bpm, 1);
  return (
    <Text variant="display" size={size} tabular style={{ letterSpacing: -size * 0.03 }}>
      {text.slice(0, -FRACTION_LENGTH)}
      <Text
        variant="display"
        size={size * FRACTION_SIZE_RATIO}
        color="muted"
        tabular
        style={{ letterSpacing: 0, lineHeight: undefined }}
      >
        {text.slice(-FRACTION_LENGTH)}
      </Text>
    </Text>
  );
}
