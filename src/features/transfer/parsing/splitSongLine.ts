import { foldToAscii } from './normalizeText';
import { isBpmInRange } from './parseTempo';
import type { SongCells } from './song';
import { TEMPO_MARK_SOURCE } from './tempoMarks';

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

/** Longer lines are not searched, which bounds the backtracking of the patterns below. */
const MAX_LINE_LENGTH = 300;

const NUMBER = String.raw`(?:[~≈] ?|\bca?\. ?)?\d{2,3}(?:[.,]\d+(?![\d/]))?`;
const NUMBER_OR_RANGE = String.raw`${NUMBER}(?:-\d{2,3}(?![\d/]))?`;
const AFTER_SEPARATOR = String.raw`(?<=(?:[(\[;|\t=·、]|\D[,:]|[,:/-] | [-/]|\.\.|  ) ?)`;
const BEFORE_SEPARATOR = String.raw`(?= *(?:\.?$|[()[\];|\t·]|[,-](?!\d))| [-/] |[ ,-]+\d+/\d)`;

/** `132 bpm`, `♩. = 72`, `Tempo: 132` or `@132`. */
const LABELLED_TEMPO = new RegExp(
  String.raw`(?:(?<![a-z\d])(?:${TEMPO_MARK_SOURCE}) ?=|\b(?:tempo ?[:=]|bpm ?[:=]?)|@) ?${NUMBER_OR_RANGE}(?![\d/])(?: ?bpm\b)?` +
    String.raw`|(?<!\d)(?:${NUMBER_OR_RANGE}|\d+(?:\.\d+)?) {0,2}bpm\b`,
  'gi',
);
/** The end of `Route 66 - 140`, `Slow Waltz (84)` or `New One - TBD`. */
const SEPARATED_TEMPO = new RegExp(
  String.raw`${AFTER_SEPARATOR}(?:(?:tempo )?${NUMBER_OR_RANGE}|n/a|tb[acd]|\?{1,3})${BEFORE_SEPARATOR}`,
  'gi',
);
const BARE_TEMPO = new RegExp(`(?<=[ ,-])${NUMBER_OR_RANGE}${BEFORE_SEPARATOR}`, 'gi');
/** The denominator is a note value, so that `24/7` stays in a name. */
const TIME_SIGNATURE = new RegExp(
  String.raw`(?<=[\s(\[,;|-])\d{1,2} ?/ ?(?:2|4|8|16|32)(?:${BEFORE_SEPARATOR}|(?= [\d~@♩♪]))`,
  'g',
);

const LEADING_SEPARATORS = /^[\s)\],;:|·=/.–—），、-]+/;
const TRAILING_SEPARATOR = /(?:-+|\.{4,}|[,;:|·=/–—，、：])$/;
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
    ignoredText: ignoredTexts
      .join(' ')
      .replace(/[()[\]]/g, '')
      .trim(),
  };
}
