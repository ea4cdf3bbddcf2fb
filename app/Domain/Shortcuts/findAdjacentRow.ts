/**
 * Returns the row `offset` positions from the selected record, or `undefined` past either end.
 * Without a selection in `rows`, returns the first row for 1 and the last for -1. A record that has
 * several rows counts only at its first.
 */
export function findAdjacentRow<Row extends { recordId: string }>(
  rows: readonly Row[],
  selectedRecordId: string | undefined,
  offset: 1 | -1,
): Row | undefined {
  const recordIds = [...new Set(rows.map((row) => row.recordId))];
  const selectedIndex = recordIds.findIndex((recordId) => recordId === selectedRecordId);
  const initialIndex = offset === 1 ? 0 : recordIds.length - 1;
  const recordId = recordIds[selectedIndex < 0 ? initialIndex : selectedIndex + offset];
  return rows.find((row) => row.recordId === recordId);
}
