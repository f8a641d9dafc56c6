export const MAX_RECORD_BYTES = 4096;
export const MAX_RECORD_DEPTH = 16;

/** Includes tombstones, which are never purged. */
export const MAX_ACCOUNT_RECORD_COUNT = 50_000;

export const PULL_PAGE_SIZE = 500;

/** Holds a full batch of records of `MAX_RECORD_BYTES`. */
export const MAX_PUSH_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_BODY_BYTES = 32 * 1024;

export const TOKEN_LIFETIME_SEC = 60 * 60;

export interface RateLimits {
  /** For each client address. */
  sessionsPerMinute: number;
  /** For each account, or for each client address when the token is invalid. */
  requestsPerMinute: number;
}

export const RATE_LIMITS: RateLimits = { sessionsPerMinute: 30, requestsPerMinute: 600 };
