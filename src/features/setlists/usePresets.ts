import { useLibraryState } from '@/shared/library/libraryStore';
import type { Preset } from '@/shared/records/records';

const NO_PRESETS: readonly Preset[] = [];

/** Returns the live presets of a setlist, in display order. */
export function usePresets(setlistId: string): readonly Preset[] {
  return useLibraryState((state) => state.presetsBySetlistId.get(setlistId) ?? NO_PRESETS);
}
