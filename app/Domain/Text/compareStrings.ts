/** Compares by code unit, which suits dates, ids and order keys and avoids a collator call. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
