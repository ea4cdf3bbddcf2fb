import type { ReactNode } from 'react';

import { OptionSheet } from '@Components/Pickers/OptionSheet';
import { selectFocusCandidates } from '@Domain/Focus/selectFocusCandidates';
import { getTaskProject } from '@Domain/Tasks/availability';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

interface FocusTaskSheetProps {
  selectedTaskId: string | undefined;
  onSelect: (taskId: string | undefined) => void;
}

export function FocusTaskSheet({ selectedTaskId, onSelect }: FocusTaskSheetProps): ReactNode {
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const taskOptions = selectFocusCandidates({ tasks, projects }, useToday()).map((task) => ({
    value: task.id,
    label: task.title,
    description: task.status === 'inbox' ? 'Inbox' : getTaskProject(task, projects)?.title,
  }));
  return (
    <OptionSheet<string | undefined>
      title="Focus on"
      subtitle={taskOptions.length === 0 ? 'Your next actions and Inbox show up here.' : undefined}
      options={[{ value: undefined, label: 'No task' }, ...taskOptions]}
      selectedValue={selectedTaskId}
      onSelect={onSelect}
    />
  );
}
