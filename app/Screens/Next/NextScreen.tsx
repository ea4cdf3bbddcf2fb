import { useRef, useState, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { IconButton } from '@Components/Base/IconButton';
import { Screen } from '@Components/Layout/Screen';
import { SearchButton } from '@Components/Search/SearchButton';
import { TaskList, type TaskListHandle } from '@Components/Tasks/TaskList';
import { useSheet } from '@Contexts/SheetContext';
import { formatCount } from '@Domain/Text/formatCount';

import { FilterChips } from './Components/FilterChips';
import { NextEmptyState } from './Components/NextEmptyState';
import { NextOptionsSheet } from './Components/NextOptionsSheet';
import { useNextActions, type NextFilter } from './hooks/useNextActions';
import { styles } from './styles';

export function NextScreen(): ReactNode {
  const { showSheet } = useSheet();
  const listRef = useRef<TaskListHandle>(null);
  const [filter, setFilter] = useState<NextFilter>({});
  const { taskCount, groups, selectedGroup, sections } = useNextActions(filter);
  const hasTimeFilter = filter.availableMin !== undefined;

  function changeFilter(newFilter: NextFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToTop();
  }

  function showOptions(): void {
    showSheet(
      <NextOptionsSheet
        availableMin={filter.availableMin}
        onSelectTime={(availableMin) => changeFilter({ ...filter, availableMin })}
        onStartSelection={() => listRef.current?.startSelection()}
      />,
    );
  }

  return (
    <Screen
      title="Next Actions"
      subtitle={
        taskCount === 0
          ? 'Nothing ready to do'
          : `${formatCount(taskCount, 'ready', 'ready')} to do`
      }
      actions={
        <>
          <SearchButton />
          <IconButton
            icon="options-outline"
            label="Filter and select"
            color={hasTimeFilter ? 'onAccent' : 'text'}
            backgroundColor={hasTimeFilter ? 'accent' : 'surface'}
            onPress={showOptions}
          />
        </>
      }
    >
      {(groups.length > 0 || hasTimeFilter) && (
        <FilterChips
          filter={filter}
          groups={groups}
          selectedGroup={selectedGroup}
          onChange={changeFilter}
        />
      )}
      <TaskList
        ref={listRef}
        sections={sections}
        footer={
          sections.length > 0 ? (
            <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
              {'Swipe right to complete, left to defer.\nTouch and hold to select several.'}
            </AppText>
          ) : undefined
        }
        emptyState={
          <NextEmptyState
            isFiltered={hasTimeFilter || selectedGroup !== undefined}
            onClearFilter={() => changeFilter({})}
          />
        }
      />
    </Screen>
  );
}
