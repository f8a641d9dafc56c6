import { createHeadingRow, createSongRow, stripHeadingMarkup } from './createSongRow';
import { isSectionLabel, matchHeaderCells } from './keywords';
import { mapInSlices } from './mapInSlices';
import { foldToAscii } from './normalizeText';
import { parseWrittenTempo } from './parseTempo';
import type { Flag, SongRow } from './song';
import { splitSongLine, type SongLine } from './splitSongLine';

interface ListItem extends SongLine {
  line: string;
}

/** `1.`, `1)`, `(1)`, `#1`, a bullet or a checkbox. `5.15` is a name. */
const LIST_MARKER =
  /^(?:\(?\d{1,4}(?:\.?\)|\.-?(?![\d.])|、)|#\d{1,4}[.:]?\s|[-*+]\s(?:\[[ x]\])?|[•·◦▪●・])\s*(?=\S)/i;
/** `1 `, `01 - ` or `1: `. It is a marker only where the lines count up, unlike `2 Doors Down`. */
const PLAIN_NUMBER = /^\d{1,4}(?:\s?[-:]\s?(?=\D)|\s)\s*(?=\S)/;
const FIRST_ITEM_MARKER = /^0*1[.)](?!\d)/;
/** A blank line, a horizontal rule, an empty spreadsheet row, or a Markdown code fence. */
const EMPTY_LINE = /^(?:[\s\u200b\x1a,;|:=_*~–—-]*|```\w*)$/;

export function isEmptyLine(line: string): boolean {
  return EMPTY_LINE.test(line);
}

export function hasListMarker(line: string): boolean {
  return LIST_MARKER.test(foldToAscii(line));
}

function hasPlainNumbering(lines: readonly string[]): boolean {
  const numbers = lines.filter((line) => PLAIN_NUMBER.test(line)).map((line) => parseInt(line, 10));
  const incrementCount = numbers.filter(
    (number, index) => numbers[index - 1] === number - 1,
  ).length;
  return incrementCount >= lines.length / 2;
}

function splitListItem(line: string, markerPattern: RegExp): ListItem {
  const markerLength = markerPattern.exec(foldToAscii(line))?.[0].length ?? 0;
  return { ...splitSongLine(line.slice(markerLength)), line };
}

/** True for a line such as `Song - BPM` above a list that is not a table. */
function isColumnHeader(line: string): boolean {
  const columns = matchHeaderCells(line.split(/\s+/));
  return columns.name !== undefined && columns.tempo !== undefined;
}

function isHeading({ line, cells, hasBareTempo }: ListItem): boolean {
  if (cells.tempo) return hasBareTempo && line.startsWith('# ');
  return stripHeadingMarkup(line) !== line || isSectionLabel(line) || isColumnHeader(line);
}

/** The first line is a title when the numbering starts below it, or a gap or heading sets it apart. */
function startsWithTitle(
  lines: readonly string[],
  [first, second, third]: readonly ListItem[],
): boolean {
  if (!first || !second) return false;
  const precedesGap = isEmptyLine(lines[lines.indexOf(first.line) + 1] ?? '');
  if (FIRST_ITEM_MARKER.test(second.line)) return precedesGap || !hasListMarker(first.line);
  if (first.cells.tempo || hasListMarker(first.line)) return false;
  if (hasListMarker(second.line) || matchHeaderCells([first.line]).name === 0) return true;
  if (!isHeading(second)) return precedesGap && Boolean(second.cells.tempo);
  return precedesGap || Boolean(third && (third.cells.tempo || hasListMarker(third.line)));
}

/** Parses trimmed `lines` that hold one song each. */
export async function parseLineList(lines: readonly string[]): Promise<SongRow[]> {
  const contentLines = lines.filter((line) => !isEmptyLine(line));
  const markerPattern = hasPlainNumbering(contentLines) ? PLAIN_NUMBER : LIST_MARKER;
  const items = await mapInSlices(contentLines, (line) => splitListItem(line, markerPattern));
  const hasTitle = startsWithTitle(lines, items);
  // A trailing number may belong to the name, unless the list writes most of its tempos that way.
  const bareTempoCount = items.filter((item) => item.hasBareTempo).length;
  const isBareTempoAmbiguous = bareTempoCount <= Math.max(1, items.length / 2);

  return mapInSlices(items, (item, index) => {
    const { line, cells, hasBareTempo, ignoredText } = item;
    if ((index === 0 && hasTitle) || isHeading(item)) return createHeadingRow(line);
    const sourceFlags: Flag[] = [];
    // `parseTempo` already flags a range such as `100-170`.
    if (hasBareTempo && isBareTempoAmbiguous && parseWrittenTempo(cells.tempo ?? ''))
      sourceFlags.push({ code: 'tempoAmbiguous', text: line });
    if (ignoredText) sourceFlags.push({ code: 'textIgnored', text: ignoredText });
    return createSongRow({ sourceText: line, cells, sourceFlags });
  });
}
