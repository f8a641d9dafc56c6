const DECIMAL_PATTERN = /^\s*([+-]?(?:\d+[.,]?\d*|[.,]\d+))\s*(?:bpm\s*)?$/i;
const MAX_INPUT_LENGTH = 40;

/**
 * Parses a typed number such as `92.5`, `92,5`, ` 92.5 bpm` or `９２．５`, in any language.
 * Returns null when `text` is not one number.
 */
export function parseDecimal(text: string): number | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  // CJK keyboards produce the ideographic full stop, which NFKC leaves unchanged.
  const asciiText = text.normalize('NFKC').replace('。', '.');
  const digits = DECIMAL_PATTERN.exec(asciiText)?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}
