import type { ScanInput, TokenCandidate } from './captureToken';
import { matchAbsoluteDate } from './matchAbsoluteDate';
import { matchRelativeDate } from './matchRelativeDate';
import { matchAt } from './tokenPattern';

const PREPOSITION = /(?:due:?\s+(?:on|by)|due:?|on|by)\s+/iy;

/** Matches a date together with its preposition. */
export function matchDate(input: ScanInput, start: number): TokenCandidate | undefined {
  const dateStart = matchAt(PREPOSITION, input.text, start)?.end ?? start;
  const hasPreposition = dateStart > start;
  const candidate =
    matchAbsoluteDate(input, dateStart, hasPreposition) ??
    matchRelativeDate(input, dateStart, hasPreposition);
  return candidate && { ...candidate, start };
}
