import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { Banner } from '@Components/Feedback/Banner';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { useFilterRecords } from '@Components/Perspectives/useMatchingTasks';
import { TaskList } from '@Components/Tasks/TaskList';
import { describeFilter } from '@Domain/Perspectives/describeFilter';
import { findDeletedReferenceType } from '@Domain/Perspectives/filterOptions';
import type { Perspective } from '@Domain/Perspectives/perspective';
import { useAppNavigation } from '@Hooks/useAppNavigation';

import { usePerspectiveSections } from '../hooks/usePerspectiveSections';

const FUNNEL_DRAWING: Drawing = {
  shapes: ['M36 44h76q7 0 3 6L86 84v24l-24 14V84L33 50q-4-6 3-6z'],
  accentLines: ['M56 58h30', 'M67 71h12'],
  badgeIcon: 'checkmark-sharp',
};

export function PerspectiveContent({ perspective }: { perspective: Perspective }): ReactNode {
  const { id, name, filter } = perspective;
  const navigation = useAppNavigation();
  const records = useFilterRecords();
  const sections = usePerspectiveSections(filter);
  const deletedType = findDeletedReferenceType(filter, records);
  const openEditor = (): void => navigation.navigate('PerspectiveEditor', { perspectiveId: id });

  return (
    <Screen
      title={name}
      subtitle={describeFilter(filter, records)}
      actions={<IconButton icon="options-outline" label="Edit perspective" onPress={openEditor} />}
    >
      <TaskList
        sections={sections}
        header={
          deletedType && (
            <Banner
              icon="alert-circle"
              title={`This filter uses a deleted ${deletedType}`}
              message="No task can match that part of it."
              action={{ label: 'Fix', onPress: openEditor }}
            />
          )
        }
        emptyState={
          <EmptyState
            drawing={FUNNEL_DRAWING}
            title="No tasks match"
            message="Tasks appear here as soon as they fit this filter."
            action={{ label: 'Edit filter', onPress: openEditor }}
          />
        }
      />
    </Screen>
  );
}
