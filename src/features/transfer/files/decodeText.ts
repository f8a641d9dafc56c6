import { TransferError } from '../transferError';

export function decodeText(bytes: ArrayBuffer | Uint8Array): string {
  try {
    // Expo installs TextDecoder on phones. It drops a byte order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TransferError('notText');
  }
}
