import type { RecordKind, RecordRef } from './records';

export function getKeyPrefix(kind: RecordKind): string {
  return `${kind}:`;
}

/** Identifies a record among those of every kind. */
export function getRecordKey({ kind, id }: RecordRef): string {
  return getKeyPrefix(kind) + id;
}
