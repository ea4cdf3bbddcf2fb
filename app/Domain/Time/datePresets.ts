import { addDays, findNextWeekday, type LocalDate } from './localDate';

const MONDAY = 1;
const SATURDAY = 6;

interface DatePresets {
  today: LocalDate;
  tomorrow: LocalDate;
  weekend: LocalDate;
  nextWeek: LocalDate;
}

export function findNextWeekStart(today: LocalDate): LocalDate {
  return findNextWeekday(today, MONDAY);
}

export function getDatePresets(today: LocalDate): DatePresets {
  return {
    today,
    tomorrow: addDays(today, 1),
    weekend: findNextWeekday(today, SATURDAY),
    nextWeek: findNextWeekStart(today),
  };
}
