import { useMemo, type ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { InlineAddField } from '@Components/Capture/InlineAddField';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { createStatusSections } from '@Components/Tasks/createStatusSections';
import { TaskList } from '@Components/Tasks/TaskList';
import { deleteArea } from '@Domain/Areas/areaCommands';
import { selectAreaContents } from '@Domain/Areas/areaContents';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useCommand } from '@Hooks/useCommand';
import { useRecords } from '@Hooks/useRecords';
import type { ScreenProps } from '@Types/navigation';

import { AreaHeader } from './Components/AreaHeader';

const PLANT_DRAWING: Drawing = {
  shapes: [
    'M54 94h44l-5 26q-1 4-5 4H64q-4 0-5-4z',
    'M52 84h48q3 0 3 3v6q0 3-3 3H52q-3 0-3-3v-6q0-3 3-3z',
  ],
  accentLines: ['M76 82V56', 'M76 70q-24 2-26-20 24-2 26 20z', 'M76 58q-2-22 20-24 2 22-20 24z'],
  badgeIcon: 'layers',
};

const EMPTY_STATE = (
  <EmptyState
    drawing={PLANT_DRAWING}
    title="Room to grow"
    message="Start a project, or add an action below."
  />
);

export function AreaDetailScreen({ route }: ScreenProps<'AreaDetail'>): ReactNode {
  const { areaId } = route.params;
  const executeCommand = useCommand();
  const area = useRecords((records) => records.areas.get(areaId));
  const tasks = useRecords((records) => records.tasks);
  const projects = useRecords((records) => records.projects);
  const contents = useMemo(
    () => selectAreaContents({ tasks, projects }, areaId),
    [tasks, projects, areaId],
  );
  useCloseWhenDeleted(area);
  if (!area) return null;

  function handleDelete(): void {
    executeCommand(
      ({ areas }, { now }) => deleteArea(areaId, areas, now),
      'Area deleted. Its projects and tasks are kept.',
    );
  }

  return (
    <Screen
      key={areaId}
      title="Area"
      actions={<IconButton icon="trash-outline" label="Delete area" onPress={handleDelete} />}
      footer={<InlineAddField defaults={{ areaId }} />}
    >
      <TaskList
        sections={createStatusSections(contents.tasks, [
          'next',
          'waiting',
          'inbox',
          'someday',
          'reference',
        ])}
        header={<AreaHeader area={area} contents={contents} />}
        emptyState={contents.projects.length === 0 ? EMPTY_STATE : undefined}
      />
    </Screen>
  );
}
