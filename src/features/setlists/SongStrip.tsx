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
import { useMeasuredSize } from '@/components/useMeasuredSize';
import { usePlayback } from '@/features/playback';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import type { SongPosition } from './songPosition';
import { useSongChangeActions } from './useSongChangeActions';
import { useSongPosition } from './useSongPosition';

const STRIP_HEIGHT = 56;
/** A narrower strip offers Revert and Update in its menu only. */
const MIN_WIDTH_FOR_CHANGE_BUTTONS = 260;
const STRIP_TEXT = { numberOfLines: 1, maxScale: 1.25, align: 'center' } as const;

/** The loaded song, with Previous and Next. Renders nothing when no song is loaded. */
export function SongStrip(): ReactNode {
  const position = useSongPosition();
  return position && <LoadedSongStrip position={position} />;
}

function LoadedSongStrip({ position }: { position: SongPosition }): ReactNode {
  const { setlist, preset, index, count, previous, next } = position;
  const setlistId = setlist.id;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { loadPreset, setActivePreset } = usePlayback();
  const changeActions = useSongChangeActions(preset);
  const { size, onLayout } = useMeasuredSize();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isNarrow = size !== null && size.width < MIN_WIDTH_FOR_CHANGE_BUTTONS;

  const menuActions: SheetAction[] = [
    ...changeActions,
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
    <View onLayout={onLayout} style={styles.strip}>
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
        {changeActions.length > 0 ? (
          <Text variant="label" color="brassText" {...STRIP_TEXT}>
            {t('songs.strip.changed')}
          </Text>
        ) : (
          <Text variant="caption" color="muted" ellipsizeMode="middle" {...STRIP_TEXT}>
            {t('songs.strip.position', { setlist: setlist.name, number: index + 1, total: count })}
          </Text>
        )}
      </Touchable>
      {!isNarrow &&
        changeActions.map(({ label, icon, onPress }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            iconSize={20}
            variant="raised"
            color="brassText"
            onPress={onPress}
            style={styles.changeButton}
          />
        ))}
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
  changeButton: { marginLeft: SPACING.xs },
  song: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
