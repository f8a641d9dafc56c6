import { StackActions, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TempoUnitIcon } from '@/components/music/NoteIcons';
import { Text } from '@/components/Text';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Preset } from '@/shared/records/records';
import { useTheme } from '@/shared/theme/theme';
import { SPACING } from '@/shared/theme/tokens';

import type { RecordRowProps } from './list/RecordCell';
import { useSongSummary } from './useSongSummary';

/** In a narrower window, or with larger text, the tempo joins the subtitle. */
const TEMPO_COLUMN = { minWindowWidth: 360, maxFontScale: 1.2 };

/** A press loads the song and returns to the metronome. */
export function SongRow({ record: preset, index, actions }: RecordRowProps<Preset>): ReactNode {
  const { t } = useTranslation();
  const { formatBpm, formatNumber } = useFormat();
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const playback = usePlayback();
  const isActive = usePlaybackState((state) => state.activePreset?.id === preset.id);
  const { feel, tempoAndFeel } = useSongSummary(preset, preset.trainer !== null);
  const hasTempoColumn =
    width >= TEMPO_COLUMN.minWindowWidth && fontScale <= TEMPO_COLUMN.maxFontScale;
  const label = `${preset.name}, ${tempoAndFeel}`;

  function loadSong(): void {
    playback.loadPreset(preset);
    navigation.dispatch(StackActions.popTo('Metronome'));
  }

  return (
    <ListRow
      aria-label={isActive ? `${label}, ${t('songs.loaded')}` : label}
      title={preset.name}
      subtitle={hasTempoColumn ? feel : tempoAndFeel}
      titleLineCount={2}
      selected={isActive}
      leading={
        <View style={styles.position}>
          {isActive ? (
            <Icon icon={Play} color="brassText" size={14} filled />
          ) : (
            <Text variant="label" color="muted" maxScale={1.3} tabular>
              {formatNumber(index + 1)}
            </Text>
          )}
        </View>
      }
      trailing={
        hasTempoColumn && (
          <View style={styles.tempo}>
            {preset.tempoUnit !== 'quarter' && (
              <TempoUnitIcon tempoUnit={preset.tempoUnit} color="muted" size={16} />
            )}
            <Text variant="display" size={20} tabular>
              {formatBpm(preset.bpm)}
            </Text>
          </View>
        )
      }
      actions={actions}
      onPress={loadSong}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 16 },
  // The menu button's own padding separates it from the tempo.
  tempo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.sm },
});
