import { RECORD_KINDS, type RecordKind } from '../records/records';

export type RecordCounts = Record<RecordKind, number>;

export const FREE_LIMITS: RecordCounts = { setlist: 1, preset: 3, kit: 0 };

/** Live records that fit in Android's 6 MB of AsyncStorage. See docs/storage.md. */
export const LIBRARY_CAPACITY: RecordCounts = { setlist: 500, preset: 5000, kit: 100 };

export type LimitViolation =
  /** The write would exceed the free tier's limit for `kind`. Nothing was written. */
  | { status: 'locked'; kind: RecordKind }
  /** The write would exceed the library's capacity for `kind`. Nothing was written. */
  | { status: 'full'; kind: RecordKind };

/**
 * The one rule for adding records. Only a kind that grows is checked, so a library that is over a
 * limit, as after a refund, can still be edited.
 */
export function findLimitViolation(
  liveCounts: RecordCounts,
  addedCounts: Partial<RecordCounts>,
  isPremium: boolean,
): LimitViolation | null {
  const findExceededKind = (limits: RecordCounts): RecordKind | undefined =>
    RECORD_KINDS.find((kind) => {
      const addedCount = addedCounts[kind] ?? 0;
      return addedCount > 0 && liveCounts[kind] + addedCount > limits[kind];
    });

  // Capacity comes first, so that nobody is offered a purchase that would not allow the write.
  const fullKind = findExceededKind(LIBRARY_CAPACITY);
  if (fullKind) return { status: 'full', kind: fullKind };

  const lockedKind = isPremium ? undefined : findExceededKind(FREE_LIMITS);
  return lockedKind ? { status: 'locked', kind: lockedKind } : null;
}
