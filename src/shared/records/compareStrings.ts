/** Compares by UTF-16 code unit, so that the order is the same in every locale. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
