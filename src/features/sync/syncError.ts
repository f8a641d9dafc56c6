export type SyncFailure =
  | 'unreachable'
  | 'serverUnavailable'
  | 'storeUnavailable'
  | 'unauthorized'
  | 'receiptRefused'
  | 'requestRefused'
  | 'accountChanged'
  | 'storageFailed';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly failure: SyncFailure;
  /** The response's Retry-After, or 0 when it had none. */
  readonly retryAfterMs: number;

  constructor(failure: SyncFailure, retryAfterMs = 0) {
    super(`sync failed: ${failure}`);
    this.failure = failure;
    this.retryAfterMs = retryAfterMs;
  }
}

export function assertWritten(isWritten: boolean): void {
  if (!isWritten) throw new SyncError('storageFailed');
}

/** Resolves to the `SyncError` of `operation`, or null when it succeeds. Other errors are bugs. */
export async function catchSyncError(operation: Promise<void>): Promise<SyncError | null> {
  try {
    await operation;
    return null;
  } catch (error) {
    if (error instanceof SyncError) return error;
    throw error;
  }
}
