import { useState } from 'react';

import { useGuardedWrite } from '@/features/premium';
import { useLibrary, type RecordDraft } from '@/shared/library/libraryStore';

/** Each new value of `progress` renders the screen again, so it is rounded to this many steps. */
const PROGRESS_STEP_COUNT = 20;

interface WritePlan {
  drafts: readonly RecordDraft[];
}

interface BulkSave {
  /** From 0 to 1 during a save, otherwise null. */
  progress: number | null;
  /**
   * Resolves to the saved plan, or to null. Past the free limit it opens Unlock, and calls
   * `createPlan` again after the purchase, since the library may have changed meanwhile.
   */
  savePlan: <Plan extends WritePlan>(createPlan: () => Plan) => Promise<Plan | null>;
}

export function useBulkSave(): BulkSave {
  const library = useLibrary();
  const runGuardedWrite = useGuardedWrite();
  const [progress, setProgress] = useState<number | null>(null);

  async function savePlan<Plan extends WritePlan>(createPlan: () => Plan): Promise<Plan | null> {
    let plan: Plan | null = null;
    setProgress(0);
    try {
      const isSaved = await runGuardedWrite(() => {
        plan = createPlan();
        return library.saveRecords(plan.drafts, (fraction) =>
          setProgress(Math.ceil(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
        );
      });
      return isSaved ? plan : null;
    } finally {
      setProgress(null);
    }
  }

  return { progress, savePlan };
}
