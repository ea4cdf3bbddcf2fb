import type { PlanningHours } from '@Domain/Agenda/freeTime';

export function validatePlanningHours(hours: PlanningHours): string | undefined {
  return hours.planningEndTime > hours.planningStartTime
    ? undefined
    : 'Not saved. The day must end after it starts.';
}
