import { parseDecimal } from './parseDecimal';

export interface NumberEntryRules {
  min: number;
  max: number;
  fractionDigits: 0 | 1;
}

interface NumberEntry {
  /** Always within the rules. */
  value: number;
  /** False when the text was unreadable or out of range, which the field must report. */
  isValid: boolean;
}

export function roundAndClampNumber(
  value: number,
  { min, max, fractionDigits }: NumberEntryRules,
): number {
  const scale = 10 ** fractionDigits;
  return Math.min(max, Math.max(min, Math.round(value * scale) / scale));
}

/** Reads a typed number. It is clamped when out of range, and `fallback` when unreadable. */
export function parseNumberEntry(
  text: string,
  rules: NumberEntryRules,
  fallback: number,
): NumberEntry {
  const typedValue = parseDecimal(text);
  if (typedValue === null) return { value: fallback, isValid: false };
  return {
    value: roundAndClampNumber(typedValue, rules),
    isValid: typedValue >= rules.min && typedValue <= rules.max,
  };
}
