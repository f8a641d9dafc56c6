// Every pattern here expects a line that has been through `foldToAscii`.
import { TEMPO_MARK_SOURCE } from './tempoMarks';

/** The digits neither continue nor begin a time signature, as the `3` of `84,3/4` does. */
const END_OF_NUMBER = String.raw`(?![\d/])`;
const APPROXIMATION = String.raw`(?:[~≈] ?|\bca?\. ?)`;
const FRACTION = String.raw`(?:[.,]\d+${END_OF_NUMBER})`;
const RANGE_END = String.raw`(?:-\d{2,3}${END_OF_NUMBER})`;
/** `96`, `92,5`, `~148` or `120-126`. One digit is a part number, and four are a year. */
const TEMPO = String.raw`${APPROXIMATION}?\d{2,3}${FRACTION}?${RANGE_END}?`;
const PLACEHOLDER = String.raw`n/a|tb[acd]|\?{1,3}`;

/** Excludes the punctuation inside `3:45`, `92,5` and `Blink-182`. */
const AFTER_SEPARATOR = String.raw`(?<=(?:[(\[;|\t=·、]|\D[,:]|[,:/-] | [-/]|\.\.|  ) ?)`;
/** The end of the line, a separator or a time signature follows. */
const BEFORE_SEPARATOR = String.raw`(?= *(?:\.?$|[()[\];|\t·]|[,-](?!\d))| [-/] |[ ,-]+\d+/\d)`;

const UNIT_LABEL = String.raw`(?<![a-z\d])(?:${TEMPO_MARK_SOURCE}) ?=`;
const WORD_LABEL = String.raw`\btempo ?[:=]|\bbpm ?[:=]?|@`;
/** `♩. = 72`, `Tempo: 132` or `@132`. */
const LABEL_THEN_TEMPO = String.raw`(?:${UNIT_LABEL}|${WORD_LABEL}) ?${TEMPO}${END_OF_NUMBER}(?: ?bpm\b)?`;
/** `132 bpm`, but not the `66 bpm` of `Route 66 bpm 140`. */
const TEMPO_THEN_LABEL = String.raw`(?<!\d)(?:${TEMPO}|\d+(?:\.\d+)?) {0,2}bpm\b(?![ :=]+\d+${END_OF_NUMBER})`;

export const LABELLED_TEMPO = new RegExp(`${LABEL_THEN_TEMPO}|${TEMPO_THEN_LABEL}`, 'gi');

/** The end of `Route 66 - 140`, `Slow Waltz (84)` or `New One - TBD`. */
export const SEPARATED_TEMPO = new RegExp(
  `${AFTER_SEPARATOR}(?:(?:tempo )?${TEMPO}|${PLACEHOLDER})${BEFORE_SEPARATOR}`,
  'gi',
);

/** The end of `Night Bus 96`. */
export const BARE_TEMPO = new RegExp(`(?<=[ ,-])${TEMPO}${BEFORE_SEPARATOR}`, 'gi');

/** The denominator is a note value, so that `24/7` stays in a name. */
export const TIME_SIGNATURE = new RegExp(
  String.raw`(?<=[\s(\[,;|-])\d{1,2} ?/ ?(?:2|4|8|16|32)(?:${BEFORE_SEPARATOR}|(?=[ ,][\d~@♩♪]))`,
  'g',
);
