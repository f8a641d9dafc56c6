import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.line },
  fill: { height: '100%', backgroundColor: colors.brass },
}));
