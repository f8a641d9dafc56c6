import { useTranslation } from 'react-i18next';

import { useIsPremium } from '@/features/premium';
import { useLibraryState } from '@/shared/library/libraryStore';
import { findLimitViolation, FREE_LIMITS } from '@/shared/library/limits';

import { usePresets } from './usePresets';

/** Whether one more record of `kind` needs premium. This shows a badge; the store enforces it. */
export function useIsAddingLocked(kind: 'setlist' | 'preset'): boolean {
  const isPremium = useIsPremium();
  return useLibraryState(
    (state) => findLimitViolation(state.liveCounts, { [kind]: 1 }, isPremium)?.status === 'locked',
  );
}

/** Returns "7 songs", or "2 of 3 songs" while the free limit applies to this setlist alone. */
export function useSongCountText(setlistId: string): string {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const songCount = usePresets(setlistId).length;
  const hasEverySong = useLibraryState((state) => state.liveCounts.preset === songCount);

  return !isPremium && hasEverySong && songCount <= FREE_LIMITS.preset
    ? t('setlists.freeSongCount', { used: songCount, count: FREE_LIMITS.preset })
    : t('setlists.songCount', { count: songCount });
}
