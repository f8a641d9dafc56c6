import type { PlaybackState } from '@/features/playback';
import { areClickSettingsEqual, type ClickSettings } from '@/shared/music/clickSettings';

/**
 * Returns the click settings that Update would save, or null while they match `storedSong`. An
 * edit that arrives by sync therefore shows as a change, which Revert loads.
 */
export function findSongChanges(
  storedSong: ClickSettings,
  { click, trainer }: Pick<PlaybackState, 'click' | 'trainer'>,
): ClickSettings | null {
  // An armed trainer sets the tempo, which is not a change that the user made to the song.
  const settings = trainer ? { ...click, bpm: storedSong.bpm } : click;
  return areClickSettingsEqual(settings, storedSong) ? null : settings;
}
