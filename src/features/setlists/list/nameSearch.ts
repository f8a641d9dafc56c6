const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
/** iOS keyboards type U+2019 where imported names usually have U+0027. */
const APOSTROPHES = /['\u2019]/g;

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase();
}

/** Keeps the records whose name has every word of `query`, ignoring case, diacritics and width. */
export function filterByName<Item extends { name: string }>(
  records: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return records.filter(({ name }) => words.every((word) => normalizeText(name).includes(word)));
}
