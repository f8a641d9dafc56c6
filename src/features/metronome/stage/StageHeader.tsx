import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePlaybackState } from '@/features/playback';
import { useSongPosition } from '@/features/setlists';
import { useFormat } from '@/shared/i18n/useFormat';
import { SPACING } from '@/shared/theme/tokens';

const HEADER_TEXT = {
  variant: 'bodyStrong',
  color: 'muted',
  maxScale: 1.2,
  tabular: true,
} as const;

export function StageHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const navigation = useNavigation();
  const song = useSongPosition();
  const isPlaying = usePlaybackState((state) => state.status === 'playing');
  const barNumber = usePlaybackState((state) => state.barNumber);
  const elapsedSec = usePlaybackState((state) => state.elapsedSec);
  const progress =
    barNumber === 0
      ? t('stage.countIn')
      : t('stage.progress', { bar: barNumber, elapsed: formatDuration(elapsedSec) });

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text {...HEADER_TEXT} numberOfLines={1}>
          {song &&
            t('songs.strip.position', {
              setlist: song.setlist.name,
              number: song.index + 1,
              total: song.count,
            })}
        </Text>
        {isPlaying && <Text {...HEADER_TEXT}>{progress}</Text>}
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.sm },
  // The fixed height lets a wrapped second line overflow, so that Start moves nothing.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    height: 44,
    paddingTop: 11,
  },
});
