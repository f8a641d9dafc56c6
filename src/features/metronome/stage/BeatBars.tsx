import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BeatLight } from '@/components/music/BeatLight';
import { useBeatPulse } from '@/components/music/useBeatPulse';
import { usePlayback } from '@/features/playback';
import type { BeatLevel } from '@/shared/music/clickSettings';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { useSoundingClick } from '../useSoundingClick';

const HEIGHT_RATIOS: Record<BeatLevel, number> = {
  accent: 1,
  normal: 0.64,
  ghost: 0.32,
  mute: 0.08,
};
const MAX_WIDELY_SPACED_BEAT_COUNT = 8;

/** One bar for each beat, as tall as the beat is loud. */
export function BeatBars({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const accents = useSoundingClick((click) => click.accents);
  const pulse = useBeatPulse(usePlayback().subscribeToBeats);
  const gap = accents.length > MAX_WIDELY_SPACED_BEAT_COUNT ? SPACING.xs : SPACING.sm;

  return (
    <View aria-hidden style={[styles.row, { height, gap }]}>
      {accents.map((level, beatIndex) => (
        <View key={beatIndex} style={[styles.bar, { height: height * HEIGHT_RATIOS[level] }]}>
          <BeatLight pulse={pulse} beatIndex={beatIndex} style={styles.litBar} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1, borderRadius: RADIUS.sm, backgroundColor: colors.idle },
  litBar: { borderRadius: RADIUS.sm, backgroundColor: colors.brass },
}));
