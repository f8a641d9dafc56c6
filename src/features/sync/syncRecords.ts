import type { LibraryStore } from '@/shared/library/libraryStore';

import type { CheckpointStore } from './checkpointStore';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncSession } from './syncApi';
import { SyncError } from './syncError';

/** One whole sync. It can stop at any step, and the next one continues from what is stored. */
export async function syncRecords(
  session: SyncSession,
  library: LibraryStore,
  checkpoint: CheckpointStore,
): Promise<void> {
  const { accountId } = checkpoint.getState();
  if (accountId !== null && accountId !== session.accountId) throw new SyncError('accountChanged');
  await checkpoint.updateCheckpoint({ accountId: session.accountId });

  const serverTimeMs = await pullChanges(session, library, checkpoint);
  await pushChanges(session, library, serverTimeMs);
  await checkpoint.updateCheckpoint({ lastSyncedAtMs: Date.now() });
}
