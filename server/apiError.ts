import type { ErrorCode } from '@/shared/records/syncProtocol';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidToken: 401,
  invalidReceipt: 403,
  wrongProduct: 403,
  purchasePending: 403,
  purchaseRevoked: 403,
  notFound: 404,
  rateLimited: 429,
  internalError: 500,
  storeUnavailable: 503,
  databaseUnavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}
