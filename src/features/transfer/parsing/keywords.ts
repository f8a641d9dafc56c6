import { toKeyword } from './normalizeText';
import { CSV_HEADERS, SONG_FIELDS, type SongField } from './song';
import { VOCABULARY } from './vocabulary';

/** The column index of each field that a table has. */
export type ColumnMap = Partial<Record<SongField, number>>;

function listKeywords(category: keyof typeof VOCABULARY.en): string[] {
  return Object.values(VOCABULARY).flatMap((words) => words[category].map(toKeyword));
}

const HEADER_KEYWORDS: Partial<Record<SongField, string[]>> = {
  name: listKeywords('name'),
  tempo: listKeywords('tempo').flatMap((keyword) => [`${keyword}bpm`, keyword]),
  timeSignature: listKeywords('timeSignature'),
};

const SECTION_KEYWORDS = new Set(listKeywords('sections'));
const TOTAL_KEYWORDS = new Set(listKeywords('totals'));
const ORDINAL_OR_DURATION = /\d+(?:st|nd|rd|th|min[a-z]*$|mins?)?/g;

/** Maps each field to the cell of `headerCells` that names it. */
export function matchHeaderCells(headerCells: readonly string[]): ColumnMap {
  const cellKeywords = headerCells.map(toKeyword);
  const columns: ColumnMap = {};
  for (const field of SONG_FIELDS) {
    const keywords = HEADER_KEYWORDS[field] ?? [toKeyword(CSV_HEADERS[field])];
    const match = keywords.find((keyword) => cellKeywords.includes(keyword));
    if (match !== undefined) columns[field] = cellKeywords.indexOf(match);
  }
  return columns;
}

/** True for text such as `BREAK`, `Set 2` or `-- Encore --`. */
export function isSectionLabel(text: string): boolean {
  return SECTION_KEYWORDS.has(toKeyword(text).replace(ORDINAL_OR_DURATION, ''));
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_KEYWORDS.has(toKeyword(text));
}
