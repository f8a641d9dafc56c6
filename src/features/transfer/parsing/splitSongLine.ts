import { BARE_TEMPO, LABELLED_TEMPO, SEPARATED_TEMPO, TIME_SIGNATURE } from './linePatterns';
import { foldToAscii } from './normalizeText';
import { isBpmInRange } from './parseTempo';
import type { SongCells } from './song';

export interface SongLine {
  cells: SongCells;
  /** True when only a space precedes the tempo, as in `Night Bus 96` but also in `Route 66`. */
  hasBareTempo: boolean;
  /** Text after the name that is neither the tempo nor the time signature. */
  ignoredText: string;
}

interface Span {
  start: number;
  end: number;
}

/** Longer lines are not searched, which bounds the backtracking of the patterns. */
const MAX_LINE_LENGTH = 300;

const LEADING_SEPARATORS = /^[\s)\],;:|·=/.–—），、-]+/;
const TRAILING_SEPARATOR = /(?:-+|\.{4,}|[,;:|·=/–—，、：])$/;
const BRACKETS = /[()[\]]/g;
const UNCLOSED_BRACKET = / [([][^()[\]]+$/;

function findSpans(pattern: RegExp, text: string): Span[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function sliceSpan(text: string, span: Span | undefined): string {
  return span ? text.slice(span.start, span.end) : '';
}

function findBareTempo(asciiLine: string): Span | undefined {
  return findSpans(BARE_TEMPO, asciiLine)
    .filter((span) => isBpmInRange(Number(/\d+/.exec(sliceSpan(asciiLine, span))?.[0])))
    .pop();
}

/** Strips one opening bracket and one separator. Further punctuation belongs to the name. */
function stripTrailingSeparator(text: string): string {
  const textBeforeBracket = text.trimEnd().replace(/[([（]$/, '');
  return textBeforeBracket.trimEnd().replace(TRAILING_SEPARATOR, '').trimEnd();
}

/** Returns the non-empty parts of `line` outside `spans`, without the adjoining separators. */
function listRemainingTexts(line: string, spans: Span[]): string[] {
  const sortedSpans = [...spans].sort((first, second) => first.start - second.start);
  const leadingText = line.slice(0, sortedSpans[0]?.start);
  const laterTexts = sortedSpans.map((span, index) =>
    line.slice(span.end, sortedSpans[index + 1]?.start).replace(LEADING_SEPARATORS, ''),
  );
  // In `Night Bus (Am, 96)` the name ends at the bracket that holds the tempo.
  const bracketIndex = /[)\]]$/.test(line) ? leadingText.search(UNCLOSED_BRACKET) : -1;
  const nameEnd = bracketIndex === -1 ? leadingText.length : bracketIndex;
  return [leadingText.slice(0, nameEnd), leadingText.slice(nameEnd), ...laterTexts]
    .map(stripTrailingSeparator)
    .filter((text) => text !== '');
}

/** Splits a line without a list marker. The last candidate wins, since names hold numbers too. */
export function splitSongLine(line: string): SongLine {
  const nameOnly = { cells: { name: line }, hasBareTempo: false, ignoredText: '' };
  if (line.length > MAX_LINE_LENGTH) return nameOnly;

  const asciiLine = foldToAscii(line);
  const explicitTempo =
    findSpans(LABELLED_TEMPO, asciiLine).pop() ?? findSpans(SEPARATED_TEMPO, asciiLine).pop();
  const tempo = explicitTempo ?? findBareTempo(asciiLine);
  const timeSignature = findSpans(TIME_SIGNATURE, asciiLine).pop();
  const spans = [tempo, timeSignature].filter((span) => span !== undefined);
  if (spans.length === 0) return nameOnly;

  const [name, ...ignoredTexts] = listRemainingTexts(line, spans);
  return {
    cells: { name, tempo: sliceSpan(line, tempo), timeSignature: sliceSpan(line, timeSignature) },
    hasBareTempo: tempo !== explicitTempo,
    ignoredText: ignoredTexts.join(' ').replace(BRACKETS, '').trim(),
  };
}
