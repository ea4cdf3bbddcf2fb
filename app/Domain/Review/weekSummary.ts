import { selectAvailableTasks, type TaskRecords } from '@Domain/Tasks/availability';
import { toInstant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import { getPastWeekRange } from './reviewSchedule';

export interface DailyCount {
  date: LocalDate;
  count: number;
}

interface WeekSummary {
  completedProjectCount: number;
  activeProjectCount: number;
  availableTaskCount: number;
}

export function summarizeWeek(records: TaskRecords, today: LocalDate): WeekSummary {
  const weekStart = toInstant(getPastWeekRange(today).startDate);
  const projects = [...records.projects.values()];
  return {
    completedProjectCount: projects.filter(
      ({ status, closedAt = 0 }) => status === 'completed' && closedAt >= weekStart,
    ).length,
    activeProjectCount: projects.filter(({ status }) => status === 'active').length,
    availableTaskCount: selectAvailableTasks(records, today).length,
  };
}
