import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import { createThemedStyles } from '@/shared/theme/theme';

/** The bar number and the time since Start. Both keep their last values after Stop. */
export function PracticeCounters(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const styles = useStyles();
  const barNumber = usePlaybackState((state) => state.barNumber);
  const elapsedSec = usePlaybackState((state) => state.elapsedSec);
  const isStopped = usePlaybackState((state) => state.status === 'stopped');
  const isCountingIn = !isStopped && barNumber === 0;

  return (
    <Card padded style={styles.card}>
      <Counter
        label={isCountingIn ? t('practice.countIn.title') : t('practice.bar')}
        value={formatNumber(barNumber)}
      />
      <View style={styles.divider} />
      <Counter label={t('practice.elapsed')} value={formatDuration(elapsedSec)} />
    </Card>
  );
}

function Counter({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="timer" aria-label={`${label} ${value}`} style={useStyles().counter}>
      <Text variant="display" size={34} tabular>
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center" maxScale={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  counter: { flex: 1, alignItems: 'center' },
  divider: { width: 1, backgroundColor: colors.line },
}));
