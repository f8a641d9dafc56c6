import { useIsPremium } from '@/features/premium';
import { useLibraryState, type LibraryState } from '@/shared/library/libraryStore';
import { FREE_LIMITS, LIBRARY_CAPACITY } from '@/shared/library/limits';
import type { Setlist } from '@/shared/records/records';

interface ImportDestination {
  /** Undefined when the import creates a setlist. */
  setlist: Setlist | undefined;
  /** How many more songs the user's tier allows. Infinite for a premium user. */
  remainingFreeSongCount: number;
  /** How many more songs the library can hold. */
  remainingCapacity: number;
}

/** Excludes the songs that a failed attempt of `importId` saved, since a retry overwrites them. */
function countOtherPresets({ presetsBySetlistId }: LibraryState, importId: string): number {
  return [...presetsBySetlistId.values()].flat().filter(({ id }) => !id.startsWith(importId))
    .length;
}

export function useImportDestination(
  setlistId: string | undefined,
  importId: string,
): ImportDestination {
  const isPremium = useIsPremium();
  const setlists = useLibraryState((state) => state.setlists);
  const presetCount = useLibraryState((state) => countOtherPresets(state, importId));
  // A free user who may not create a setlist can still fill the one they have.
  const fallbackSetlist =
    isPremium || setlists.length < FREE_LIMITS.setlist ? undefined : setlists[0];

  return {
    setlist: setlists.find(({ id }) => id === setlistId) ?? fallbackSetlist,
    remainingFreeSongCount: isPremium ? Infinity : Math.max(0, FREE_LIMITS.preset - presetCount),
    remainingCapacity: LIBRARY_CAPACITY.preset - presetCount,
  };
}
