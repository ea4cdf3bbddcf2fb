import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { ListGroupItem } from '@Components/Base/ListGroup';
import { SectionHeader, type SectionHeaderProps } from '@Components/Base/SectionHeader';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import type { Task } from '@Domain/Tasks/task';

import { TaskRow, type TaskRowOptions } from './TaskRow';

/** A section without tasks is omitted. */
export interface TaskSection {
  key: string;
  header?: SectionHeaderProps;
  tasks: readonly Task[];
  rowOptions?: TaskRowOptions;
}

type ListItem =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'task'; key: string; task: Task; section: TaskSection };

interface TaskListProps {
  sections: readonly TaskSection[];
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

// The default keeps the first visible row in position, which hides rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

function flattenSection(section: TaskSection): ListItem[] {
  const { key, header, tasks } = section;
  const items = tasks.map((task): ListItem => ({
    type: 'task',
    key: `${key}:${task.id}`,
    task,
    section,
  }));
  return header && items.length > 0 ? [{ type: 'header', key, header }, ...items] : items;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'header') return <SectionHeader {...item.header} />;
  const { task, section } = item;
  return (
    <ListGroupItem isFirst={task === section.tasks[0]} isLast={task === section.tasks.at(-1)}>
      <TaskRow task={task} {...section.rowOptions} />
    </ListGroupItem>
  );
}

/** The virtualized list that every screen of tasks uses. */
export function TaskList({
  sections,
  header,
  footer,
  emptyState,
  onEndReached,
}: TaskListProps): ReactNode {
  const { paddingBottom } = useContext(ContentInsetsContext);
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingBottom,
      }}
      onEndReached={onEndReached}
    />
  );
}
