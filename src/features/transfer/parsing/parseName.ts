import { MAX_NAME_LENGTH } from '@/shared/records/fieldSchemas';

import { takeCodePoints } from './normalizeText';
import type { Flag, Flagged } from './song';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Control characters and, because of the `u` flag, only lone surrogates. */
const INVALID_CHARACTERS = /[\0-\x1F\uD800-\uDFFF]/gu;

/** Converts non-blank `text` to a valid record name on one line. */
export function parseName(text: string): Flagged<string> {
  const name = text
    .replace(/[\t-\r]+/g, ' ')
    .trim()
    .replace(INVALID_CHARACTERS, REPLACEMENT_CHARACTER);
  const flags: Flag[] = name.includes(REPLACEMENT_CHARACTER) ? [{ code: 'nameCharacters' }] : [];

  const value = takeCodePoints(name, MAX_NAME_LENGTH).trim();
  if (value !== name) flags.push({ code: 'nameTooLong' });
  return { value, flags };
}
