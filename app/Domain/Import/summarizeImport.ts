import type { OmissionReason } from './importedList';
import type { ImportPlan } from './planImport';
import type { TaskOutcome } from './planTask';

export type SkipReason = OmissionReason | Exclude<TaskOutcome, 'created' | 'updated'>;

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  skippedCount: number;
  skippedCountsByReason: Partial<Record<SkipReason, number>>;
  newProjectCount: number;
  overLimitProjectCount: number;
  /** New tasks whose date or repeat is kept only in their notes. */
  unsupportedScheduleCount: number;
}

export function summarizeImport({ listPlans, omissions }: ImportPlan): ImportSummary {
  const taskPlans = listPlans.flatMap((listPlan) => listPlan.taskPlans);
  const outcomes = [...taskPlans.map(({ outcome }) => outcome), ...omissions];
  const counts: Partial<Record<TaskOutcome | OmissionReason, number>> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  const { created = 0, updated = 0, ...skippedCountsByReason } = counts;

  return {
    createdCount: created,
    updatedCount: updated,
    skippedCount: outcomes.length - created - updated,
    skippedCountsByReason,
    newProjectCount: listPlans.filter(({ change }) => change?.hasDerivedId).length,
    overLimitProjectCount: listPlans.filter(({ isOverLimit }) => isOverLimit).length,
    unsupportedScheduleCount: taskPlans.filter(
      ({ outcome, importedTask }) => outcome === 'created' && importedTask.hasUnsupportedSchedule,
    ).length,
  };
}
