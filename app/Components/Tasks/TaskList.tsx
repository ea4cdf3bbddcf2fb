import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { ListGroupItem } from '@Components/Base/ListGroup';
import { SectionHeader, type SectionHeaderProps } from '@Components/Base/SectionHeader';
import { scrollRowIntoView } from '@Components/Layout/scrollRowIntoView';
import { SelectionBar } from '@Components/Selection/SelectionBar';
import { createSelectionStore, SelectionContext } from '@Components/Selection/selectionStore';
import { SPACING } from '@Constants/theme';
import { ContentInsetsContext } from '@Contexts/ScreenLayoutContext';
import type { Task } from '@Domain/Tasks/task';
import { useSelectableRows } from '@Hooks/useListPane';

import { TaskRow, type TaskRowOptions } from './TaskRow';

/** A section without tasks is omitted. */
export interface TaskSection {
  key: string;
  header?: SectionHeaderProps;
  tasks: readonly Task[];
  rowOptions?: TaskRowOptions;
}

export interface TaskListHandle {
  startSelection: () => void;
  scrollToTop: () => void;
}

type ListItem =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'task'; key: string; task: Task; section: TaskSection };

interface TaskListProps {
  ref?: Ref<TaskListHandle>;
  sections: readonly TaskSection[];
  header?: ReactElement;
  /** The tasks that `header` shows, so that the arrow keys and "Select all" include them. */
  headerTasks?: readonly Task[];
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

// The default keeps the first visible row in position, which hides rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

function isSameVersion(first: Task, second: Task): boolean {
  return (
    first.id === second.id &&
    first.updatedAt === second.updatedAt &&
    first.updatedByDeviceId === second.updatedByDeviceId
  );
}

/** Compares tasks by version, because a database query returns new objects for unchanged tasks. */
const ListedTaskRow = memo(
  TaskRow,
  ({ task: previousTask, ...previousOptions }, { task, ...options }) =>
    isSameVersion(previousTask, task) && shallow(previousOptions, options),
);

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
      <ListedTaskRow task={task} {...section.rowOptions} />
    </ListGroupItem>
  );
}

/** The virtualized list that every screen of tasks uses, with swipe actions and multi-select. */
export function TaskList({
  ref,
  sections,
  header,
  headerTasks = [],
  footer,
  emptyState,
  onEndReached,
}: TaskListProps): ReactNode {
  const { paddingBottom } = useContext(ContentInsetsContext);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [selectionStore] = useState(createSelectionStore);
  const [selectionBarHeight, setSelectionBarHeight] = useState(0);
  const isSelecting = useStore(selectionStore, (state) => state.isSelecting);
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);

  useSelectableRows(() => [
    ...headerTasks.map((task) => ({
      recordId: task.id,
      scrollIntoView: () => listRef.current?.scrollToTop({ animated: true }),
    })),
    ...items.flatMap((item, index) =>
      item.type === 'task'
        ? {
            recordId: item.task.id,
            scrollIntoView: () => scrollRowIntoView(listRef.current, index),
          }
        : [],
    ),
  ]);

  useImperativeHandle(ref, () => ({
    startSelection: () => selectionStore.setState({ isSelecting: true }),
    scrollToTop: () => listRef.current?.scrollToTop(),
  }));

  return (
    <SelectionContext value={selectionStore}>
      <View style={styles.container}>
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListEmptyComponent={emptyState}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{
            flexGrow: 1,
            paddingTop: SPACING.xs,
            paddingHorizontal: SPACING.lg,
            paddingBottom: paddingBottom + (isSelecting ? selectionBarHeight + SPACING.md : 0),
          }}
          onEndReached={onEndReached}
        />
        {isSelecting && (
          <SelectionBar
            selectionStore={selectionStore}
            listedTasks={[...headerTasks, ...sections.flatMap((section) => section.tasks)]}
            style={{ bottom: paddingBottom }}
            onLayout={(event) => setSelectionBarHeight(event.nativeEvent.layout.height)}
          />
        )}
      </View>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
