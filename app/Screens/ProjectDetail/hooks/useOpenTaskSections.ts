import { useMemo } from 'react';

import { createCountedSection, createStatusSections } from '@Components/Tasks/createStatusSections';
import type { TaskSection } from '@Components/Tasks/TaskList';
import { CATEGORIES } from '@Constants/categories';
import type { ProjectSummary } from '@Domain/Projects/projectSummary';
import { selectProjectTasks } from '@Domain/Projects/projectTasks';
import { isAction } from '@Domain/Tasks/availability';
import { useRecords } from '@Hooks/useRecords';
import { useReorderAction } from '@Hooks/useReorderAction';

import { PROJECT_TASK_ROW_OPTIONS } from '../rowOptions';

export function useOpenTaskSections({ project, nextAction }: ProjectSummary): TaskSection[] {
  const createReorderAction = useReorderAction('tasks');
  const tasks = useRecords((records) => records.tasks);
  const projectTasks = useMemo(() => selectProjectTasks(tasks, project.id), [tasks, project.id]);
  const actions = projectTasks.filter(isAction);
  return [
    {
      key: 'nextAction',
      header: {
        title: CATEGORIES.next.label,
        icon: CATEGORIES.next.icon,
        action: createReorderAction(project.title, actions),
      },
      tasks: nextAction ? [nextAction] : [],
      rowOptions: PROJECT_TASK_ROW_OPTIONS,
    },
    createCountedSection(
      project.isSequential ? 'After that' : 'Other actions',
      actions.filter((task) => task !== nextAction),
      PROJECT_TASK_ROW_OPTIONS,
    ),
    ...createStatusSections(
      projectTasks,
      ['inbox', 'someday', 'reference'],
      PROJECT_TASK_ROW_OPTIONS,
    ),
  ];
}
