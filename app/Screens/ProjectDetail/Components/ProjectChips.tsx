import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { AreaSheet } from '@Components/Pickers/AreaSheet';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { OptionSheet, type Option } from '@Components/Pickers/OptionSheet';
import {
  ACTION_ORDER_OPTIONS,
  getActionOrderOption,
} from '@Components/Projects/actionOrderOptions';
import { useProjectActions } from '@Components/Projects/useProjectActions';
import { useSheet } from '@Contexts/SheetContext';
import { getArea } from '@Domain/Areas/getTaskArea';
import { PROJECT_STATUS_CATEGORIES } from '@Domain/Projects/describeProject';
import { isProjectOverdue, type Project, type ProjectStatus } from '@Domain/Projects/project';
import { useRecords } from '@Hooks/useRecords';
import { useDateFormatter, useToday } from '@Hooks/useTime';

function createStatusOption(status: ProjectStatus, description: string): Option<ProjectStatus> {
  return { ...PROJECT_STATUS_CATEGORIES[status], value: status, description };
}

const STATUS_OPTIONS = [
  createStatusOption('active', 'Its actions show in Next Actions'),
  createStatusOption('onHold', 'Its actions wait until you resume it'),
  createStatusOption('completed', 'You reached the outcome'),
  createStatusOption('dropped', 'You decided against it'),
];

/** The project's status, due date, area and order of actions. Each chip opens its picker. */
export function ProjectChips({ project }: { project: Project }): ReactNode {
  const today = useToday();
  const { showSheet } = useSheet();
  const { formatInlineDate } = useDateFormatter();
  const { updateFields, changeStatus } = useProjectActions(project);
  const area = useRecords((records) => getArea(project.areaId, records.areas));
  const status = PROJECT_STATUS_CATEGORIES[project.status];
  const actionOrder = getActionOrderOption(project.isSequential);

  const statusSheet = (
    <OptionSheet
      title="Status"
      options={STATUS_OPTIONS}
      selectedValue={project.status}
      onSelect={changeStatus}
    />
  );
  const actionOrderSheet = (
    <OptionSheet
      title="Order of actions"
      options={ACTION_ORDER_OPTIONS}
      selectedValue={actionOrder.value}
      onSelect={(value) => updateFields({ isSequential: value === 'sequential' })}
    />
  );
  const areaSheet = (
    <AreaSheet selectedAreaId={area?.id} onSelect={(areaId) => updateFields({ areaId })} />
  );
  const dueSheet = (
    <DateSheet
      title="Due"
      selectedDate={project.due}
      onSelect={(due) => updateFields({ due })}
      onClear={() => updateFields({ due: undefined })}
    />
  );

  return (
    <ChipRow isScrollable>
      <Chip
        label={status.label}
        aria-label={`Status, ${status.label}`}
        icon={status.icon}
        tint={status.color}
        onPress={() => showSheet(statusSheet)}
      />
      <Chip
        label={project.due ? `Due ${formatInlineDate(project.due)}` : 'Due date'}
        icon="calendar-clear-outline"
        tint={isProjectOverdue(project, today) ? 'danger' : undefined}
        onPress={() => showSheet(dueSheet)}
      />
      <Chip
        label={area?.title ?? 'Area'}
        aria-label={`Area, ${area?.title ?? 'None'}`}
        icon="layers-outline"
        onPress={() => showSheet(areaSheet)}
      />
      <Chip
        label={actionOrder.label}
        aria-label={`Order of actions, ${actionOrder.label}`}
        icon={actionOrder.icon}
        onPress={() => showSheet(actionOrderSheet)}
      />
    </ChipRow>
  );
}
