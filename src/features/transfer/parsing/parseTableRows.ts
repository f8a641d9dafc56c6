import { createHeadingRow, createSongRow } from './createSongRow';
import { isTempoCell } from './inferColumns';
import { isSectionLabel, isTotalLabel, type ColumnMap } from './keywords';
import { mapInSlices } from './mapInSlices';
import { countFilledCells, type Table } from './parseTable';
import { SONG_FIELDS, type SongCells, type SongRow } from './song';

function joinCells(row: readonly string[]): string {
  return row.filter((cell) => cell !== '').join(', ');
}

function selectCells(row: readonly string[], columns: ColumnMap): SongCells {
  const cells: SongCells = {};
  for (const field of SONG_FIELDS) {
    const columnIndex = columns[field];
    if (columnIndex !== undefined) cells[field] = row[columnIndex];
  }
  return cells;
}

function getMaxCellCount(firstRow: readonly string[], bodyRows: readonly string[][]): number {
  // Some exporters end every row but the header with a delimiter.
  const hasTrailingDelimiter = bodyRows.every(
    (row) => row[firstRow.length] !== undefined && row.at(-1) === '',
  );
  return hasTrailingDelimiter ? firstRow.length + 1 : firstRow.length;
}

/** A sum of time signatures has no slash, which tells the row from a song named "Total". */
function isTotalRow(row: readonly string[], cells: SongCells): boolean {
  return row.some(isTotalLabel) && !cells.timeSignature?.includes('/');
}

function countTitleRows({ rows, headerIndex }: Table): number {
  if (headerIndex !== -1) return headerIndex;
  const firstFullRowIndex = rows.findIndex((row) => countFilledCells(row) > 1);
  return Math.max(0, firstFullRowIndex);
}

/** Parses each row of `table` but its header through `table.columns`. */
export async function parseTableRows(
  table: Table,
  customKitIds: readonly string[],
): Promise<SongRow[]> {
  const { rows, headerIndex, columns } = table;
  const header = rows[headerIndex];
  const titleCount = countTitleRows(table);
  const bodyRows = rows.slice(header ? titleCount + 1 : titleCount);
  const maxCellCount = getMaxCellCount(rows[titleCount] ?? [], bodyRows);
  const headerText = joinCells(header ?? []);

  function parseBodyRow(row: string[], index: number): SongRow {
    const sourceText = joinCells(row);
    const cells = selectCells(row, columns);
    const { name, tempo = '' } = cells;
    const isSection = name ? !tempo && isSectionLabel(name) : !isTempoCell(tempo);
    const isFooter = index === bodyRows.length - 1 && isTotalRow(row, cells);
    const isHeader = sourceText === headerText;
    if (isSection || isFooter || isHeader) return createHeadingRow(name || sourceText);

    return createSongRow({
      sourceText,
      cells,
      sourceFlags: row.length > maxCellCount ? [{ code: 'tooManyCells', text: sourceText }] : [],
      customKitIds,
    });
  }

  const titleRows = rows.slice(0, titleCount).map(joinCells).map(createHeadingRow);
  return [...titleRows, ...(await mapInSlices(bodyRows, parseBodyRow))];
}
