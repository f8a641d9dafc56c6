import { processInSlices } from '@/shared/library/slices';

/** Longer than the library's slices, because a row is parsed faster than a record is validated. */
const ROWS_PER_SLICE = 500;

/** Like `rows.map`, but lets the event loop run between slices. */
export async function mapInSlices<Row, Result>(
  rows: readonly Row[],
  mapRow: (row: Row, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  const mapSlice = (slice: Row[]): void => {
    for (const row of slice) results.push(mapRow(row, results.length));
  };
  await processInSlices(rows, mapSlice, ROWS_PER_SLICE);
  return results;
}
