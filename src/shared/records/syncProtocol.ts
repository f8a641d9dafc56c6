import type { LibraryRecord } from './records';

export const MAX_PUSH_RECORD_COUNT = 500;

/** The server rejects an `updatedAt` further than this ahead of its own clock. */
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** The body of `POST /auth/session`. */
export interface StoreReceipt {
  platform: 'ios' | 'android';
  receipt: string;
}

export interface SessionResponse {
  token: string;
  accountId: string;
  serverTime: string;
}

export interface PullResponse {
  /** Unvalidated: a newer app may have written them. */
  records: unknown[];
  cursor: string;
  hasMore: boolean;
  epoch: string;
  serverTime: string;
}

export type RejectionReason = 'invalid' | 'futureTimestamp' | 'tooLarge' | 'accountFull';

export type PushResult = { kind: string | null; id: string | null } & (
  | { status: 'applied' }
  | { status: 'superseded'; record: LibraryRecord }
  | {
      status: 'rejected';
      reason: RejectionReason;
      message: string;
      /** The server's version of the record, when it has one and `reason` is `futureTimestamp`. */
      record?: LibraryRecord;
    }
);

export interface PushResponse {
  /** One result for each pushed record, in the same order. */
  results: PushResult[];
}

/** The verdicts on a receipt, which `POST /auth/session` sends with status 403. */
export type ReceiptErrorCode =
  'invalidReceipt' | 'wrongProduct' | 'purchasePending' | 'purchaseRevoked';

export type ErrorCode =
  | ReceiptErrorCode
  | 'invalidRequest'
  | 'invalidToken'
  | 'notFound'
  | 'rateLimited'
  | 'internalError'
  | 'storeUnavailable'
  | 'databaseUnavailable';

/** The body of a 4xx or 5xx response. */
export interface ErrorResponse {
  code: ErrorCode;
  message: string;
}
