import { compareStrings } from './compareStrings';
import { isPlainObject } from './isPlainObject';
import type { LibraryRecord } from './records';

/** Serialises with sorted keys, so that equal content gives equal text on every device. */
function toCanonicalJson(record: LibraryRecord): string {
  return JSON.stringify(record, (_key, value: unknown) => {
    if (!isPlainObject(value)) return value;
    const entries = Object.entries(value);
    return Object.fromEntries(entries.sort(([first], [second]) => compareStrings(first, second)));
  });
}

/**
 * The merge rule of app and server. Positive when `first` wins, negative when `second` wins,
 * and 0 only when the two versions are identical.
 */
export function compareVersions(first: LibraryRecord, second: LibraryRecord): number {
  return (
    compareStrings(first.updatedAt, second.updatedAt) ||
    Number(first.deleted) - Number(second.deleted) ||
    compareStrings(toCanonicalJson(first), toCanonicalJson(second))
  );
}
