import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { SongChangeButtons } from './SongChangeButtons';
import { findSongChanges } from './songChanges';
import { useSongPosition } from './useSongPosition';

const STRIP_HEIGHT = 56;
const STRIP_TEXT = { numberOfLines: 1, maxScale: 1.25, align: 'center' } as const;

/** The loaded song, with Previous and Next. Renders nothing when no song is loaded. */
export function SongStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { loadPreset, setActivePreset } = usePlayback();
  const position = useSongPosition();
  const isChanged = usePlaybackState((state) => findSongChanges(state) !== null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!position) return null;

  const { setlist, preset, index, count, previous, next } = position;
  const setlistId = setlist.id;
  const menuActions: SheetAction[] = [
    {
      label: t('songs.strip.openSetlist'),
      icon: ListMusic,
      onPress: () => navigation.navigate('SetlistDetail', { setlistId }),
    },
    {
      label: t('songs.editor.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('PresetEditor', { setlistId, presetId: preset.id }),
    },
    { label: t('songs.strip.leaveSetlist'), icon: ListX, onPress: () => setActivePreset(null) },
  ];

  return (
    <View style={styles.strip}>
      <IconButton
        icon={SkipBack}
        label={t('songs.strip.previous')}
        disabled={!previous}
        onPress={() => previous && loadPreset(previous)}
      />
      <Touchable aria-live="polite" onPress={() => setIsMenuOpen(true)} style={styles.song}>
        <Text variant="bodyStrong" {...STRIP_TEXT}>
          {preset.name}
        </Text>
        {isChanged ? (
          <Text variant="label" color="brassText" {...STRIP_TEXT}>
            {t('songs.strip.changed')}
          </Text>
        ) : (
          <Text variant="caption" color="muted" ellipsizeMode="middle" {...STRIP_TEXT}>
            {t('songs.strip.position', { setlist: setlist.name, number: index + 1, total: count })}
          </Text>
        )}
      </Touchable>
      {isChanged && <SongChangeButtons preset={preset} />}
      <IconButton
        icon={SkipForward}
        label={t('songs.strip.next')}
        disabled={!next}
        onPress={() => next && loadPreset(next)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={preset.name}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    height: STRIP_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  song: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
