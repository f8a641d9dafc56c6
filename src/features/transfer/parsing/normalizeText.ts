const FULL_WIDTH_OFFSET = 0xfee0;
const IGNORED_IN_KEYWORDS = /[\s\u0300-\u036f\u200b!-/:-@[-`{-~–—【】]/g;

/**
 * Maps full-width ASCII, dashes and typographic spaces to ASCII. The length is unchanged, so an
 * index into the result is valid in `text`.
 */
export function foldToAscii(text: string): string {
  return text
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[‐-―−]/g, '-')
    .replace(/[^\S\t]|\u200b/g, ' ');
}

/** Returns a lookup key that ignores case, diacritics, spaces and punctuation. */
export function toKeyword(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_IN_KEYWORDS, '').replace(/ı/g, 'i');
}

/** Finds the value that `text` spells, such as `dottedQuarter` for "Dotted quarter". */
export function findEnumValue<Value extends string>(
  values: readonly Value[],
  text: string,
): Value | undefined {
  const keyword = toKeyword(text);
  return values.find((value) => value.toLowerCase() === keyword);
}

export function takeCodePoints(text: string, count: number): string {
  // A code point takes at most two code units, so the rest of a long text need not be split.
  return Array.from(text.slice(0, 2 * count))
    .slice(0, count)
    .join('');
}
