import {
  memo,
  useCallback,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { ListGroupItem } from '@Components/Base/ListGroup';
import type { SectionHeaderProps } from '@Components/Base/SectionHeader';
import {
  SectionedList,
  type ListRowInfo,
  type SectionedListHandle,
  type SectionedListProps,
} from '@Components/Lists/SectionedList';
import { SelectionBar } from '@Components/Selection/SelectionBar';
import { createSelectionStore, SelectionContext } from '@Components/Selection/selectionStore';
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

export interface TaskListHandle extends SectionedListHandle {
  startSelection: () => void;
}

interface TaskListProps extends Pick<
  SectionedListProps<Task>,
  'header' | 'hasEditableHeader' | 'footer' | 'emptyState' | 'onEndReached'
> {
  ref?: Ref<TaskListHandle>;
  sections: readonly TaskSection[];
  /** The tasks that `header` shows, so that the arrow keys and "Select all" include them. */
  headerTasks?: readonly Task[];
}

function getTaskId(task: Task): string {
  return task.id;
}

function isSameVersion(first: Task, second: Task): boolean {
  return (
    first.id === second.id &&
    first.updatedAt === second.updatedAt &&
    first.updatedByDeviceId === second.updatedByDeviceId
  );
}

interface ListedTaskRowProps extends TaskRowOptions {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
}

/** Compares tasks by version, because a database query returns new objects for unchanged tasks. */
const ListedTaskRow = memo(
  function ListedTaskRow({ isFirst, isLast, ...rowProps }: ListedTaskRowProps): ReactNode {
    return (
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <TaskRow {...rowProps} />
      </ListGroupItem>
    );
  },
  ({ task: previousTask, ...previousOptions }, { task, ...options }) =>
    isSameVersion(previousTask, task) && shallow(previousOptions, options),
);

/** The list that every screen of tasks uses, with swipe actions and multi-select. */
export function TaskList({
  ref,
  sections,
  headerTasks = [],
  ...listProps
}: TaskListProps): ReactNode {
  const insets = useContext(ContentInsetsContext);
  const listRef = useRef<SectionedListHandle>(null);
  const [selectionStore] = useState(createSelectionStore);
  const [selectionBarHeight, setSelectionBarHeight] = useState(0);
  const isSelecting = useStore(selectionStore, (state) => state.isSelecting);
  const paddingBottom = insets.paddingBottom + (isSelecting ? selectionBarHeight + SPACING.md : 0);
  const listSections = useMemo(
    () => sections.map(({ key, header, tasks }) => ({ key, header, items: tasks })),
    [sections],
  );

  useImperativeHandle(ref, () => ({
    startSelection: () => selectionStore.setState({ isSelecting: true }),
    scrollToTop: () => listRef.current?.scrollToTop(),
  }));

  const renderRow = useCallback(
    ({ item, sectionIndex, isFirst, isLast }: ListRowInfo<Task>) => (
      <ListedTaskRow
        task={item}
        isFirst={isFirst}
        isLast={isLast}
        {...sections[sectionIndex]?.rowOptions}
      />
    ),
    [sections],
  );

  return (
    <SelectionContext value={selectionStore}>
      <View style={styles.container}>
        <ContentInsetsContext value={{ ...insets, paddingBottom }}>
          <SectionedList
            {...listProps}
            ref={listRef}
            sections={listSections}
            headerItems={headerTasks}
            getItemKey={getTaskId}
            renderRow={renderRow}
          />
        </ContentInsetsContext>
        {isSelecting && (
          <SelectionBar
            selectionStore={selectionStore}
            listedTasks={[...headerTasks, ...sections.flatMap((section) => section.tasks)]}
            style={{ bottom: insets.paddingBottom }}
            onLayout={(event) => setSelectionBarHeight(event.nativeEvent.layout.height)}
          />
        )}
      </View>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
