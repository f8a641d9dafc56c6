import type { LibraryRecord } from '../records/records';

const EDIT_STEP_MS = 1000;
const MOVE_STEP_MS = 1;

/** An edit beats the version that it edited, even when the device's clock is behind. */
export function createEditStamp(previous: LibraryRecord | undefined, nowMs: number): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + EDIT_STEP_MS : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** A move beats the version that it moved, and loses to any concurrent edit or delete. */
export function createMoveStamp(previous: LibraryRecord): string {
  return new Date(Date.parse(previous.updatedAt) + MOVE_STEP_MS).toISOString();
}

/** A restore beats the version that it replaced, and loses to any later edit. */
export function createRestoreStamp(
  previous: LibraryRecord | undefined,
  backupUpdatedAt: string,
  restoredAtMs: number,
): string {
  return createEditStamp(previous, Math.min(Date.parse(backupUpdatedAt), restoredAtMs));
}
