import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BpmText } from '@/components/music/BpmText';
import { TempoUnitIcon } from '@/components/music/NoteIcons';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlaybackState } from '@/features/playback';
import { PracticeStatus } from '@/features/practice';
import { useSongPosition } from '@/features/setlists';
import { TrainerStatus } from '@/features/trainer';
import { useFormat } from '@/shared/i18n/useFormat';
import { formatTimeSignature } from '@/shared/music/meter';
import { findTempoMarking } from '@/shared/music/tempoMarkings';
import { SPACING } from '@/shared/theme/tokens';

import { BeatBars } from './BeatBars';
import { StageControls } from './StageControls';
import { StageHeader } from './StageHeader';
import { useKeyboardShortcuts } from '../keys/useKeyboardShortcuts';

/** Sizes are given for a phone of these dimensions, and scale with the window. */
const REFERENCE_SHORT_SIDE = 390;
const REFERENCE_LONG_SIDE = 780;

/** The song, the tempo and the beat, readable from a distance, with nothing that edits. */
export function StageScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormat();
  const { width, height } = useWindowDimensions();
  const { hasTwoPanes } = useWindowLayout();
  const click = usePlaybackState((state) => state.click);
  const isChangePending = usePlaybackState((state) => state.outgoingClick !== null);
  const song = useSongPosition();
  useKeyboardShortcuts();
  const scale = Math.min(
    Math.min(width, height) / REFERENCE_SHORT_SIDE,
    Math.max(width, height) / REFERENCE_LONG_SIDE,
  );

  function getSubtitle(): string {
    if (isChangePending) return t('metronome.pendingChange');
    if (!song) return t(`music.subdivisions.${click.subdivision}`);
    if (!song.next) return t('stage.lastSong');
    return t('stage.next', { name: song.next.name, bpm: formatBpm(song.next.bpm) });
  }

  return (
    <View
      style={[
        styles.screen,
        {
          gap: SPACING.md * scale,
          paddingHorizontal: SPACING.edge * scale,
          paddingBottom: SPACING.lg * scale,
        },
      ]}
    >
      <StageHeader />
      <View style={[styles.main, hasTwoPanes && styles.mainRow]}>
        <View style={hasTwoPanes && styles.titlesInRow}>
          <Text role="heading" variant="title" size={46 * scale} maxScale={1} numberOfLines={2}>
            {song?.preset.name ?? findTempoMarking(click.bpm).name}
          </Text>
          <Text
            size={20 * scale}
            color={isChangePending ? 'brassText' : 'muted'}
            maxScale={1.2}
            numberOfLines={2}
          >
            {getSubtitle()}
          </Text>
          <View style={styles.tools}>
            <TrainerStatus />
            <PracticeStatus />
          </View>
        </View>
        <View style={hasTwoPanes && styles.tempoInRow}>
          <BpmText bpm={click.bpm} size={(hasTwoPanes ? 128 : 156) * scale} />
          <View style={[styles.meter, { marginTop: -SPACING.lg * scale }]}>
            <TempoUnitIcon tempoUnit={click.tempoUnit} color="muted" size={24 * scale} />
            <Text
              variant="subheading"
              size={20 * scale}
              color="muted"
              maxScale={1}
            >{`${t('music.bpm')} · ${formatTimeSignature(click)}`}</Text>
          </View>
        </View>
      </View>
      <BeatBars height={(hasTwoPanes ? 44 : 112) * scale} />
      <StageControls height={(hasTwoPanes ? 80 : 96) * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingTop: SPACING.xs,
  },
  main: { flex: 1, justifyContent: 'space-evenly' },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.sm },
  titlesInRow: { flex: 1 },
  tempoInRow: { alignItems: 'flex-end' },
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
