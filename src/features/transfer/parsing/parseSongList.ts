import { LIBRARY_CAPACITY } from '@/shared/library/limits';

import { isSectionLabel } from './keywords';
import { isEmptyLine, parseLineList } from './parseLineList';
import { parseTable, type Table } from './parseTable';
import { parseTableRows } from './parseTableRows';
import { isHeadingRow, type SongRow } from './song';
import { assertSizeWithinLimit, MAX_LIST_MEGABYTES } from '../sizeLimits';
import { TransferError } from '../transferError';

export interface SongList {
  rows: SongRow[];
  /** The source of `rows` when the text is a table, so that its columns can be chosen again. */
  table: Table | null;
  /** The heading above the first song, if any. */
  title: string | null;
}

const MAX_SONG_COUNT = LIBRARY_CAPACITY.preset;
/** Leaves room for headings and multi-line cells, and bounds the work before a refusal. */
const MAX_LINE_COUNT = 2 * MAX_SONG_COUNT;

/** Binary data, PDF, RTF, XML, HTML and JSON, all of which can be valid UTF-8. */
const OTHER_FORMAT = /\0|^(?:%PDF|\{\\rtf|<\?xml|<!doctype|<html|(?:\[\s*)?\{\s*")/i;
const BACKUP_START = /^\{\s*"format":\s*"barline-backup"/;
/** Excel's `sep=;` line. */
const DELIMITER_HINT = /^\s*"?sep=.+\n/;
/** Word processors and Apple's Notes put these on the clipboard for a soft line break. */
const LINE_BREAK = /[\n\v\u2028\u2029]/;

/** Parses a pasted or opened list. Rejects with a `TransferError` when it is refused as a whole. */
export async function parseSongList(
  input: string,
  customKitIds: readonly string[] = [],
): Promise<SongList> {
  // A UTF-16 code unit takes at least one byte in UTF-8.
  assertSizeWithinLimit(input.length, MAX_LIST_MEGABYTES);
  if (BACKUP_START.test(input.trimStart())) throw new TransferError('backupAsList');
  if (OTHER_FORMAT.test(input.trimStart())) throw new TransferError('notText');

  const text = input.replace(/\r\n?/g, '\n').replace(DELIMITER_HINT, '\n');
  const lines = text.split(LINE_BREAK).map((line) => line.trim());
  const lineCount = lines.filter((line) => !isEmptyLine(line)).length;
  if (lineCount > MAX_LINE_COUNT)
    throw new TransferError('tooManyRows', { maxCount: MAX_SONG_COUNT });

  const table = parseTable(text);
  const rows = table ? await parseTableRows(table, customKitIds) : await parseLineList(lines);
  const songCount = rows.filter((row) => !isHeadingRow(row)).length;
  if (songCount === 0) throw new TransferError('noSongs');
  if (songCount > MAX_SONG_COUNT)
    throw new TransferError('tooManyRows', { maxCount: MAX_SONG_COUNT });

  const [firstRow] = rows;
  const hasTitle = firstRow && isHeadingRow(firstRow) && !isSectionLabel(firstRow.sourceText);
  return { rows, table, title: hasTitle ? firstRow.song.name : null };
}
