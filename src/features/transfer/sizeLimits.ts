import { TransferError } from './transferError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_LIST_MEGABYTES = 2;
/** Above the size of a backup of a full library with the longest names. */
export const MAX_BACKUP_MEGABYTES = 8;

export function assertSizeWithinLimit(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new TransferError('tooLarge', { maxMegabytes });
  }
}
