import { useState } from 'react';

import { useGuardedWrite } from '@/features/premium';
import { useLibrary, type RecordDraft } from '@/shared/library/libraryStore';

interface BulkSave {
  /** From 0 to 1 during a save, otherwise null. */
  progress: number | null;
  /** Resolves to whether `drafts` were saved. Past the free limit it opens Unlock first. */
  saveDrafts: (drafts: readonly RecordDraft[]) => Promise<boolean>;
}

export function useBulkSave(): BulkSave {
  const library = useLibrary();
  const runGuardedWrite = useGuardedWrite();
  const [progress, setProgress] = useState<number | null>(null);

  async function saveDrafts(drafts: readonly RecordDraft[]): Promise<boolean> {
    setProgress(0);
    try {
      return await runGuardedWrite(() =>
        library.saveRecords(drafts, (savedCount) => setProgress(savedCount / drafts.length)),
      );
    } finally {
      setProgress(null);
    }
  }

  return { progress, saveDrafts };
}
