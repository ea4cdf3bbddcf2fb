import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { IconButton } from '@Components/Base/IconButton';
import { Banner } from '@Components/Feedback/Banner';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { useFilterRecords } from '@Components/Perspectives/useMatchingTasks';
import { TaskList } from '@Components/Tasks/TaskList';
import { listConditionLabels } from '@Domain/Perspectives/describeFilter';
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
      actions={<IconButton icon="options-outline" label="Edit perspective" onPress={openEditor} />}
    >
      <TaskList
        sections={sections}
        header={
          <>
            <ChipRow>
              {listConditionLabels(filter, records).map((label, index) => (
                <Chip key={index} label={label} tint="accentText" onPress={openEditor} />
              ))}
            </ChipRow>
            {deletedType && (
              <Banner
                icon="alert-circle"
                title={`This filter uses a deleted ${deletedType}`}
                message="No task can match that part of it."
                action={{ label: 'Fix', onPress: openEditor }}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            drawing={FUNNEL_DRAWING}
            title="No tasks match"
            message="Tasks that fit this filter appear here."
            action={{ label: 'Edit filter', onPress: openEditor }}
          />
        }
      />
    </Screen>
  );
}
