import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { BeatLight } from '@/components/music/BeatLight';
import { useBeatPulse } from '@/components/music/useBeatPulse';
import { Text } from '@/components/Text';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import { formatTimeSignature } from '@/shared/music/meter';
import { createThemedStyles } from '@/shared/theme/theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/shared/theme/tokens';

import { useSoundingClick } from './useSoundingClick';

/** Shows the running click and its Stop button. An audition's screen has its own Stop. */
export function TransportBar(): ReactNode {
  const isVisible = usePlaybackState((state) => state.status !== 'stopped' && !state.audition);
  return isVisible && <RunningTransportBar />;
}

function RunningTransportBar(): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormat();
  const styles = useStyles();
  const { stopPlayback, subscribeToBeats } = usePlayback();
  const click = useSoundingClick((soundingClick) => soundingClick);
  const pulse = useBeatPulse(subscribeToBeats);

  return (
    <View style={styles.column}>
      <View style={styles.bar}>
        <View style={styles.dots}>
          {click.accents.map((_, beatIndex) => (
            <View key={beatIndex} style={styles.dot}>
              <BeatLight pulse={pulse} beatIndex={beatIndex} style={styles.litDot} />
            </View>
          ))}
        </View>
        <Text variant="label" color="muted" maxScale={1.4} tabular style={styles.summary}>
          <Text variant="bodyStrong" maxScale={1.4} tabular>
            {formatBpm(click.bpm)}
          </Text>
          {` ${t('music.bpm')} · ${formatTimeSignature(click)}`}
        </Text>
        <IconButton
          icon={Square}
          iconFilled
          iconSize={16}
          variant="primary"
          label={t('common.stop')}
          onPress={stopPlayback}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.edge,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 6,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.raised,
  },
  // Eight dots fit in a row.
  dots: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, maxWidth: 100 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.idle },
  litDot: {
    borderRadius: RADIUS.full,
    backgroundColor: colors.brassText,
    transform: [{ scale: 1.4 }],
  },
  summary: { flex: 1 },
}));
