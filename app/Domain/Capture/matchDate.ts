import type { ScanInput, TokenCandidate } from './captureToken';
import { matchAbsoluteDate } from './matchAbsoluteDate';
import { matchRelativeDate } from './matchRelativeDate';
import { getPreviousWord, matchAt } from './tokenPattern';

// In "turn the heating on tomorrow", "on" belongs to the verb.
const ON = String.raw`on(?!\s+(?:to|tm|in\b|next\s+(?:week|month)|this\s+(?:morning|afternoon|evening)))`;

/** The first group makes a date certain. "For" and "before" also precede other nouns. */
const PREPOSITION = new RegExp(
  String.raw`(?:(due:?(?:\s+(?:on|by))?|starting(?:\s+(?:on|from))?|${ON}|by)|for|before)\s+`,
  'iy',
);

/** A word and a preposition that belong together: "stop by", "2 days before". */
const BOUND_PREPOSITION =
  /^(?:(?:stop|drop|come|swing|pop) by|(?:day|night|week|month)s? before)\b/i;

/** Matches a date together with its preposition. A past date matches only after "due". */
export function matchDate(input: ScanInput, start: number): TokenCandidate | undefined {
  const { text, today } = input;
  const prepositionMatch = matchAt(PREPOSITION, text, start);
  const dateStart = prepositionMatch?.end ?? start;
  const hasPreposition = prepositionMatch?.groups[0] !== undefined;
  const candidate =
    matchAbsoluteDate(input, dateStart, hasPreposition) ??
    matchRelativeDate(input, dateStart, hasPreposition);
  if (!candidate) return undefined;

  const preposition = text.slice(start, dateStart);
  if (candidate.date < today && !/^due/i.test(preposition)) return undefined;
  if (preposition === '') return candidate;
  if (BOUND_PREPOSITION.test(`${getPreviousWord(text, start)} ${preposition}`)) return undefined;
  return { ...candidate, start, canModifyNoun: !hasPreposition };
}
