import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { resolveIconName } from '@Components/Base/Icon';
import { IconBadge } from '@Components/Base/IconBadge';
import { IconButton } from '@Components/Base/IconButton';
import { InlineAddField } from '@Components/Capture/InlineAddField';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { DetailHeading } from '@Components/Layout/DetailHeading';
import { Screen } from '@Components/Layout/Screen';
import { useContextDescription } from '@Components/TaskContexts/useContextDescription';
import { TaskList } from '@Components/Tasks/TaskList';
import { CATEGORIES } from '@Constants/categories';
import type { Context } from '@Domain/Contexts/context';
import { useAppNavigation } from '@Hooks/useAppNavigation';

import { useContextSections } from '../hooks/useContextSections';

const TAG_DRAWING: Drawing = {
  shapes: ['M40 38h30q4 0 7 3l40 40q6 6 0 12l-28 28q-6 6-12 0L37 81q-3-3-3-7V44q0-6 6-6z'],
  lines: ['M54 53a5 5 0 1 0 0 10 5 5 0 0 0 0-10z'],
  accentLines: ['M76 68l22 22', 'M64 82l13 13'],
  badgeIcon: 'at',
};

export function ContextPage({ context }: { context: Context }): ReactNode {
  const navigation = useAppNavigation();
  const sections = useContextSections(context.id);
  const description = useContextDescription(context, sections.flatMap(({ tasks }) => tasks).length);
  const icon = resolveIconName(context.icon);

  return (
    <Screen
      title={CATEGORIES.context.label}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit context"
          onPress={() => navigation.navigate('ContextForm', { contextId: context.id })}
        />
      }
      footer={<InlineAddField defaults={{ contextIds: [context.id] }} />}
    >
      <TaskList
        sections={sections}
        header={
          <DetailHeading
            leading={<IconBadge icon={icon} color={CATEGORIES.context.color} size={56} />}
            subtitle={description}
          >
            <AppText role="heading" variant="title" numberOfLines={3}>
              @{context.name}
            </AppText>
          </DetailHeading>
        }
        emptyState={
          <EmptyState
            drawing={TAG_DRAWING}
            title="Nothing to do here"
            message="Add an action below, or type this context’s name when you capture."
          />
        }
      />
    </Screen>
  );
}
