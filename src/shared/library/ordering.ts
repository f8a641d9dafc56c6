import { createMoveStamp } from './stamps';
import { compareStrings } from '../records/compareStrings';
import { MAX_ORDER } from '../records/fieldSchemas';
import type { Preset, Setlist } from '../records/records';

type OrderedRecord = Setlist | Preset;

/** Leaves room for 16 moves into one gap, and for 32,767 appends to one list. */
const ORDER_GAP = 2 ** 16;
/** Renumbering spreads rows at least this far apart, so that the next moves write one row. */
const MIN_RENUMBERED_GAP = 2 ** 8;

export function compareOrder(first: OrderedRecord, second: OrderedRecord): number {
  return first.order - second.order || compareStrings(first.id, second.id);
}

export function getNextOrder(lastOrder: number): number {
  return Math.min(lastOrder + ORDER_GAP, MAX_ORDER);
}

/** Spaces `rowCount` rows evenly between two neighbours, either of which may be absent. */
function getSpacing(
  rowCount: number,
  before: OrderedRecord | undefined,
  after: OrderedRecord | undefined,
): { lowerOrder: number; gap: number } {
  const span = (rowCount + 1) * ORDER_GAP;
  const lowerOrder = before?.order ?? Math.max((after?.order ?? span) - span, -MAX_ORDER);
  const upperOrder = after?.order ?? Math.min(lowerOrder + span, MAX_ORDER);
  return { lowerOrder, gap: Math.floor((upperOrder - lowerOrder) / (rowCount + 1)) };
}

/**
 * Returns the records to write so that `id` is at `toIndex` of the sorted `rows`: the moved row
 * alone, or with its nearest neighbours when no gap is left.
 */
export function planMove(
  rows: readonly OrderedRecord[],
  id: string,
  toIndex: number,
): OrderedRecord[] {
  const movedRow = rows.find((row) => row.id === id);
  const index = Math.min(Math.max(toIndex, 0), rows.length - 1);
  if (!movedRow || rows[index] === movedRow) return [];

  const reordered = rows.filter((row) => row !== movedRow);
  reordered.splice(index, 0, movedRow);

  // Ends at the latest when the range is the whole list, which has no neighbours.
  for (let radius = 0; ; radius += 1) {
    const start = Math.max(index - radius, 0);
    const end = Math.min(index + radius + 1, reordered.length);
    const { lowerOrder, gap } = getSpacing(end - start, reordered[start - 1], reordered[end]);
    if (gap < (radius === 0 ? 1 : MIN_RENUMBERED_GAP)) continue;

    return reordered.slice(start, end).map((row, offset) => ({
      ...row,
      order: lowerOrder + (offset + 1) * gap,
      updatedAt: createMoveStamp(row),
    }));
  }
}
