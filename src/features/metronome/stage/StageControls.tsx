import type { LucideIcon } from 'lucide-react-native';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PlayButton } from '@/components/music/PlayButton';
import { Touchable } from '@/components/Touchable';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useSongPosition } from '@/features/setlists';
import type { Preset } from '@/shared/records/records';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

export function StageControls({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { togglePlayback } = usePlayback();
  const isPlaying = usePlaybackState((state) => state.status !== 'stopped');
  const song = useSongPosition();

  return (
    <View style={[styles.row, { height }]}>
      <SongButton icon={SkipBack} label={t('songs.strip.previous')} preset={song?.previous} />
      <PlayButton isPlaying={isPlaying} onPress={togglePlayback} style={styles.playButton} />
      <SongButton icon={SkipForward} label={t('songs.strip.next')} preset={song?.next} />
    </View>
  );
}

interface SongButtonProps {
  icon: LucideIcon;
  label: string;
  preset: Preset | undefined;
}

function SongButton({ icon, label, preset }: SongButtonProps): ReactNode {
  const styles = useStyles();
  const { loadPreset } = usePlayback();
  return (
    <Touchable
      aria-label={label}
      disabled={!preset}
      onPress={preset && (() => loadPreset(preset))}
      style={styles.songButton}
    >
      <Icon icon={icon} size={28} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  songButton: {
    width: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.raised,
  },
  playButton: { flex: 1, paddingHorizontal: SPACING.xs },
}));
