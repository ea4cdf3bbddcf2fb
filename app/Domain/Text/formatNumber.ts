/** Formats as "1,200" or "10,000.5". */
export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
