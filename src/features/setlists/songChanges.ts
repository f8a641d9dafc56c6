import type { PlaybackState } from '@/features/playback';
import { areClickSettingsEqual, type ClickSettings } from '@/shared/music/clickSettings';

/** Returns the click settings that Update would save, or null while they match the loaded song. */
export function findSongChanges({
  activePreset,
  click,
  trainer,
}: Pick<PlaybackState, 'activePreset' | 'click' | 'trainer'>): ClickSettings | null {
  if (!activePreset) return null;
  // An armed trainer sets the tempo, which is not a change that the user made to the song.
  const settings = trainer ? { ...click, bpm: activePreset.bpm } : click;
  return areClickSettingsEqual(settings, activePreset) ? null : settings;
}
