import type { LibraryState } from '@/shared/library/libraryStore';
import type { Preset, Setlist } from '@/shared/records/records';

export interface SongPosition {
  setlist: Setlist;
  /** The stored record, which is newer than the loaded song after an edit or a sync. */
  preset: Preset;
  /** Zero-based. */
  index: number;
  count: number;
  previous: Preset | undefined;
  next: Preset | undefined;
}

/** Locates the loaded song in its setlist. Returns null when none is loaded or it was deleted. */
export function findSongPosition(
  { setlists, presetsBySetlistId }: Pick<LibraryState, 'setlists' | 'presetsBySetlistId'>,
  activePreset: Preset | null,
): SongPosition | null {
  if (!activePreset) return null;

  const setlist = setlists.find(({ id }) => id === activePreset.setlistId);
  const presets = presetsBySetlistId.get(activePreset.setlistId) ?? [];
  const index = presets.findIndex(({ id }) => id === activePreset.id);
  const preset = presets[index];
  if (!setlist || !preset) return null;

  return {
    setlist,
    preset,
    index,
    count: presets.length,
    previous: presets[index - 1],
    next: presets[index + 1],
  };
}
