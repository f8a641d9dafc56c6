import { parseRecord } from '@/shared/records/parseRecord';
import type { LibraryRecord } from '@/shared/records/records';
import type { PushResult, RejectionReason } from '@/shared/records/syncProtocol';

import { MAX_RECORD_BYTES, MAX_RECORD_DEPTH } from '../limits';

type Rejection = Extract<PushResult, { status: 'rejected' }>;

export type ValidationResult = { status: 'valid'; record: LibraryRecord } | Rejection;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (!isObject(value)) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function readStringField(value: unknown, field: string): string | null {
  return isObject(value) && typeof value[field] === 'string' ? value[field] : null;
}

export function rejectRecord(value: unknown, reason: RejectionReason, message: string): Rejection {
  const kind = readStringField(value, 'kind');
  const id = readStringField(value, 'id');
  return { kind, id, status: 'rejected', reason, message };
}

/** Makes the checks that need no stored state. Never throws, so one record cannot fail a batch. */
export function validatePushedRecord(value: unknown): ValidationResult {
  // Depth comes first, because JSON.stringify overflows the stack on deeply nested input.
  if (exceedsDepth(value, MAX_RECORD_DEPTH)) {
    return rejectRecord(value, 'tooLarge', `record must nest at most ${MAX_RECORD_DEPTH} levels`);
  }
  if (Buffer.byteLength(JSON.stringify(value)) > MAX_RECORD_BYTES) {
    return rejectRecord(value, 'tooLarge', `record must be at most ${MAX_RECORD_BYTES} bytes`);
  }
  try {
    return { status: 'valid', record: parseRecord(value) };
  } catch (error) {
    return rejectRecord(value, 'invalid', error instanceof Error ? error.message : String(error));
  }
}
