import { useCallback } from 'react';

import type { WriteResult } from '@/shared/library/libraryStore';
import { LIBRARY_CAPACITY } from '@/shared/library/limits';
import { useNotices } from '@/shared/notices/noticeStore';
import type { RecordKind } from '@/shared/records/records';

import type { UnlockReason } from './unlockReason';
import { useRequestUnlock } from './useRequestUnlock';

const UNLOCK_REASON_BY_KIND: Record<RecordKind, UnlockReason> = {
  setlist: 'setlists',
  preset: 'songs',
  kit: 'mixAndMatch',
};

/**
 * Returns a function that runs a library write and resolves to whether it was saved. A write that
 * the free tier refuses opens the Unlock screen, and runs again after a purchase.
 */
export function useGuardedWrite(): (write: () => Promise<WriteResult>) => Promise<boolean> {
  const requestUnlock = useRequestUnlock();
  const { showNotice } = useNotices();

  return useCallback(
    async (write) => {
      let result = await write();
      if (result.status === 'locked' && (await requestUnlock(UNLOCK_REASON_BY_KIND[result.kind]))) {
        result = await write();
      }
      if (result.status === 'full') {
        showNotice({
          messageKey: `premium.libraryFull.${result.kind}`,
          values: { limit: LIBRARY_CAPACITY[result.kind] },
          isError: true,
        });
      }
      return result.status === 'saved';
    },
    [requestUnlock, showNotice],
  );
}
