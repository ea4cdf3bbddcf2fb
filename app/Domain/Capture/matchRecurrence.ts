import type { Recurrence } from '@Domain/Recurrence/recurrence';
import type { Weekday } from '@Domain/Time/localDate';

import type { ScanInput, TokenCandidate } from './captureToken';
import { createTokenPattern, matchAt } from './tokenPattern';
import { COUNT, parseCount, parseWeekday, WEEKDAY_ABBREVIATION, WEEKDAY_NAME } from './vocabulary';

const FREQUENCIES: Record<string, Recurrence['frequency']> = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};
const WEEKDAY_GROUPS: Record<string, Weekday[]> = { weekday: [1, 2, 3, 4, 5], weekend: [0, 6] };

const DAY_NAME = `(?:weekday|weekend|${WEEKDAY_NAME}|${WEEKDAY_ABBREVIATION})`;
const DAY_SEPARATOR = String.raw`,? and |\s*[,&/]\s*`;
const RECURRENCE = createTokenPattern(
  `every (?:(other|${COUNT}) )?(?:(day|week|month|year)s?|(${DAY_NAME}(?:(?:${DAY_SEPARATOR})${DAY_NAME})*))`,
);

function parseWeekdayList(dayList: string): Weekday[] {
  const names = dayList.split(/\W+/).filter((name) => name !== 'and');
  return [...new Set(names.flatMap((name) => WEEKDAY_GROUPS[name] ?? parseWeekday(name)))].sort();
}

/** Matches "every day", "every 2 weeks", "every other friday" and "every mon and thu". */
export function matchRecurrence({ text }: ScanInput, start: number): TokenCandidate | undefined {
  const match = matchAt(RECURRENCE, text, start);
  if (!match) return undefined;
  const [count = '1', unit = 'week', dayList] = match.groups.map((group) => group?.toLowerCase());
  const rule = {
    frequency: FREQUENCIES[unit] ?? 'weekly',
    interval: count === 'other' ? 2 : parseCount(count),
    weekdays: dayList === undefined ? undefined : parseWeekdayList(dayList),
  };
  return { kind: 'recurrence', rule, start, end: match.end };
}
