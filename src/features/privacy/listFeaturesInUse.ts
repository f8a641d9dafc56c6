import type { PlaybackState } from '@/features/playback';
import { DEFAULT_KIT_ID } from '@/shared/music/kits';
import { isSwingAudible } from '@/shared/music/meter';
import type { Settings } from '@/shared/settings/settings';

/** Lists the features that are switched on while the click plays, by fixed names. */
export function listFeaturesInUse(playback: PlaybackState, settings: Settings): string[] {
  const { status, click, practice, trainer, activePreset } = playback;
  if (status !== 'playing') return [];

  const usageByFeature = {
    playback: true,
    subdivision: click.subdivision !== 'quarter',
    swing: isSwingAudible(click),
    soundKits: click.kitId !== DEFAULT_KIT_ID,
    setlist: activePreset !== null,
    trainer: trainer !== null,
    countIn: practice.countInEnabled,
    silentBars: practice.silentBarsEnabled,
    droppedBeats: practice.dropPercent > 0,
    autoStop: practice.autoStopMode !== 'off',
    pendulum: settings.visual === 'pendulum',
    haptics: settings.haptics !== 'off',
    flash: settings.flashColor !== 'off',
    playOverOtherApps: settings.playOverOtherApps,
    sync: settings.syncEnabled,
  };
  return Object.entries(usageByFeature)
    .filter(([, isInUse]) => isInUse)
    .map(([feature]) => feature);
}
