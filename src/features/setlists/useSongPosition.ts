import { useShallow } from 'zustand/react/shallow';

import { usePlaybackState } from '@/features/playback';
import { useLibraryState } from '@/shared/library/libraryStore';

import { findSongPosition, type SongPosition } from './songPosition';

export function useSongPosition(): SongPosition | null {
  const activePreset = usePlaybackState((state) => state.activePreset);
  return useLibraryState(useShallow((state) => findSongPosition(state, activePreset)));
}
