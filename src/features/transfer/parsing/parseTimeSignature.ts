import {
  BEAT_UNITS,
  MAX_BEATS_PER_BAR,
  MIN_BEATS_PER_BAR,
  type TimeSignature,
} from '@/shared/music/clickSettings';

import type { Flagged } from './song';

const COMMON_TIME: TimeSignature = { beatsPerBar: 4, beatUnit: 4 };

/** Matches `6/8`, `4` and `4.0`. A leading apostrophe is a spreadsheet's marker for text. */
const SIGNATURE_PATTERN = /^'?(\d{1,2})(?:[.,]0+|\s*[/⁄]\s*(\d{1,2}))?$/;
/** Captures day and month, in either order, from a date with or without a year. */
const DATE_PATTERN =
  /^(?:\d{4}[./-])?(\d{1,2}|[a-zäéû]{3,5})[./-] ?(\d{1,2}|[a-zäéû]{3,5})(?:\.|[./-]\d{2,4})?$/;
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^f[eé][bv]/,
  /^m[aä]?r/,
  /^a[pbv]r/,
  /^m(ay|ai|ag|ei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^a(ug|oû|go)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

function createSignature(beatsPerBar: number, denominator: number): TimeSignature | undefined {
  const beatUnit = BEAT_UNITS.find((unit) => unit === denominator);
  const isInRange = beatsPerBar >= MIN_BEATS_PER_BAR && beatsPerBar <= MAX_BEATS_PER_BAR;
  return beatUnit && isInRange ? { beatsPerBar, beatUnit } : undefined;
}

function parseWrittenSignature(text: string): TimeSignature | undefined {
  if (text === '' || text.toUpperCase() === 'C') return COMMON_TIME;
  const match = SIGNATURE_PATTERN.exec(text.normalize('NFKC'));
  return match ? createSignature(Number(match[1]), Number(match[2] ?? 4)) : undefined;
}

function parseDayOrMonth(text: string): number {
  return Number(text) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
}

/** Spreadsheets convert a typed `3/4` to a date, and save `4-Mar`, `03. Apr` or `3/4/2027`. */
function parseDateAsSignature(text: string): TimeSignature | undefined {
  const match = DATE_PATTERN.exec(text.toLowerCase());
  if (!match || SIGNATURE_PATTERN.test(text)) return undefined;
  const [first = 0, second = 0] = match.slice(1).map(parseDayOrMonth);
  // The order of day and month is unknown. Where both orders are valid, x/4 is the likelier.
  if (first === 4) return createSignature(second, first);
  return createSignature(first, second) ?? createSignature(second, first);
}

export function parseTimeSignature(text = ''): Flagged<TimeSignature> {
  const writtenSignature = parseWrittenSignature(text);
  if (writtenSignature) return { value: writtenSignature, flags: [] };

  const dateSignature = parseDateAsSignature(text);
  if (dateSignature) return { value: dateSignature, flags: [{ code: 'signatureFromDate', text }] };
  return { value: COMMON_TIME, flags: [{ code: 'signatureUnreadable', text }] };
}
