import { TEMPO_UNITS, type TempoUnit } from '@/shared/music/clickSettings';

/**
 * The ways to write a tempo unit before `=`. The first is used for export; it is a fraction for
 * the half note, whose glyph is missing from many fonts.
 */
export const TEMPO_MARKS: Record<TempoUnit, [string, ...string[]]> = {
  quarter: ['♩', '1/4', 'quarter', 'quarter note', 'crotchet'],
  dottedQuarter: ['♩.', '3/8', 'dotted quarter', 'dotted quarter note', 'dotted crotchet'],
  eighth: ['♪', '1/8', 'eighth', 'eighth note', 'quaver'],
  half: ['1/2', '\u{1D15E}', '\u{1D157}\u{1D165}', 'half', 'half note', 'minim'],
};

/** The source of a regular expression that matches any mark. */
export const TEMPO_MARK_SOURCE = Object.values(TEMPO_MARKS).flat().join('|').replace(/\./g, '\\.');

export function findTempoUnit(mark: string): TempoUnit | undefined {
  const normalizedMark = mark.trim().toLowerCase();
  return TEMPO_UNITS.find((tempoUnit) => TEMPO_MARKS[tempoUnit].includes(normalizedMark));
}
