import type { ReactNode } from 'react';

import { resolveIconName } from '@Components/Base/Icon';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListRow } from '@Components/Base/ListRow';
import { useContextDescription } from '@Components/TaskContexts/useContextDescription';
import { CATEGORIES } from '@Constants/categories';
import type { Context } from '@Domain/Contexts/context';
import { useAppNavigation } from '@Hooks/useAppNavigation';

export function ContextRow({
  context,
  taskCount,
}: {
  context: Context;
  taskCount: number;
}): ReactNode {
  const navigation = useAppNavigation();
  const description = useContextDescription(context, taskCount);
  return (
    <ListRow
      title={`@${context.name}`}
      subtitle={description}
      leading={<IconBadge icon={resolveIconName(context.icon)} color={CATEGORIES.context.color} />}
      onPress={() => navigation.navigate('ContextDetail', { contextId: context.id })}
    />
  );
}
