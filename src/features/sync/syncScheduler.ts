import type { DeviceStatus, DeviceStatusStore } from '@/shared/device/deviceStatus';
import type { EnqueueTask } from '@/shared/storage/taskQueue';

import { getBackoffMs } from './retryPolicy';
import type { SyncError } from './syncError';

const POLL_INTERVAL_MS = 30_000;
const FOLLOW_UP_DELAY_MS = 1000;

interface SchedulerOptions {
  deviceStatus: DeviceStatusStore;
  enqueueTask: EnqueueTask;
  canSync: () => boolean;
  hasQueuedRecords: () => boolean;
  /** Resolves to null after a success. */
  attemptSync: () => Promise<SyncError | null>;
}

interface SyncScheduler {
  /** Syncs as soon as the running task ends, unless the server has sent a Retry-After. */
  requestSync: () => Promise<void>;
  /** The same, but only online and in the foreground. */
  requestAutomaticSync: () => void;
  /** Requests an automatic sync, unless a running sync or a retry will send the edit. */
  requestSyncAfterEdit: () => void;
}

function allowsAutomaticSync({ isForeground, isOnline }: DeviceStatus): boolean {
  return isForeground && isOnline;
}

/** Polls, retries with backoff, and syncs on reconnect and on return to the foreground. */
export function createSyncScheduler(options: SchedulerOptions): SyncScheduler {
  const { deviceStatus, enqueueTask, canSync, hasQueuedRecords, attemptSync } = options;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queuedSync: Promise<void> | null = null;
  let failureCount = 0;
  let phase: 'idle' | 'syncing' | 'backoff' | 'rateLimited' = 'idle';

  function getNextDelayMs(error: SyncError | null): number | null {
    if (!error) return hasQueuedRecords() ? FOLLOW_UP_DELAY_MS : POLL_INTERVAL_MS;
    const backoffMs = getBackoffMs(error.failure, failureCount);
    return backoffMs === null ? null : Math.max(backoffMs, error.retryAfterMs);
  }

  async function runSync(): Promise<void> {
    queuedSync = null;
    if (phase === 'rateLimited' || !canSync()) return;
    clearTimeout(timer);

    phase = 'syncing';
    const error = await attemptSync();
    phase = 'idle';
    failureCount = error ? failureCount + 1 : 0;
    const delayMs = getNextDelayMs(error);
    if (delayMs === null) return;

    if (error) phase = error.retryAfterMs > 0 ? 'rateLimited' : 'backoff';
    timer = setTimeout(() => {
      phase = 'idle';
      requestAutomaticSync();
    }, delayMs);
  }

  function requestSync(): Promise<void> {
    queuedSync ??= enqueueTask(runSync);
    return queuedSync;
  }

  function requestAutomaticSync(): void {
    if (allowsAutomaticSync(deviceStatus.getState())) void requestSync();
  }

  function requestSyncAfterEdit(): void {
    if (phase === 'idle') requestAutomaticSync();
  }

  deviceStatus.subscribe((_status, previous) => {
    if (!allowsAutomaticSync(previous)) requestAutomaticSync();
  });

  return { requestSync, requestAutomaticSync, requestSyncAfterEdit };
}
