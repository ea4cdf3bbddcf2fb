import { useState } from 'react';

import { formatMonth } from '@Domain/Time/dateFormatter';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  type DateRange,
} from '@Domain/Time/localDate';
import { useDateFormatter, useLocalePreferences, useToday } from '@Hooks/useTime';

interface PeriodSelection {
  unit: 'week' | 'month';
  /** 0 is the current week or month, and -1 the previous one. */
  offset: number;
}

export interface StatsPeriod extends PeriodSelection {
  range: DateRange;
  title: string;
  selectPeriod: (selection: PeriodSelection) => void;
}

const WEEK_TITLES: Record<number, string> = { 0: 'This week', [-1]: 'Last week' };

export function useStatsPeriod(): StatsPeriod {
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const { formatShortDate } = useDateFormatter();
  const [{ unit, offset }, selectPeriod] = useState<PeriodSelection>({ unit: 'week', offset: 0 });

  if (unit === 'month') {
    const range = getMonthRange(addMonths(today, offset));
    return { unit, offset, selectPeriod, range, title: formatMonth(range.startDate) };
  }
  const range = getWeekRange(addDays(today, offset * DAYS_PER_WEEK), firstWeekday);
  const title = WEEK_TITLES[offset] ?? `Week of ${formatShortDate(range.startDate)}`;
  return { unit, offset, selectPeriod, range, title };
}
