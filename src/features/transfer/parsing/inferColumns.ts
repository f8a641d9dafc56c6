import type { ColumnMap } from './keywords';
import { isBpmInRange, parseWrittenTempo } from './parseTempo';

export function isTempoCell(cell: string): boolean {
  const tempo = parseWrittenTempo(cell);
  return tempo !== null && isBpmInRange(tempo.bpm);
}

function isSignatureCell(cell: string): boolean {
  return /^\d{1,2}\/(?:2|4|8|16)$/.test(cell);
}

function isNameCell(cell: string): boolean {
  return /[^\d\s.,:/)-]/.test(cell) && !isTempoCell(cell);
}

/** Finds the first column in which most of the non-empty cells satisfy `predicate`. */
function findColumnIndex(
  rows: readonly string[][],
  predicate: (cell: string) => boolean,
): number | undefined {
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
    const cells = rows.map((row) => row[columnIndex] ?? '').filter((cell) => cell !== '');
    if (cells.filter(predicate).length > cells.length / 2) return columnIndex;
  }
  return undefined;
}

/** Infers columns from the content of `rows`, for a table whose header does not name them. */
export function inferColumns(rows: readonly string[][]): ColumnMap {
  return {
    name: findColumnIndex(rows, isNameCell),
    tempo: findColumnIndex(rows, isTempoCell),
    timeSignature: findColumnIndex(rows, isSignatureCell),
  };
}
