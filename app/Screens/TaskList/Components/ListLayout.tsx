import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddRow } from '@Components/Base/AddRow';
import { ListGroup } from '@Components/Base/ListGroup';
import type { LabeledAction } from '@Components/Base/TextButton';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { Screen } from '@Components/Layout/Screen';
import { EMPTY_STATES } from '@Components/Lists/emptyStates';
import { SearchButton } from '@Components/Search/SearchButton';
import { SelectTasksButton } from '@Components/Selection/SelectTasksButton';
import { TaskList, type TaskListHandle, type TaskSection } from '@Components/Tasks/TaskList';
import { TASK_LISTS } from '@Constants/taskLists';
import { SPACING } from '@Constants/theme';
import { formatCount } from '@Domain/Text/formatCount';
import type { TaskListName } from '@Types/navigation';

interface ListLayoutProps {
  list: TaskListName;
  sections: readonly TaskSection[];
  /** Defaults to the number of tasks in `sections`. */
  totalCount?: number;
  /** Shown above a list that is not empty. */
  banner?: ReactElement;
  addAction?: LabeledAction;
  onEndReached?: () => void;
}

export function ListLayout({
  list,
  sections,
  totalCount = sections.flatMap((section) => section.tasks).length,
  banner,
  addAction,
  onEndReached,
}: ListLayoutProps): ReactNode {
  const listRef = useRef<TaskListHandle>(null);
  const hasTasks = totalCount > 0;
  return (
    <Screen
      title={TASK_LISTS[list].title}
      subtitle={hasTasks ? formatCount(totalCount, 'item') : undefined}
      actions={
        hasTasks && (
          <>
            <SearchButton />
            <SelectTasksButton onPress={() => listRef.current?.startSelection()} />
          </>
        )
      }
    >
      <TaskList
        ref={listRef}
        sections={sections}
        header={hasTasks && banner ? <View style={styles.banner}>{banner}</View> : undefined}
        footer={
          hasTasks && addAction ? (
            <View style={styles.addRow}>
              <ListGroup>
                <AddRow {...addAction} />
              </ListGroup>
            </View>
          ) : undefined
        }
        emptyState={<EmptyState {...EMPTY_STATES[list]} action={addAction} />}
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  addRow: { marginTop: SPACING.md },
});
