import Papa from 'papaparse';

import { unescapeFormula } from './formulaEscape';
import { inferColumns, isTempoCell } from './inferColumns';
import { matchHeaderCells, type ColumnMap } from './keywords';
import { hasListMarker, isEmptyLine } from './parseLineList';
import { splitSongLine } from './splitSongLine';
import { TransferError } from '../transferError';

interface TableLayout {
  delimiter: string;
  /** The index of the header among the non-empty rows, or -1 when there is none. */
  headerIndex: number;
  columns: ColumnMap;
}

export interface Table extends TableLayout {
  /** Every non-empty row, including the header and the rows above it. */
  rows: string[][];
}

const DELIMITERS = ['\t', ';', '|', ','];
/** The layout is detected from this many leading rows. */
const SAMPLE_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 200;

export function countFilledCells(row: readonly string[]): number {
  return row.filter((cell) => cell !== '').length;
}

function normalizeRows(rows: string[][]): string[][] {
  return rows
    .filter((row) => !row.every(isEmptyLine))
    .map((row) => row.slice(0, MAX_COLUMN_COUNT).map((cell) => unescapeFormula(cell.trim())));
}

function parseSampleRows(text: string, delimiter: string): string[][] {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  return normalizeRows(data);
}

/** True for a row that the line reader understands better, such as `1. Night Bus, 96`. */
function isSongLine([firstCell = '', ...otherCells]: string[]): boolean {
  if (hasListMarker(firstCell)) return true;
  return otherCells.length === 0 && Boolean(splitSongLine(firstCell).cells.tempo);
}

/** Counts the fields that the row at `rowIndex` names, or returns 0 when it is not a header. */
function countHeaderFields(rows: string[][], rowIndex: number): number {
  const [row = [], nextRow = []] = rows.slice(rowIndex);
  const columns = matchHeaderCells(row);
  const hasMainField =
    columns.name !== undefined || (columns.tempo !== undefined && row.length > 1);
  if (!hasMainField || row.some(isTempoCell)) return 0;

  const fieldCount = Object.keys(columns).length;
  if (fieldCount > 1) return fieldCount;
  // One header word may be a song, as in `Name, acoustic`, unless the table starts with it.
  const firstFullRowIndex = rows.findIndex(
    (other) => countFilledCells(other) >= countFilledCells(row),
  );
  const startsTable = rowIndex === firstFullRowIndex && nextRow.length === row.length;
  return startsTable && !isSongLine(nextRow) ? 1 : 0;
}

/** Finds the delimiter and row that together name the most fields. */
function detectHeaderLayout(text: string): TableLayout | undefined {
  let bestLayout: TableLayout | undefined;
  let bestFieldCount = 0;
  for (const delimiter of DELIMITERS) {
    const rows = parseSampleRows(text, delimiter);
    for (const [headerIndex, row] of rows.entries()) {
      const fieldCount = countHeaderFields(rows, headerIndex);
      if (fieldCount <= bestFieldCount) continue;
      // Under a header such as `Time` the signatures would otherwise become 4/4 without a flag.
      const { timeSignature } = inferColumns(rows.slice(headerIndex + 1));
      bestLayout = { delimiter, headerIndex, columns: { timeSignature, ...matchHeaderCells(row) } };
      bestFieldCount = fieldCount;
    }
  }
  return bestLayout;
}

/** Without a header, a table needs rows of equal length, a column of names and one of tempos. */
function detectHeaderlessLayout(text: string): TableLayout | undefined {
  for (const delimiter of DELIMITERS) {
    const rows = parseSampleRows(text, delimiter);
    const splitRows = rows.filter((row) => row.length > 1);
    const rowLengths = new Set(splitRows.map((row) => row.length));
    if (rowLengths.size !== 1 || rows.some(isSongLine)) continue;

    const columns = inferColumns(splitRows);
    if (columns.name !== undefined && columns.tempo !== undefined) {
      return { delimiter, headerIndex: -1, columns };
    }
  }
  return undefined;
}

/** Parses `text` with LF line endings. Returns null when it is not a table. */
export function parseTable(text: string): Table | null {
  const layout = detectHeaderLayout(text) ?? detectHeaderlessLayout(text);
  if (!layout) return null;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: layout.delimiter });
  // After an unbalanced quote, the following rows would merge into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const lineNumber = text.slice(0, quoteError.index).split('\n').length;
    throw new TransferError('unbalancedQuote', { lineNumber });
  }
  return { ...layout, rows: normalizeRows(data) };
}
