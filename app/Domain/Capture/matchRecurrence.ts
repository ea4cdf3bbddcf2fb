import type { Recurrence } from '@Domain/Recurrence/recurrence';
import type { Weekday } from '@Domain/Time/localDate';

import type { ScanInput, TokenCandidate } from './captureToken';
import { matchDate } from './matchDate';
import { createTokenPattern, matchAt } from './tokenPattern';
import {
  COUNT,
  DAY_PART,
  DAY_PART_TIMES,
  parseCount,
  parseWeekday,
  WEEKDAY_ABBREVIATION,
  WEEKDAY_NAME,
} from './vocabulary';

const FREQUENCIES_BY_UNIT: Record<string, Recurrence['frequency']> = {
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};
const WEEKDAY_GROUPS: Record<string, Weekday[]> = { weekday: [1, 2, 3, 4, 5], weekend: [0, 6] };

const DAY_NAME = `(?:weekday|weekend|${WEEKDAY_NAME}|${WEEKDAY_ABBREVIATION})`;
const PLURAL_DAY_NAME = `(?:${WEEKDAY_NAME})s`;
const DAY_SEPARATOR = String.raw`(?:,? and |\s*[,&/]\s*| )`;
const DAY_LIST = `${DAY_NAME}(?:${DAY_SEPARATOR}${DAY_NAME})*`;

const INTERVAL = createTokenPattern(
  `(every |each |every(?=day))(?:(other|${COUNT}) )?(?:(day|week|month|year|${DAY_PART})s?|(${DAY_LIST})(?: (${DAY_PART}))?)`,
);
const PLURAL_DAYS = createTokenPattern(
  `on (${PLURAL_DAY_NAME}(?:${DAY_SEPARATOR}${PLURAL_DAY_NAME})*)`,
);
const FROM = /(\s+from)\s+/iy;

function parseWeekdayList(dayList: string): Weekday[] {
  const names = dayList.split(/\W+/).filter((name) => name !== 'and');
  return [...new Set(names.flatMap((name) => WEEKDAY_GROUPS[name] ?? parseWeekday(name)))].sort();
}

/** Extends `end` over the "from" of "every week from 1 April". */
function findTokenEnd(input: ScanInput, end: number): number {
  const match = matchAt(FROM, input.text, end);
  const [preposition = ''] = match && matchDate(input, match.end) ? match.groups : [];
  return end + preposition.length;
}

function matchInterval(input: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(INTERVAL, input.text, start);
  if (!match) return undefined;
  const [quantifier = '', count = '1', unit = 'week', dayList, dayPart = unit] = match.groups;
  return {
    kind: 'recurrence',
    rule: {
      frequency: FREQUENCIES_BY_UNIT[unit] ?? 'daily',
      interval: count === 'other' ? 2 : parseCount(count),
      weekdays: dayList === undefined ? undefined : parseWeekdayList(dayList),
    },
    impliedTime: DAY_PART_TIMES[dayPart],
    // "everyday shoes" and "each day of the trip" contain no repeat.
    requirement: /^every\s/.test(quantifier) ? undefined : 'noFollowingNoun',
    start,
    end: findTokenEnd(input, match.end),
  };
}

function matchPluralDays(input: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(PLURAL_DAYS, input.text, start);
  if (!match) return undefined;
  return {
    kind: 'recurrence',
    rule: { frequency: 'weekly', interval: 1, weekdays: parseWeekdayList(match.groups[0] ?? '') },
    requirement: 'noFollowingNoun',
    start,
    end: findTokenEnd(input, match.end),
  };
}

/** Matches "every 2 weeks", "every morning", "every mon and thu" and "on tuesdays". */
export function matchRecurrence(input: ScanInput, start: number): TokenCandidate | undefined {
  return matchInterval(input, start) ?? matchPluralDays(input, start);
}
