import type { Category } from '@Constants/categories';
import { isTaskDeferred } from '@Domain/Tasks/availability';
import { formatCount } from '@Domain/Text/formatCount';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import type { Project, ProjectStatus } from './project';
import { isClosedWithOpenTasks, type ProjectSummary } from './projectSummary';

export const PROJECT_STATUS_CATEGORIES = {
  active: { label: 'Active', icon: 'play-circle', color: 'accentText' },
  onHold: { label: 'On hold', icon: 'pause-circle', color: 'warning' },
  completed: { label: 'Completed', icon: 'checkmark-circle', color: 'routine' },
  dropped: { label: 'Dropped', icon: 'close-circle', color: 'textSecondary' },
} as const satisfies Record<ProjectStatus, Category>;

/** Formats as "On hold" or "Completed yesterday". */
export function describeProjectStatus(
  { status, closedAt }: Project,
  { formatInlineDate }: DateFormatter,
): string {
  const { label } = PROJECT_STATUS_CATEGORIES[status];
  return closedAt === undefined ? label : `${label} ${formatInlineDate(toLocalDate(closedAt))}`;
}

/** Returns the line below a project's title in a list. */
export function describeProject(
  summary: ProjectSummary,
  today: LocalDate,
  dateFormatter: DateFormatter,
): string {
  const { project, nextAction, remainingCount } = summary;
  if (isClosedWithOpenTasks(summary))
    return `${PROJECT_STATUS_CATEGORIES[project.status].label}, but has ${formatCount(remainingCount, 'open task')}`;
  if (project.status !== 'active') return describeProjectStatus(project, dateFormatter);
  if (!nextAction) return 'Needs a next action';
  if (nextAction.status === 'waiting') return `Waiting: ${nextAction.title}`;
  if (nextAction.deferUntil && isTaskDeferred(nextAction, today))
    return `From ${dateFormatter.formatInlineDate(nextAction.deferUntil)}: ${nextAction.title}`;
  return `Next: ${nextAction.title}`;
}

export function describeProgress({ completedCount, remainingCount }: ProjectSummary): string {
  const taskCount = completedCount + remainingCount;
  return taskCount === 0 ? 'No tasks yet' : `${completedCount} of ${taskCount} done`;
}
