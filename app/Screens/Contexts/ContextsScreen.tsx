import { useMemo, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { GroupedList } from '@Components/Layout/GroupedList';
import { Screen } from '@Components/Layout/Screen';
import { getContextIndex } from '@Domain/Contexts/contextIndex';
import { indexTasksByContext } from '@Domain/Contexts/contextTasks';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

import { ContextRow } from './Components/ContextRow';

const PIN_DRAWING: Drawing = {
  shapes: ['M72 120C52 98 40 84 40 66a32 32 0 0 1 64 0c0 18-12 32-32 54z'],
  lines: ['M44 124h14', 'M86 124h14'],
  accentLines: ['M72 54a12 12 0 1 0 0 24 12 12 0 0 0 0-24z'],
  badgeIcon: 'at',
};

export function ContextsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const tasks = useRecords((records) => records.tasks);
  const contexts = useRecords((records) => records.contexts);
  const tasksByContextId = useMemo(
    () => indexTasksByContext({ tasks, contexts }),
    [tasks, contexts],
  );

  return (
    <Screen
      title="Contexts"
      footer={
        <Button label="New context" icon="add" onPress={() => navigation.navigate('ContextForm')} />
      }
    >
      <GroupedList
        sections={[
          { key: 'contexts', items: [...getContextIndex(contexts).contextsByName.values()] },
        ]}
        getItemKey={(context) => context.id}
        renderItem={(context) => (
          <ContextRow context={context} taskCount={tasksByContextId.get(context.id)?.size ?? 0} />
        )}
        emptyState={
          <EmptyState
            drawing={PIN_DRAWING}
            title="No contexts yet"
            message="A context is the place, tool or person that a task needs, like @home or @calls."
          />
        }
      />
    </Screen>
  );
}
