/**
 * Matches a cell that a spreadsheet would evaluate, which export prefixes with an apostrophe.
 * It also matches such a cell behind apostrophes, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
