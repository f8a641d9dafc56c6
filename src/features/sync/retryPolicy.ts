import type { SyncFailure } from './syncError';

const FIRST_BACKOFF_MS = 2000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** A failure that is not listed would only repeat, so it waits for the next trigger. */
const MAX_BACKOFF_MS: Partial<Record<SyncFailure, number>> = {
  // Short, because a network can start to work again without a reconnect event.
  unreachable: 20_000,
  serverUnavailable: 120_000,
  storeUnavailable: 120_000,
  // A captive portal's redirect, or a proxy's 404 during a deployment, is temporary.
  requestRefused: 120_000,
};

/** Exponential backoff with jitter over its upper half, or null when `failure` is not retried. */
export function getBackoffMs(failure: SyncFailure, failureCount: number): number | null {
  const maxBackoffMs = MAX_BACKOFF_MS[failure];
  if (maxBackoffMs === undefined) return null;
  const ceilingMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), maxBackoffMs);
  return (ceilingMs * (1 + Math.random())) / 2;
}

/** Reads a number of seconds or an HTTP date. Returns 0 for a missing or unreadable `header`. */
export function parseRetryAfterMs(header: unknown): number {
  if (typeof header !== 'string') return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}
