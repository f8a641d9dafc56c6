import type { ParseKeys } from 'i18next';

import type { Notice } from '@/shared/notices/noticeStore';

type TransferErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'notText'
  | 'unbalancedQuote'
  | 'noSongs'
  | 'clipboardEmpty'
  | 'backupAsList'
  | 'notBackup'
  | 'newerBackup';

/** Input that is refused as a whole. `code` and `values` select the message that the user sees. */
export class TransferError extends Error {
  readonly code: TransferErrorCode;
  readonly values: Record<string, number>;

  constructor(code: TransferErrorCode, values: Record<string, number> = {}) {
    super(`Input refused: ${code} ${JSON.stringify(values)}`);
    this.code = code;
    this.values = values;
  }
}

/** `fallbackKey` is the message for an error of the platform, such as a failed read. */
export function createErrorNotice(error: unknown, fallbackKey: ParseKeys): Notice {
  return error instanceof TransferError
    ? { messageKey: `transfer.errors.${error.code}`, values: error.values, isError: true }
    : { messageKey: fallbackKey, isError: true };
}
