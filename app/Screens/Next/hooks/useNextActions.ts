import { useMemo } from 'react';

import { resolveIconName } from '@Components/Base/Icon';
import type { TaskSection } from '@Components/Tasks/TaskList';
import type { TaskRowOptions } from '@Components/Tasks/TaskRow';
import {
  selectNextActions,
  sumKnownDurationMin,
  type ContextGroup,
} from '@Domain/Lists/nextActions';
import { formatDuration } from '@Domain/Time/formatDuration';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';
import { useToday } from '@Hooks/useTime';

export interface NextFilter {
  /** The `getGroupLabel` of the one group to show. */
  groupLabel?: string;
  availableMin?: number;
}

interface FilteredNextActions {
  /** Counts the tasks of all groups. */
  taskCount: number;
  /** The groups that have tasks, and the selected one even when it is empty. */
  groups: ContextGroup[];
  selectedGroup: ContextGroup | undefined;
  sections: TaskSection[];
}

const NO_CONTEXT_LABEL = 'No context';
const ROW_OPTIONS: TaskRowOptions = { hiddenFields: ['contexts'] };

export function getGroupLabel({ context }: ContextGroup): string {
  return context ? `@${context.name}` : NO_CONTEXT_LABEL;
}

function createSection(group: ContextGroup): TaskSection {
  const { context, tasks } = group;
  const durationMin = sumKnownDurationMin(tasks);
  return {
    key: getGroupLabel(group),
    header: {
      title: context?.name.replace(/^./u, (letter) => letter.toUpperCase()) ?? NO_CONTEXT_LABEL,
      icon: context ? resolveIconName(context.icon) : 'ellipsis-horizontal-circle',
      detail:
        durationMin > 0 ? `${tasks.length} · ${formatDuration(durationMin)}` : String(tasks.length),
    },
    tasks,
    rowOptions: ROW_OPTIONS,
  };
}

export function useNextActions({ groupLabel, availableMin }: NextFilter): FilteredNextActions {
  const today = useToday();
  const { defaultEstimateMin } = useSettings();
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const contexts = useRecords((records) => records.contexts);

  return useMemo(() => {
    const timeFilter = { availableMin, defaultEstimateMin };
    const { groups, taskCount } = selectNextActions(
      { tasks, projects, contexts },
      today,
      timeFilter,
    );
    const selectedGroup = groups.find((group) => getGroupLabel(group) === groupLabel);
    return {
      taskCount,
      selectedGroup,
      groups: groups.filter((group) => group.tasks.length > 0 || group === selectedGroup),
      sections: (selectedGroup ? [selectedGroup] : groups)
        .filter((group) => group.tasks.length > 0)
        .map(createSection),
    };
  }, [tasks, projects, contexts, today, availableMin, defaultEstimateMin, groupLabel]);
}
