import { isHeadingRow, type Song, type SongRow } from '../parsing/song';

/** What the user has changed in one row. */
export interface RowEdit {
  song?: Song;
  isSelected?: boolean;
}

export interface PreviewRow extends SongRow {
  /** The row's position in the source, which a filter or a change of columns does not alter. */
  index: number;
  isSelected: boolean;
}

/** Applies `edits` by row index. Of the other rows, the first `maxSelectedCount` songs are selected. */
export function applyRowEdits(
  rows: readonly SongRow[],
  edits: ReadonlyMap<number, RowEdit>,
  maxSelectedCount: number,
): PreviewRow[] {
  const defaultSelection = new Set(
    rows.filter((row) => !isHeadingRow(row)).slice(0, maxSelectedCount),
  );
  return rows.map((row, index) => {
    const { song, isSelected = defaultSelection.has(row) } = edits.get(index) ?? {};
    if (song) return { ...row, index, isSelected, song, flags: [] };
    // A heading that the user selects becomes a song, and has no tempo.
    if (isSelected && isHeadingRow(row))
      return { ...row, index, isSelected, flags: [{ code: 'tempoMissing' }] };
    return { ...row, index, isSelected };
  });
}
